import { runStatements } from "./runStatements.js";

export function addDeletionMarks(db) {
  return runStatements(
    db,
    ["users", "camps"].flatMap((table) => [
      `alter table ${table} add column is_deleted integer not null default 0`,
      `create index ${table}_to_remove on ${table} (is_deleted) where is_deleted = 1`,
    ]),
  );
}
