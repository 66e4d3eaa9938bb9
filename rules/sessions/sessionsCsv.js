import Papa from "papaparse";

import { fieldsWhere } from "../input/fieldTables.js";
import { latestMomentOf } from "../records/records.js";
import { wallClockAt } from "../time/calendar.js";
import { dayAt } from "../time/memberDay.js";
import { SECOND, wholeMinutes } from "../time/units.js";
import { endOf, focusTime, startOf, stateOf } from "./session.js";
import { SESSION_FIELDS } from "./sessionFields.js";

// Tells a spreadsheet that the file is UTF-8.
const BYTE_ORDER_MARK = "\ufeff";
// Spreadsheets rely on this order, so the columns of new fields come after it.
const FIRST_HEADINGS = [
  "Date",
  "Start",
  "End",
  "Focus minutes",
  "Focus seconds",
  "Break seconds",
  "Mode",
  "Planned minutes",
  "State",
  "Time zone",
  "Session id",
];

const EXPORTED_FIELDS = Object.entries(
  fieldsWhere(SESSION_FIELDS, ({ heading }) => heading),
);
const HEADINGS = [
  ...new Set([
    ...FIRST_HEADINGS,
    ...EXPORTED_FIELDS.map(([, { heading }]) => heading),
  ]),
];

function rowOf(session, now) {
  const local = (instant) =>
    instant &&
    wallClockAt(instant, session.timeZone).format("YYYY-MM-DD HH:mm:ss");
  const start = startOf(session);
  const focus = focusTime(session, now);
  const cells = {
    Date: dayAt(start, session),
    Start: local(start),
    End: local(endOf(session)),
    "Focus minutes": wholeMinutes(focus),
    "Focus seconds": Math.floor(focus / SECOND),
    "Break seconds": Math.floor(
      (latestMomentOf(session, now) - start - focus) / SECOND,
    ),
    State: stateOf(session),
  };
  for (const [name, { heading, isTime }] of EXPORTED_FIELDS)
    cells[heading] = isTime ? local(session[name]) : session[name];
  return HEADINGS.map((heading) => cells[heading]);
}

/** One row per session. Numbers are whole, so that they read alike in every locale. */
export function sessionsAsCsv(sessions, now) {
  const rows = sessions.map((session) => rowOf(session, now));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([HEADINGS, ...rows], { escapeFormulae: true })
  );
}
