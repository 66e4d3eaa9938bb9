import assert from "node:assert/strict";
import { test } from "node:test";

import { manyEntries, togglCsv } from "../support/imports.js";
import { longHistory, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { download, eraseLocalData, upload } from "./support/files.js";
import { withServerAndPhones } from "./support/member.js";
import { handsOn } from "./support/phone.js";
import { storedSessions, storing } from "./support/storage.js";

const at = tokyo("12:00");
const { server, open } = withServerAndPhones({ at });
const DOUBTFUL =
  "activity name,time started,time ended\r\nEspañol,02/03/2026 09:00:00,02/03/2026 10:00:00";

async function settingsWith(sessions) {
  const phone = await open({
    time: at,
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Settings");
  return phone;
}

test("a file is previewed, imported once by a double tap, and undone after a restart in every tab", async () => {
  const phone = await settingsWith([]);
  const file = togglCsv(manyEntries(1204, at));
  await upload(phone, "Import", file);
  await phone.sees("Import from Toggl Track?");
  await phone.shows(
    "import-found",
    /^1,204 sessions526 h 30 min, 6 subjects29 Oct 2026 – 12 Jan 2027/,
  );
  await assertAccessible(phone.page);
  await phone.tap("Cancel");
  assert.deepEqual(await storedSessions(phone.page), []);

  await upload(phone, "Import", file);
  await phone.sees("Import from Toggl Track?");
  await phone.button("Import").last().dblclick();
  await phone.sees("Added 1,204 sessions");
  await upload(phone, "Import", file);
  await phone.sees("Already here: 1,204");
  await phone.tap("Import");
  await phone.sees("Added 0 sessions");

  const tab = handsOn(await phone.context.newPage());
  await tab.page.goto(server.address);
  await tab.tap("Subject: none");
  await tab.sees("Project 5");
  await tab.tap("Close");
  await phone.tap("Go back");
  await phone.shows("today-minutes", "160 / 60 min");
  await tab.tap("Settings");
  await tab.tap("Undo");
  await tab.sees("Removed 1,204 sessions");
  await phone.shows("today-minutes", "0 / 60 min");
  await phone.tap("Subject: none");
  await phone.sees("Name what you work on");
});

test("a doubtful date is asked about, UTF-16 is read, and Windows-1252 is refused with its cause", async () => {
  const phone = await settingsWith([]);
  await upload(phone, "Import", Buffer.from(DOUBTFUL, "latin1"));
  await phone.shows("backup-outcome", /^Couldn’t import.*row 2.*UTF-8/);

  await upload(phone, "Import", Buffer.from(`\ufeff${DOUBTFUL}`, "utf16le"));
  await phone.sees("What date is 02/03/2026?");
  await assertAccessible(phone.page);
  await phone.press("Month first: 3 Feb 2026");
  await phone.shows("import-found", /^1 session1 h, 1 subject3 Feb 2026/);
  await phone.press("Import");
  await phone.sees("Added 1 session");
  const [{ subject, events }] = await storedSessions(phone.page);
  assert.deepEqual(
    [subject, events[0].at],
    ["Español", tokyo("2026-02-03T09:00")],
  );
});

test("our own CSV adds nothing to its phone, and all to an erased one", async () => {
  const phone = await settingsWith(longHistory(40, tokyo("11:00")));
  const total = await phone.page.getByTestId("today-minutes").textContent();
  const { text } = await download(phone, "Export as CSV");
  await upload(phone, "Import", text);
  await phone.sees("Already here: 40");
  await phone.tap("Cancel");
  await eraseLocalData(phone);
  await upload(phone, "Import", text);
  await phone.sees("Import from Focus Camp?");
  await phone.tap("Import");
  await phone.sees("Added 40 sessions");
  await phone.tap("Go back");
  await phone.shows("today-minutes", total);
});
