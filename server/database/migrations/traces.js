import { runStatements } from "./runStatements.js";

// On the membership, so that it goes when that does.
export function addTraces(db) {
  return runStatements(db, [
    `alter table memberships add column seen_date text not null default ''`,
  ]);
}
