import { runStatements } from "./runStatements.js";

export function addSubjectList(db) {
  return runStatements(db, [
    `alter table users add column subject_list text not null default '[]'`,
  ]);
}
