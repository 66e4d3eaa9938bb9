import { sql } from "kysely";

async function checkHealth({ db }) {
  await sql`select 1`.execute(db);
  return { status: "ok" };
}

export const serverRoutes = {
  "GET /health": checkHealth,
  "GET /server-info": ({ settings }) => settings,
};
