import { runStatements } from "./runStatements.js";

export function addScarves(db) {
  return runStatements(db, [`alter table users add column scarf text`]);
}
