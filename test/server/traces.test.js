import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { LEAVING } from "../../rules/presence/presence.js";
import { HOUR, SECOND } from "../../rules/time/units.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const REVIEW_EVERY = 50;
const server = sharedServer({ reviewEvery: REVIEW_EVERY });

test("a departure that leaves a trace sends only the member's id", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await owner.connect();
  await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
  await watcher.sees(member);
  await member.ask("PUT /presence", LEAVING);
  assert.deepEqual(await watcher.hears("presence:list", ({ gone }) => gone), {
    gone: [member.id],
    traces: [{ userId: member.id }],
  });
  assert.equal(
    watcher.traces[member.id].displayName,
    member.profile.displayName,
  );
});

test("the first to come to a deserted camp finds its traces, until a moderator suspends their member", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
  server.clock.advance(3 * HOUR);
  // Long enough for the server to let go of the camp.
  await sleep(SECOND);
  const watcher = await owner.connect();
  assert.deepEqual(Object.keys(watcher.traces), [member.id]);

  await server.sql(
    `update users set is_suspended = 1 where id = '${member.id}'`,
  );
  await waitUntil(() => !watcher.traces[member.id]);
});
