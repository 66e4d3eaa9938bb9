import assert from "node:assert/strict";
import { test } from "node:test";

import { SOLO_LOGS_PREFIX } from "../../rules/storage/logNames.js";
import { sentSession } from "../server/support/sessions.js";
import { logDocuments, nightlyLogs } from "../support/ownLogs.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { download, eraseLocalData, restoreFrom } from "./support/files.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const time = tokyo("20:00");
const { server, open, openAs } = withServerAndPhones({ at: time });
const hour = { start: tokyo("09:00"), end: tokyo("10:05") };

async function openNights(phone) {
  await phone.tap("Records");
  await phone.tap("Your nights");
}

test("offline, a solo log goes through a backup, an erase and a restore", async () => {
  const phone = await open({
    time,
    prepare: storing(server.address, { sessions: [sessionOf(hour)] }),
  });
  await phone.page.getByTestId("fire").click();
  await phone.field("Comment").fill("Awful day but did it");
  await phone.context.setOffline(true);
  await phone.tap("Add firewood");
  const print = phone.page.locator('[data-testid^="paw-prints-"]');
  await print.waitFor();

  await phone.tap("Settings");
  const { text } = await download(phone, "Back up");
  await phone.tap("Erase local data");
  await phone.sees("1 meadow log exists nowhere else");
  await phone.tap("Cancel");
  await eraseLocalData(phone);
  await print.waitFor({ state: "detached" });
  await restoreFrom(phone, text);
  await phone.sees("Added 1 meadow log.");
  await phone.tap("Go back");
  await print.waitFor();
  await openNights(phone);
  await phone.shows("night", /Awful day but did it1 h 5 min · Your meadow/);
});

test("the diary names who sent sparks, offline too", async () => {
  const { camp, owner } = await server.api.campOf(1, { name: "Pine Hollow" });
  const wren = await server.api.register({ displayName: "Wren" });
  await wren.join(camp);
  await owner.ask("POST /sessions/sync", {
    sessions: [
      sentSession([
        ["start", hour.start],
        ["finish", hour.end],
      ]),
    ],
  });
  const { footprint } = await owner.ask("POST /firewood", { comment: "Done" });
  await wren.ask(`PUT /firewood/${footprint.id}/spark`);
  const phone = await openAs(owner, { time });
  const row = /Done1 h 5 min · Pine HollowWren warmed their paws/;
  await openNights(phone);
  await phone.shows("night", row);
  await assertAccessible(phone.page);
  await phone.tap("Go back");
  await phone.counts("night", 0);
  await phone.context.setOffline(true);
  await phone.tap("Your nights");
  await phone.sees("Offline. These are the nights on this phone.");
  await phone.shows("night", row);
});

test("ten years bring back last year's line, go on as they scroll, and can be searched", async () => {
  const logs = nightlyLogs(3653, "2027-01-12");
  logs.at(-1).comment = "The very first";
  const documents = logDocuments(SOLO_LOGS_PREFIX, logs);
  const phone = await open({
    time,
    prepare: storing(server.address, { documents }),
  });
  await openNights(phone);
  await phone.shows("memory", /^A year ago.*12 Jan 2026/);
  await assertAccessible(phone.page);
  await phone.field("Search your nights").fill("very FIRST");
  await phone.sees("January 2017");
  await phone.field("Search your nights").fill("");

  await phone.tap("Go back");
  await phone.counts("night", 0);
  await phone.tap("Your nights");
  await phone.page.getByTestId("night").first().hover();
  await eventually(async () => {
    await phone.page.mouse.wheel(0, 400);
    assert.ok(await phone.page.getByText("November 2026").count());
  });
});
