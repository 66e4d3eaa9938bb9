import { runStatements } from "./runStatements.js";

export function addPastGoals(db) {
  return runStatements(db, [
    `alter table users add column past_goals text not null default '[]'`,
  ]);
}
