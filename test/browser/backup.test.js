import assert from "node:assert/strict";
import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { toExchangedSession } from "../../rules/sessions/sessionExchange.js";
import { plainBackup } from "../support/backups.js";
import { longHistory, sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { download, eraseLocalData, restoreFrom } from "./support/files.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { exchangeTexts, storedSessions, storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({ at: tokyo("12:00") });
const session = sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") });

async function settingsWith(sessions) {
  const phone = await open({
    time: tokyo("12:00"),
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Settings");
  return phone;
}

const eventsOf = (sessions) =>
  sessions.map(({ events }) => JSON.stringify(events)).sort();

test("offline, a backup survives an erase; a corrupt file is refused without changes", async () => {
  const sessions = longHistory(1204, tokyo("11:00"));
  const phone = await settingsWith(sessions);
  await phone.field("Name").fill("Лиса🦊勉強");
  await phone.context.setOffline(true);
  const { name, text } = await download(phone, "Back up");
  assert.equal(name, "focus-camp-backup-2027-01-12.json");

  await phone.tap("Erase local data");
  await phone.sees("1,204 sessions exist nowhere else");
  await assertAccessible(phone.page);
  await phone.tap("Cancel");
  await eraseLocalData(phone);
  assert.deepEqual(await storedSessions(phone.page), []);
  assert.notEqual(await phone.field("Name").inputValue(), "Лиса🦊勉強");

  const erased = await exchangeTexts(phone.page);
  await restoreFrom(phone, text.slice(0, -100));
  await phone.shows("backup-outcome", /^Backup not recognised.*cut short/);
  await assertAccessible(phone.page);
  assert.deepEqual(await exchangeTexts(phone.page), erased);

  await restoreFrom(phone, text);
  await phone.sees("Added 1,204 sessions");
  assert.deepEqual(
    eventsOf(await storedSessions(phone.page)),
    eventsOf(sessions),
  );
  assert.equal(await phone.field("Name").inputValue(), "Лиса🦊勉強");
  await restoreFrom(phone, text);
  await phone.sees("Added 0 sessions");
  await phone.tap("Go back");
  await phone.shows("today-minutes", "191 / 60 min");
});

test("another program's backup, saved as UTF-16, brings the goal that its week is judged by", async () => {
  const phone = await settingsWith([]);
  const long = sessionOf({
    start: tokyo("2027-01-08T09:00"),
    end: tokyo("2027-01-08T11:20"),
  });
  const file = plainBackup([long], { profile: { goalMinutes: 20 } });
  await restoreFrom(
    phone,
    Buffer.from(`\ufeff${JSON.stringify(file)}`, "utf16le"),
  );
  await phone.sees("Added 1 session");
  await phone.tap("Go back");
  await phone.tap("Records");
  await phone.shows("week-status", "Reached");
});

test("a file over 500 MB is refused", async (context) => {
  const folder = await mkdtemp(path.join(tmpdir(), "focus-camp-"));
  context.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, "huge.json");
  await writeFile(file, "");
  await truncate(file, 500_000_001);
  const phone = await settingsWith([]);
  await restoreFrom(phone, { path: file });
  await phone.shows("backup-outcome", /^Backup not recognised.*over 500 MB/);
});

test("the CSV has a row for each session that isn't deleted", async () => {
  const deleted = {
    ...sessionOf({ start: tokyo("10:00"), end: tokyo("10:25") }),
    deletedAt: tokyo("11:00"),
  };
  const { name, text } = await download(
    await settingsWith([session, deleted]),
    "Export as CSV",
  );
  assert.equal(name, "focus-camp-sessions-2027-01-12.csv");
  assert.deepEqual(text.split("\r\n").slice(1), [
    `2027-01-12,2027-01-12 09:00:00,2027-01-12 09:25:00,25,1500,0,countUp,,finished,Asia/Tokyo,${session.id},,`,
  ]);
});

test("a restore brings back what the account deleted, and survives the next sync", async () => {
  const member = await server.api.register();
  await member.sync([
    toExchangedSession({ ...session, deletedAt: tokyo("11:00") }),
  ]);
  const phone = await openAs(member, { time: server.clock.now() });
  await phone.tap("Settings");
  await restoreFrom(phone, plainBackup([session]));
  await phone.sees("Added 1 session");
  await eventually(async () =>
    assert.equal((await member.sync([])).sessions[0].deletedAt, null),
  );
  await phone.page.reload();
  // Only news from another device brings a sync about.
  await member.sync([
    toExchangedSession(
      sessionOf({ start: tokyo("10:00"), end: tokyo("10:10") }),
    ),
  ]);
  await phone.shows("today-minutes", /^35 /);
});

test("erasing signs out and sends no deletions, so signing in brings the history back", async () => {
  const member = await server.api.register();
  await member.sync([
    toExchangedSession(
      sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") }),
    ),
  ]);
  const phone = await openAs(member, { time: server.clock.now() });
  await phone.shows("today-minutes", /^25 /);
  await phone.tap("Settings");
  await eraseLocalData(phone);
  await phone.shows("today-minutes", /^0 /);
  await phone.tap("Sign in");
  await phone.field("Email").fill(member.email);
  await phone.page
    .getByLabel("Password", { exact: true })
    .fill(member.password);
  await phone.tap("Sign in");
  await phone.shows("today-minutes", /^25 /);
});
