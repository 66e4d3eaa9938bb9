import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";

import Sqlite from "better-sqlite3";

import { OperatorError } from "../OperatorError.js";
import { flush } from "./flush.js";
import { requireSqliteFile, sqliteFile } from "./sqlite.js";

function withSqlite(file, work) {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function check(copy) {
  const verdict = copy.pragma("integrity_check(1)", { simple: true });
  if (verdict !== "ok") throw new Error(`the copy is damaged (${verdict})`);
  copy.prepare("select count(*) from users").get();
}

/** Copies the database as it is, unmigrated. `file` appears only once the copy is checked and on disk. */
export async function backUpSqlite(dataDir, file) {
  requireSqliteFile(dataDir);
  if (existsSync(file)) throw new OperatorError(`${file} already exists`);
  const draft = `${file}.${process.pid}.partial`;
  try {
    withSqlite(sqliteFile(dataDir), (database) =>
      database.prepare("vacuum into ?").run(draft),
    );
    withSqlite(draft, check);
    await flush(draft);
    await rename(draft, file);
  } catch (error) {
    for (const path of [draft, `${draft}-journal`].filter(existsSync))
      await rm(path);
    throw new OperatorError(`Can't back up to ${file}: ${error.message}`);
  }
}
