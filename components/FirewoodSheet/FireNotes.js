import { useFire } from "../../hooks/shared/useFire";
import { useTimeOfDay } from "../../hooks/shared/useTimeOfDay";
import { nextMidnight } from "../../rules/time/calendar";
import { endOfDayAt } from "../../rules/time/memberDay";
import { useAccountStore } from "../../stores/account/accountStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Words from "../../ui/Words";

/** Explains today's count of logs where it may look wrong. */
export default function FireNotes() {
  const { fire, footprints } = useFire();
  const timeOfDay = useTimeOfDay();
  const campZone = useAccountStore(({ camp }) => camp?.timeZone);
  const turnsAt = useClockStore((clock) => {
    const { now, timeZone } = clock;
    const campMidnight = nextMidnight(now, campZone ?? timeZone);
    return campMidnight !== endOfDayAt(now, clock) && campMidnight;
  });
  const authors = new Set(footprints?.map(({ userId }) => userId));
  const notes = [
    turnsAt && `This camp’s day turns at ${timeOfDay(turnsAt)} your time.`,
    authors.size > fire?.logCount &&
      "Members who have left keep their footprints, but their logs no longer count.",
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return <Words kind="caption">{notes.join(" ")}</Words>;
}
