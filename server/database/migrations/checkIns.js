import { runStatements } from "./runStatements.js";

// "Report" is kept for abuse, which is what a moderator looks for among the tables.
export function renameCheckIns(db) {
  return runStatements(db, [
    `alter table held_reports rename to held_check_ins`,
    `update held_check_ins set content = replace(content, '"reportedAt"', '"checkedInAt"')`,
  ]);
}
