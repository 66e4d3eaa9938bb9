import { useMemo } from "react";

import { keyed } from "../../../utils/world/keyed";

/** You and the others as one list. Your key stays the same when you sign in or out. */
export default function useMembers(
  { userId, displayName, animal, scarf, state, isCheering },
  others,
) {
  const me = useMemo(
    () => ({
      key: "",
      isMe: true,
      userId,
      displayName,
      animal,
      scarf,
      state,
      isCheering,
    }),
    [userId, displayName, animal, scarf, state, isCheering],
  );
  return useMemo(
    () => [
      me,
      ...others.filter((other) => other.userId !== me.userId).map(keyed),
    ],
    [me, others],
  );
}
