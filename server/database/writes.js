import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import { faultOf, FAULTS } from "./faults.js";

const WRITE_PATIENCE = 2000;
const RETRY_PAUSE = 40;
// A full disk may still have room for a row or two.
const ROOM_TO_RECOVER = 256 * 1024;

async function transact({ db, wal }, work, options) {
  const { patience = WRITE_PATIENCE, isAside } = options;
  const attempt = () => db.transaction().execute(work);
  const append = isAside ? wal?.appendAside : wal?.append;
  const giveUpAt = performance.now() + patience;
  for (;;) {
    try {
      return await (append ? append(attempt) : attempt());
    } catch (error) {
      if (faultOf(error) !== FAULTS.contended || performance.now() > giveUpAt)
        throw error;
      await sleep(RETRY_PAUSE);
    }
  }
}

async function tryRoom(trx) {
  const filler = randomBytes(ROOM_TO_RECOVER / 2).toString("hex");
  await sql`create table room_check (filler text)`.execute(trx);
  await sql`insert into room_check values (${filler})`.execute(trx);
  await sql`drop table room_check`.execute(trx);
}

/**
 * Gives `write(work, { patience, isAside })`, which waits that long for a lock, and
 * `checkDatabase()`, which throws unless reads and writes both work. A write aside
 * holds nobody else up, so it can be read a moment before it is safe from a power cut.
 */
export function createWrites(db, { isPostgres, wal }) {
  let hasWriteFailed = false;

  async function write(work, options = {}) {
    try {
      return await transact({ db, wal }, work, options);
    } catch (error) {
      if ([FAULTS.full, FAULTS.readOnly].includes(faultOf(error)))
        hasWriteFailed = true;
      throw error;
    }
  }

  async function checkDatabase() {
    const setting = isPostgres
      ? sql`current_setting('transaction_read_only')`
      : sql`'off'`;
    const { rows } = await sql`select ${setting} as setting`.execute(db);
    // Anyone may ask, so it writes only when there is reason to doubt.
    if (!hasWriteFailed && rows[0].setting === "off") return;
    await write(tryRoom);
    hasWriteFailed = false;
  }

  return { write, checkDatabase };
}
