import Papa from "papaparse";

import { latestMomentOf } from "../records/records.js";
import { wallClockAt } from "../time/calendar.js";
import { SECOND, wholeMinutes } from "../time/units.js";
import { endOf, focusTime, startOf, stateOf } from "./session.js";

// Tells a spreadsheet that the file is UTF-8.
const BYTE_ORDER_MARK = "\ufeff";
const COLUMNS = [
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

function rowOf(session, now) {
  const local = (instant, pattern = "YYYY-MM-DD HH:mm:ss") =>
    instant && wallClockAt(instant, session.timeZone).format(pattern);
  const start = startOf(session);
  const focus = focusTime(session, now);
  return [
    local(start, "YYYY-MM-DD"),
    local(start),
    local(endOf(session)),
    wholeMinutes(focus),
    Math.floor(focus / SECOND),
    Math.floor((latestMomentOf(session, now) - start - focus) / SECOND),
    session.mode,
    session.plannedMinutes,
    stateOf(session),
    session.timeZone,
    session.id,
  ];
}

/** One row per session. Numbers are whole, so that they read alike in every locale. */
export function sessionsAsCsv(sessions, now) {
  const rows = sessions.map((session) => rowOf(session, now));
  return (
    BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: true })
  );
}
