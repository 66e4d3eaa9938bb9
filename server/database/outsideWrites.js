import { sql } from "kysely";

/** Gives a function that says whether anyone else may have written since it was last called. Only SQLite can rule that out. */
export async function watchOutsideWrites({ db, pool }) {
  if (pool) return () => true;
  const readVersion = async () =>
    (await sql`pragma data_version`.execute(db)).rows[0].dataVersion;
  let version = await readVersion();
  return async function mayHaveOutsideWrites() {
    const before = version;
    version = await readVersion();
    return version !== before;
  };
}
