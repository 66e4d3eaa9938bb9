// Logs of one's own, for tests and benchmarks.
import { monthOfLog } from "../../rules/nights/ownLogs.js";
import { addDays } from "../../rules/time/calendar.js";

const LINES = [
  "Awful day but did it",
  "Chapter three, at last",
  "Rain on the window, tea went cold",
  "Two proofs down. One to go.",
  "Slow start, good finish",
  "Révisé tout le vocabulaire",
  "Nearly didn’t. Glad I did",
];

/** A log for each of `count` nights up to `lastDate`, newest first, with any more `fields`. */
export function nightlyLogs(count, lastDate, fields) {
  return Array.from({ length: count }, (_, age) => {
    const date = addDays(lastDate, -age);
    return {
      id: `log-${date}`,
      date,
      comment: LINES[age % LINES.length],
      minutesThatDay: 60 + ((age * 37) % 95),
      goalMinutes: 60,
      createdAt: `${date}T12:00:00.000Z`,
      ...fields,
    };
  });
}

/** Logs as the stored documents of their months, by name. */
export function logDocuments(prefix, logs) {
  const documents = {};
  for (const log of logs)
    (documents[prefix + monthOfLog(log)] ??= []).push(log);
  return documents;
}
