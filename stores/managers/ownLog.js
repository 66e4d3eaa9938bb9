// A log whose reply was lost is heard of later, by the socket or a catch-up.
import { useMemberStore } from "../account/memberStore";
import { settleLogAttempt } from "../firewood/firewoodStore";

export function followOwnLog() {
  return [useMemberStore.subscribe(settleLogAttempt)];
}
