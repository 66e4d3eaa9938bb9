// These work beside a running server, which notices their changes by itself.
import { randomBytes } from "node:crypto";

import * as v from "valibot";

import { EmailSchema } from "../rules/account/account.js";
import { MINUTE, toIsoTime } from "../rules/time/units.js";
import { createPasswords } from "./accounts/passwords.js";
import { replacePassword } from "./accounts/tokens.js";
import { findUserByEmail, lockUser } from "./accounts/users.js";
import { backUpSqlite } from "./database/backUpSqlite.js";
import { isUnavailable, openDatabase } from "./database/openDatabase.js";
import { requireSqliteFile } from "./database/sqlite.js";
import { OperatorError } from "./OperatorError.js";
import { grantRight } from "./rights/rights.js";

// A server that is rewriting SQLite's file gives way only to its own writes.
const PATIENTLY = { patience: MINUTE };

async function withDatabase(settings, work) {
  if (!settings.databaseUrl) requireSqliteFile(settings.dataDir);
  const database = await openDatabase(settings);
  try {
    return await work(database);
  } catch (error) {
    throw isUnavailable(error)
      ? new OperatorError(`The database is unavailable: ${error.message}`)
      : error;
  } finally {
    await database.db.destroy();
  }
}

function changeAccount(settings, email, change) {
  return withDatabase(settings, ({ write }) =>
    write(async (trx) => {
      const { success, output } = v.safeParse(EmailSchema, email);
      const user = success && (await findUserByEmail(trx, output));
      if (!user) throw new OperatorError(`No account has the email ${email}`);
      await lockUser(trx, user.id);
      return change(trx, user.id);
    }, PATIENTLY),
  );
}

export async function resetPassword(settings, email) {
  const password = randomBytes(9).toString("hex");
  const passwords = createPasswords();
  const passwordHash = await passwords.hash(password).finally(passwords.close);
  await changeAccount(settings, email, (trx, userId) =>
    replacePassword(trx, { userId, passwordHash }),
  );
  return `Signed ${email} out everywhere. The new password is ${password}`;
}

export async function grantOwnerRight(settings, email, productId) {
  const { expiresAt } = await changeAccount(settings, email, (trx, userId) =>
    grantRight(trx, { userId, productId, now: Date.now() }),
  );
  return `${email} can own camps until ${toIsoTime(expiresAt)}`;
}

export async function backUp(settings, file) {
  if (settings.databaseUrl)
    throw new OperatorError("Back PostgreSQL up with pg_dump");
  // The copy holds emails and password hashes.
  process.umask(0o077);
  await backUpSqlite(settings.dataDir, file);
  return `Backed up to ${file}`;
}
