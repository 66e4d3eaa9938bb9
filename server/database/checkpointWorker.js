import Sqlite from "better-sqlite3";

// Long enough for one of the server's own reads to end, and no wait for a backup's.
const READER_PATIENCE = 50;

export default function checkpoint({ file, mode }) {
  const database = new Sqlite(file, {
    fileMustExist: true,
    timeout: READER_PATIENCE,
  });
  try {
    database.pragma("synchronous = FULL");
    return !database.pragma(`wal_checkpoint(${mode})`, { simple: true });
  } catch (error) {
    // The log keeps what couldn't be copied, and a write that fails names the fault.
    if (/^SQLITE_(BUSY|FULL|IOERR|READONLY)/.test(error.code)) return false;
    throw error;
  } finally {
    database.close();
  }
}
