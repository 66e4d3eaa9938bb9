import { runStatements } from "./runStatements.js";

/** Lets a member's latest sparks be read without all their earlier ones. */
export function indexSparksByTime(db) {
  return runStatements(db, [
    `drop index sparks_by_sender`,
    `create index sparks_by_sender on sparks (sender_id, created_at)`,
  ]);
}
