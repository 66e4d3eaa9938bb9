import { daysBetween } from "../../rules/records/periods";
import { startOf } from "../../rules/sessions/session";
import { offsetAt } from "../../rules/time/calendar";
import { dayAt } from "../../rules/time/memberDay";
import { nameOfZone } from "../../rules/time/zones";
import { useClockStore } from "../../stores/timer/clockStore";
import { useTimeOfDay } from "../shared/useTimeOfDay";

/**
 * A session's times on the clock where it began: `clock(instant)`, and
 * `range(start, end)`, such as 23:30 – 00:40 (+1), with the place if the phone's clock differs.
 */
export function useSessionTimes(session) {
  const timeOfDay = useTimeOfDay();
  const phoneZone = useClockStore((clock) => clock.timeZone);
  const { timeZone } = session;
  const began = startOf(session);
  const clock = (instant) => timeOfDay(instant, timeZone);
  const isAway = offsetAt(began, timeZone) !== offsetAt(began, phoneZone);
  const place = isAway ? `, ${nameOfZone(timeZone)} time` : "";

  function range(start, end) {
    if (end === null) return `Since ${clock(start)}${place}`;
    const days = daysBetween(dayAt(start, session), dayAt(end, session));
    const laterDay = days > 0 ? ` (+${days})` : "";
    return `${clock(start)} – ${clock(end)}${laterDay}${place}`;
  }

  return { clock, range };
}
