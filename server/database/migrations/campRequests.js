import { runStatements } from "./runStatements.js";

export function addCampRequests(db) {
  return runStatements(db, ["alter table camps add column request_id text"]);
}
