import { memberMinutes } from "../../rules/presence/presenceList";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useClockStore } from "../../stores/timer/clockStore";

/** A member's minutes today, counting on live; null if they aren't in the scene. */
export function useMemberMinutes(member) {
  const own = useTodayStore(({ minutes }) => minutes);
  const countedOn = useClockStore(({ now }) =>
    member.receivedAt ? memberMinutes(member, now) : null,
  );
  return member.isMe ? own : countedOn;
}
