import { runStatements } from "./runStatements.js";

export function addDayEnd(db) {
  return runStatements(db, [
    `alter table users add column day_end_hour integer not null default 0`,
  ]);
}
