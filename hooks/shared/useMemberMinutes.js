import { memberMinutes } from "../../rules/presenceList";
import { useClockStore } from "../../stores/clockStore";
import { useTodayStore } from "../../stores/todayStore";

/** A member's minutes today, counting on live; null if they aren't in the scene. */
export function useMemberMinutes(member) {
  const own = useTodayStore(({ minutes }) => minutes);
  const reported = useClockStore(({ now }) =>
    member.receivedAt ? memberMinutes(member, now) : null,
  );
  return member.isMe ? own : reported;
}
