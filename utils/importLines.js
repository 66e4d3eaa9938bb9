// An import's summary, from rules/import/plan.js, in words. A line that doesn't apply is false.
import { MOST_OFFERED_SUBJECTS } from "../rules/import/importNotes";
import { SUBJECT_LIMITS } from "../rules/subjects/subject";
import { formatDate, joinDates } from "../rules/time/dateWords";
import { formatHoursAndMinutes } from "../rules/time/durations";
import { wholeMinutes } from "../rules/time/units";
import { nameOfZone } from "../rules/time/zones";
import { formatCount } from "./format";

const LONGEST_QUOTE = 40;
const PLAIN_REASONS = {
  alreadyHere: "Already here",
  failedTree: "Withered trees",
  break: "Breaks",
  repeated: "Repeated in the file",
  empty: "No length",
};
// Whoever wants these must mend the file, so the first of each is pointed out.
const FAULTS = {
  overlap: "Overlapping other sessions",
  future: "In the future",
  tooLong: "Longer than 7 days",
  backwards: "Ending before they start",
  disagrees: "Times and seconds that disagree",
  badTime: "Unreadable date or time",
  badValue: "Unreadable value",
  tooWide: "More cells than headings",
};

function quoted(text) {
  if (text === undefined) return "";
  if (text === "") return " has none";
  const isLong = text.length > LONGEST_QUOTE;
  return ` has “${text.slice(0, LONGEST_QUOTE)}${isLong ? "…" : ""}”`;
}

/** How many rows are left out. */
export function countLeftOut({ leftOut }) {
  return Object.values(leftOut).reduce((sum, { count }) => sum + count, 0);
}

/** A line for each reason that rows are left out. */
export function leftOutLines({ leftOut }) {
  return Object.entries({ ...PLAIN_REASONS, ...FAULTS })
    .filter(([reason]) => leftOut[reason])
    .map(([reason, words]) => {
      const { count, row, text } = leftOut[reason];
      const line = `${words}: ${count.toLocaleString("en-US")}`;
      const lead = count > 1 && text === undefined ? "first in " : "";
      return FAULTS[reason]
        ? `${line} (${lead}row ${row}${quoted(text)})`
        : line;
    });
}

/** The sessions, their focus, their dates and their subjects. */
export function foundLines({ count, focusTime, dates, subjectCount }) {
  const focus = formatHoursAndMinutes(wholeMinutes(focusTime));
  return [
    formatCount(count, "session"),
    subjectCount > 0
      ? `${focus}, ${formatCount(subjectCount, "subject")}`
      : focus,
    joinDates(
      [...new Set(dates)].map((date) => formatDate(date, "dateWithYear")),
    ),
  ];
}

/** What is assumed or changed on the way in. */
export function noteLines(summary) {
  const { assumedZone, shortenedCount, cutLabelCount, subjectCount } = summary;
  return [
    shortenedCount > 0 &&
      `${formatCount(shortenedCount, "session")} will be shortened, so as not to overlap others.`,
    cutLabelCount > 0 &&
      `${formatCount(cutLabelCount, "label")} will be cut to ${SUBJECT_LIMITS.max} characters.`,
    summary.doubtfulLabelCount > 0 &&
      `In ${formatCount(summary.doubtfulLabelCount, "row")}, the label may be cut short at a comma. Goodtime’s JSON export keeps labels whole.`,
    subjectCount > MOST_OFFERED_SUBJECTS &&
      `Every session keeps its subject, and the latest ${MOST_OFFERED_SUBJECTS} join your list.`,
    summary.lacksLabels && "The file has no column of projects or subjects.",
    summary.lacksSeconds &&
      "The times have lost their seconds, as happens in a spreadsheet. The original export is more exact.",
    assumedZone && `Times are read as ${nameOfZone(assumedZone)} time.`,
  ];
}

/** How an import ended, as a title and its details. */
export function importLines(summary) {
  const leftOutCount = countLeftOut(summary);
  return [
    `Added ${formatCount(summary.count, "session")}`,
    leftOutCount > 0 && `Left out ${formatCount(leftOutCount, "row")}.`,
  ];
}
