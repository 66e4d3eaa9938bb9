import { summaryOf } from "../../rules/records/records";
import { formatHoursAndMinutes } from "../../rules/time/durations";

/**
 * { reached, words, note } on the days of a day or a week, and null for a longer
 * range. Days before the member `began` are never called a shortfall.
 */
export function verdictOn(range, days, began) {
  if (range !== "day" && range !== "week") return null;
  const { reached, focusMinutes, goalMinutes, averageGoal } = summaryOf(days);
  const average = `an average of ${formatHoursAndMinutes(averageGoal)} a day`;
  const note =
    range === "week" && `A week needs ${average}, whichever days you miss.`;
  if (reached) return { reached, words: "Reached", note };
  if (began > days.at(-1).date)
    return { reached, words: "Not reached: before your first session" };
  if (began > days[0].date)
    return {
      reached,
      words: "Not reached yet: your first week",
      note: `A full week needs ${average}. The figures above count from your first session.`,
    };
  const shortfall = formatHoursAndMinutes(goalMinutes - focusMinutes);
  return { reached, words: `Not reached: ${shortfall} short`, note };
}
