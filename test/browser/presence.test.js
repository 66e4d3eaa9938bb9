import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { LEAVING } from "../../rules/presence/presence.js";
import { MINUTE, SECOND } from "../../rules/time/units.js";
import { tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storedSessions } from "./support/storage.js";

const OFFLINE = "Offline – camp features paused";
const { server, openAs } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("12:00")));

/** Two phones in one camp. `animal` is the worker's, as the watcher sees it. */
async function twoPhones() {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const options = { time: server.clock.now(), reducedMotion: "reduce" };
  const [watcher, worker] = await Promise.all([
    openAs(owner, options),
    openAs(member, options),
  ]);
  const animal = `animal-${member.id}`;
  await watcher.counts(animal, 1);
  return { watcher, worker, member, animal };
}

test("a scarf chosen in Settings shows on a campmate's screen", async () => {
  const { watcher, worker, animal } = await twoPhones();
  const colors = () =>
    watcher.page
      .getByTestId(animal)
      .locator("div")
      .evaluateAll((parts) => parts.map((part) => part.style.backgroundColor));
  await worker.tap("Settings");
  for (const [name, color] of [
    ["Pink", "rgb(244, 166, 163)"],
    ["Navy", "rgb(44, 74, 124)"],
  ]) {
    await worker.tap(name);
    await eventually(async () => assert.ok((await colors()).includes(color)));
  }
});

test("a campmate appears, works, rests and goes", async () => {
  const { watcher, worker, animal } = await twoPhones();
  await watcher.shows("working-count", "0 working");
  await worker.tap("Start");
  await watcher.isNamed(animal, /working/);
  await watcher.shows("working-count", "1 working");
  await worker.page.clock.fastForward(SECOND);
  await worker.tap("Break");
  await watcher.isNamed(animal, /break/);
  await worker.tap("Finish");
  await worker.setInForeground(false);
  await watcher.counts(animal, 0);
  await worker.setInForeground(true);
  await watcher.counts(animal, 1);
});

test("tapping an animal shows its member, whose minutes count on and whose profile is live", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await openAs(owner, { time: server.clock.now() });
  const animal = `animal-${member.id}`;
  await (await member.connect()).checkIn("focus", 41.5);
  await watcher.page.getByTestId(animal).click();
  await member.ask("PATCH /me", {
    displayName: "Лиса🦊勉強",
    animal: "owl",
    bio: "<b>Tea</b> first",
    goalMinutes: 90,
  });
  const sheet = watcher.page.getByRole("dialog");
  for (const words of [
    "Лиса🦊勉強",
    "Owl",
    "<b>Tea</b> first",
    "1 h 30 min",
    "41 min",
  ]) {
    await sheet.getByText(words, { exact: true }).waitFor();
  }
  await watcher.page.clock.fastForward(30 * SECOND);
  await sheet.getByText("42 min", { exact: true }).waitFor();
  await assertAccessible(watcher.page);

  await watcher.tap("Close");
  await watcher.page.getByTestId("working-count").click();
  await watcher.counts("camper-row", 2);
  await watcher.sees("Working · 42 min today");
  await assertAccessible(watcher.page);
});

test("a silent phone's animal goes after two minutes", async () => {
  const { watcher, worker, animal } = await twoPhones();
  await worker.tap("Start");
  await watcher.isNamed(animal, /working/);
  await worker.context.setOffline(true);
  await worker.sees(OFFLINE);
  server.clock.advance(MINUTE);
  await sleep(SECOND);
  await watcher.counts(animal, 1);
  server.clock.advance(MINUTE);
  await watcher.counts(animal, 0);
});

test("a locked phone's animal works on until its zero", async () => {
  const { watcher, worker, animal } = await twoPhones();
  await worker.tap("Start");
  await watcher.isNamed(animal, /working/);
  await worker.setInForeground(false);
  await sleep(SECOND);
  await worker.context.setOffline(true);
  server.clock.advance(23 * MINUTE);
  await sleep(SECOND);
  await watcher.isNamed(animal, /working/);
  server.clock.advance(3 * MINUTE);
  await watcher.counts(animal, 0);
});

test("appearMode hides an animal from the others, never from its own member", async () => {
  const { watcher, worker, member, animal } = await twoPhones();
  await member.ask("PATCH /me", { appearMode: "focus" });
  await watcher.counts(animal, 0);
  await worker.tap("Start");
  await watcher.counts(animal, 1);
  await member.ask("PATCH /me", { appearMode: "never" });
  await watcher.counts(animal, 0);
  await worker.isNamed(animal, /working/);
});

test("without the server there are no other animals, and they return after its restart", async () => {
  const { watcher, worker, animal } = await twoPhones();
  await server.stop();
  try {
    await watcher.sees(OFFLINE);
    await watcher.counts(animal, 0);
    await worker.tap("Start");
    await worker.isNamed(animal, /working/);
  } finally {
    await server.start();
  }
  await watcher.isNamed(animal, /working/);
  await watcher.stopsSeeing(OFFLINE);
});

test("a revoked token asks for sign-in, and isn't called offline", async () => {
  const { worker, member } = await twoPhones();
  await member.ask("POST /auth/logout");
  await worker.sees("You were signed out");
  assert.equal(await worker.page.getByText(OFFLINE).count(), 0);
  await worker.tap("Sign in");
  await worker.field("Email").waitFor();
});

test("an idle phone doesn't speak over the account's working one", async () => {
  const { watcher, worker, member, animal } = await twoPhones();
  const idle = await openAs(await server.api.logIn(member), {
    time: server.clock.now(),
  });
  await idle.shows("working-count", "0 working");
  await worker.tap("Start");
  await eventually(async () =>
    assert.equal((await storedSessions(idle.page)).length, 1),
  );
  for (const isInForeground of [false, true]) {
    await idle.setInForeground(isInForeground);
    await sleep(SECOND);
    await watcher.isNamed(animal, /working/);
  }
});

test("a lifted suspension brings the camp back by itself", async () => {
  const { worker, member } = await twoPhones();
  await server.sql(
    `update users set is_suspended = 1 where id = '${member.id}'`,
  );
  await worker.sees("This account is suspended");
  await server.sql(
    `update users set is_suspended = 0 where id = '${member.id}'`,
  );
  await worker.shows("working-count", "0 working");
  await worker.stopsSeeing("This account is suspended");
});

test("an open sheet keeps the newest profile offline, and doesn't outlive a ban", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await openAs(owner, { time: server.clock.now() });
  await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
  await watcher.page.getByTestId(`animal-${member.id}`).click();
  const inSheet = (words) =>
    watcher.page
      .getByRole("dialog")
      .getByText(words, { exact: true })
      .waitFor();
  await member.ask("PATCH /me", { bio: "Newly written" });
  await inSheet("Newly written");
  await watcher.context.setOffline(true);
  await inSheet("You’re offline");
  await inSheet("Newly written");
  await watcher.context.setOffline(false);
  await inSheet("Working");

  await member.ask("PUT /presence", LEAVING);
  await inSheet("Was here today");
  await owner.ask(`POST /camps/${camp.id}/ban`, { userId: member.id });
  await inSheet("They are no longer here");
});
