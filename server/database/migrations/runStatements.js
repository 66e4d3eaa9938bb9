import { sql } from "kysely";

export async function runStatements(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}
