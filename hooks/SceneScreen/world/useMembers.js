import { useMemo } from "react";

/** You and the others as one list. Your key stays the same when you sign in or out. */
export default function useMembers(
  { userId, displayName, animal, scarf, state, isCheering },
  others,
) {
  return useMemo(
    () => [
      {
        key: "",
        isMe: true,
        userId,
        displayName,
        animal,
        scarf,
        state,
        isCheering,
      },
      ...others
        .filter((other) => other.userId !== userId)
        .map((other) => ({ ...other, key: other.userId })),
    ],
    [userId, displayName, animal, scarf, state, isCheering, others],
  );
}
