import Sqlite from "better-sqlite3";

// Whether the file may hold copies of deleted rows, kept as its `user_version`.
export const [HAS_COPIES, IS_CLEAN] = [0, 1];

export function vacuum(database) {
  database.exec("vacuum");
  database.pragma(`user_version = ${IS_CLEAN}`);
}

/** Rewrites a file from which something was deleted, unless anyone else has it open. */
export function vacuumAfterDeletions(file) {
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.pragma("locking_mode = EXCLUSIVE");
    if (database.pragma("user_version", { simple: true }) === IS_CLEAN) return;
    vacuum(database);
  } catch (error) {
    // Only a file that can't be opened at all keeps the server down, and opening it says why.
    if (/^SQLITE_(FULL|IOERR)/.test(error.code))
      console.error(
        `No room to rewrite ${file} without its deleted data: ${error.message}`,
      );
  } finally {
    database.close();
  }
}
