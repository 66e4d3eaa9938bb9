import { footprintsIn, marksOf } from "../../rules/api/marks";
import { useAccountStore } from "../account/accountStore";
import { useMemberStore } from "../account/memberStore";
import { useFireStore } from "../firewood/fireStore";
import { useReceivedSparks } from "../firewood/receivedSparks";
import { useSparkStore } from "../firewood/sparkStore";
import { useProfileStore } from "../settings/profileStore";

/** The marks of what this phone now holds of the server's. */
export function ownMarks() {
  const { email, camp, blocked, syncCursor } = useAccountStore.getState();
  const profile = useProfileStore.getState();
  const fire = useFireStore.getState();
  const { confirmed } = useSparkStore.getState();
  return marksOf({
    ...useMemberStore.getState(),
    ...fire,
    profile,
    pastGoals: profile.pastGoals,
    email,
    camp,
    blocks: blocked,
    cursor: syncCursor,
    sparks: useReceivedSparks.getState().sparks,
    sparkedIds: footprintsIn(fire)
      .map(({ id }) => id)
      .filter((id) => confirmed[id]?.isSparked),
  });
}
