// Other timers' files, for tests and benchmarks.
import Papa from "papaparse";

import { wallClockAt } from "../../rules/time/calendar.js";
import { MINUTE, SECOND } from "../../rules/time/units.js";

/** Entries { from, to, label } as the cells of a Toggl Track export, header first. */
export function togglRows(
  entries,
  { timeZone = "Asia/Tokyo", date = "YYYY-MM-DD", time = "HH:mm:ss" } = {},
) {
  const cellsOf = (instant) =>
    [date, time].map((pattern) =>
      wallClockAt(instant, timeZone).format(pattern),
    );
  return [
    [
      "Project",
      "Description",
      "Start date",
      "Start time",
      "End date",
      "End time",
      "Duration",
    ],
    ...entries.map(({ from, to, label = "" }) => [
      label,
      'Read "Ponds",\nthen take notes',
      ...cellsOf(from),
      ...cellsOf(to),
      wallClockAt(to - from, "UTC").format("HH:mm:ss"),
    ]),
  ];
}

export const togglCsv = (entries, options) =>
  Papa.unparse(togglRows(entries, options));

/** `count` entries of six projects, one every 90 minutes, all ended `before` an instant. */
export function manyEntries(count, before) {
  return Array.from({ length: count }, (_, index) => {
    const from = before - (index + 1) * 90 * MINUTE;
    const to = from + 20 * MINUTE + (index % 900) * SECOND;
    return { from, to, label: `Project ${index % 6}` };
  });
}
