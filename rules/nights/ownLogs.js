// The member's own logs as the phone stores them, a document for each month:
// those of the solo meadow, and a copy of those that the account added in camps.
import * as v from "valibot";

import { CommentSchema } from "../firewood/firewood.js";
import { DateSchema, IdSchema, InstantSchema } from "../input/fields.js";
import { asStored } from "../input/text.js";
import { CAMP_LOGS_PREFIX, SOLO_LOGS_PREFIX } from "../storage/logNames.js";
import { addDays } from "../time/calendar.js";
import { toIsoTime } from "../time/units.js";

const NOT_MINUTES = "Must be a whole number of minutes";
const MinutesSchema = v.pipe(
  v.number(NOT_MINUTES),
  v.integer(NOT_MINUTES),
  v.minValue(0, NOT_MINUTES),
);
// Travel or another end of the day can move today by up to this many dates.
const NEARBY_DAYS = 2;

export const SoloLogSchema = v.object(
  {
    id: IdSchema,
    date: DateSchema,
    comment: asStored(CommentSchema),
    minutesThatDay: MinutesSchema,
    goalMinutes: MinutesSchema,
    createdAt: v.pipe(InstantSchema, v.transform(toIsoTime)),
  },
  "Must be a log",
);

const CampLogSchema = v.object({
  ...SoloLogSchema.entries,
  userId: v.string(),
  campName: v.nullish(v.string()),
  sparks: v.array(
    v.object({
      userId: v.string(),
      displayName: v.string(),
      animal: v.string(),
    }),
  ),
});

function logsDocument(name, schema) {
  return {
    name,
    defaults: { logs: [] },
    read(data) {
      const rows = Array.isArray(data) ? data : [null];
      const logs = rows.filter((row) => v.is(schema, row));
      return { value: { logs }, isDamaged: logs.length < rows.length };
    },
    write: ({ logs }) => logs,
  };
}

/** The document, { logs }, of a month in the meadow. */
export function soloLogsDocument(month) {
  return logsDocument(SOLO_LOGS_PREFIX + month, SoloLogSchema);
}

/** The document, { logs }, of a month in camps. */
export function campLogsDocument(month) {
  return logsDocument(CAMP_LOGS_PREFIX + month, CampLogSchema);
}

/** What the phone keeps of one of the account's footprints. */
export function asCampLog(footprint) {
  return Object.fromEntries(
    Object.keys(CampLogSchema.entries).map((name) => [name, footprint[name]]),
  );
}

/** The month, such as "2027-01", of a log's date. */
export function monthOfLog({ date }) {
  return date.slice(0, 7);
}

/** Orders logs by their night, the latest first. */
export function newestFirst(first, second) {
  const [a, b] = [first, second].map(
    (log) => log.date + log.createdAt + log.id,
  );
  return Number(a < b) - Number(a > b);
}

/** The logs of both lists, newest first. Of two with one id, the held one stays. */
export function joinedLogs(held, more) {
  const byId = new Map([...more, ...held].map((log) => [log.id, log]));
  return [...byId.values()].sort(newestFirst);
}

/** The logs that the meadow can show as tonight's or last night's. */
export function nearbyLogs(logs, today) {
  const [from, to] = [
    addDays(today, -NEARBY_DAYS),
    addDays(today, NEARBY_DAYS),
  ];
  return logs.filter(({ date }) => date >= from && date <= to);
}

/** A solo log in the shape of a camp's footprint, as left by `member`. */
export function asFootprint(log, { userId, displayName, animal }) {
  return {
    ...log,
    campId: null,
    campDate: log.date,
    userId,
    displayName,
    animal,
  };
}
