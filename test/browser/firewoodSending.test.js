import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { sentSession } from "../server/support/sessions.js";
import { tokyo } from "../support/sessions.js";
import { commentsIn, openFire, withEveningPhones } from "./support/firewood.js";
import { eventually } from "./support/phone.js";

const { server, openAs, phoneOf } = withEveningPhones();

test("a comment of 40 characters in any script goes whole, and 41 don't", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 60, {
    viewport: { width: 320, height: 568 },
  });
  const comment = `${"あ".repeat(39)}👨‍👩‍👧‍👦`;
  await openFire(phone);
  await phone.field("Comment").fill(`あ${comment}`);
  // What is left of a small screen with the keyboard up.
  await phone.page.setViewportSize({ width: 320, height: 310 });
  await phone.tap("Add firewood");
  await phone.sees("Comment can have at most 40 characters");
  await phone.field("Comment").fill(comment);
  await phone.tap("Add firewood");
  await eventually(async () =>
    assert.deepEqual(await commentsIn(camp, owner), [comment]),
  );
});

test("a failed send keeps the comment, and a lost reply makes one log", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 60);
  await phone.page.route("**/firewood", (route) => route.abort(), { times: 1 });
  await openFire(phone);
  await phone.field("Comment").fill("Still here");
  await phone.tap("Add firewood");
  await phone.sees("Your comment is kept");
  assert.equal(await phone.field("Comment").inputValue(), "Still here");

  await phone.page.route(
    "**/firewood",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap("Add firewood");
  await phone.sees("already added");
  assert.deepEqual(await commentsIn(camp, owner), ["Still here"]);
});

test("a phone whose clock is four minutes ahead can add its log mid-session", async () => {
  const { camp, owner } = await server.api.campOf(1);
  await owner.ask("PATCH /me", { goalMinutes: 10 });
  const phone = await openAs(owner, { time: server.clock.now() + 4 * MINUTE });
  await phone.tap("Start");
  server.clock.advance(11 * MINUTE);
  await phone.page.clock.fastForward(11 * MINUTE);
  await openFire(phone);
  await phone.field("Comment").fill("Ahead of time");
  await phone.tap("Add firewood");
  await eventually(async () =>
    assert.deepEqual(await commentsIn(camp, owner), ["Ahead of time"]),
  );
});

test("minutes that only another device could vouch for are asked about first", async () => {
  const { camp, owner } = await server.api.campOf(1);
  await owner.ask("POST /sessions/sync", {
    sessions: [sentSession([["start", tokyo("17:00")]])],
  });
  const phone = await openAs(owner, { time: server.clock.now() });
  await openFire(phone);
  await phone.field("Comment").fill("Long day");
  await phone.tap("Add firewood");
  await phone.sees("Did this session run on?");
  await phone.tap("Cancel");
  assert.deepEqual(await commentsIn(camp, owner), []);

  await phone.page.reload();
  await openFire(phone);
  assert.equal(await phone.field("Comment").inputValue(), "Long day");
  await phone.tap("Add firewood");
  await phone.field("Length minutes").fill("75");
  await phone.tap("Trim");
  await phone.shows("log-bubble", /Long day/);
  const { lastFootprint } = await owner.ask("GET /me");
  assert.equal(lastFootprint.minutesThatDay, 75);
});
