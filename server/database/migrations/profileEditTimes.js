import { runStatements } from "./runStatements.js";

export function addProfileEditTimes(db) {
  return runStatements(db, [
    `alter table users add column edited_at text not null default '{}'`,
  ]);
}
