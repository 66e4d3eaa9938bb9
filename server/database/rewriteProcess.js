// Rewrites a file beside its running server. It is a process, since only a kill can stop a vacuum.
import Sqlite from "better-sqlite3";

import { vacuum } from "./vacuum.js";

const [file] = process.argv.slice(2);
try {
  const database = new Sqlite(file, { fileMustExist: true });
  database.pragma("synchronous = FULL");
  // The server copies the log into the file, while its writes go on.
  database.pragma("wal_autocheckpoint = 0");
  vacuum(database);
  database.close();
} catch ({ message }) {
  console.error(`Can't rewrite ${file} without its deleted data: ${message}`);
}
