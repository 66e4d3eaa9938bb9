import assert from "node:assert/strict";
import { test } from "node:test";

import { finishedSession } from "../server/support/sessions.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { storedEventKinds, storing } from "./support/storage.js";

const time = tokyo("12:00");
const { server, open, openAs } = withServerAndPhones({ at: time });

async function addSubject(phone, chip, name) {
  await phone.tap(`Subject: ${chip}`);
  await phone.field("New subject").fill(name);
  await phone.tap("Add subject");
}

test("subjects are added, switched in two taps, renamed and put away", async () => {
  const phone = await open({ time });
  await addSubject(phone, "none", "Maths");
  await addSubject(phone, "Maths", "Art");
  await addSubject(phone, "Art", " maths ");
  await phone.tap("Start");
  await phone.tap("Subject: Maths");
  await phone.tap("Art");
  await phone.tap("Subject: Art");
  await phone.tap("Edit Art");
  await phone.field("Name").fill("Drawing");
  await phone.tap("Rename");
  await phone.tap("Edit Maths");
  await phone.tap("Put away");
  await phone.sees("Show 1 put away");
  await assertAccessible(phone.page);
  await phone.page.reload();
  await phone.button("Subject: Drawing").waitFor();

  await phone.tap("Records");
  await phone.page.getByTestId("session-row").click();
  await phone.field("Subject").fill("Latin");
  await phone.tap("Save");
  await phone.shows("session-row", /Latin.*Running/);
  assert.deepEqual(await storedEventKinds(phone.page), [["start"]]);
});

test("Records totals by subject, narrows to one, and follows a change", async () => {
  const sessions = [
    sessionOf({ start: tokyo("08:00"), end: tokyo("08:50"), subject: "Maths" }),
    sessionOf({ start: tokyo("09:00"), end: tokyo("09:25"), subject: "Art" }),
    sessionOf({ start: tokyo("10:00"), end: tokyo("10:10") }),
  ];
  const phone = await open({
    time,
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Records");
  await phone.tap("Day");
  await phone.shows("period-total", "1 h 25 min");
  await phone.page.getByRole("button", { name: /Morning focus/ }).click();
  await phone.tap("Art");
  await assertAccessible(phone.page);
  await phone.tap("Save");
  await phone.tap("Only Art: 35 min");
  await phone.shows("period-total", "35 min");
  await phone.counts("session-row", 2);
  await phone.tap("Week");
  await phone.shows("bar-chart-reading", "Today: 35 min");
  await assertAccessible(phone.page);
  await phone.tap("Show all subjects");
  await phone.shows("period-total", "1 h 25 min");
});

test("a new device offers the subjects that another program synced", async () => {
  const member = await server.api.register();
  await member.sync([
    finishedSession(tokyo("2026-06-01T10:00"), 25, { subject: "Thesis" }),
  ]);
  const phone = await openAs(member, { time });
  await phone.tap("Subject: none");
  await phone.tap("Thesis");
  await phone.button("Subject: Thesis").waitFor();
});
