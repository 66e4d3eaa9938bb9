import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  CHECK_IN_EVERY,
  FRESH_FOR,
  toCheckIn,
} from "../../rules/presence/presence.js";
import { HOUR, SECOND } from "../../rules/time/units.js";
import {
  createUnsharedCheckIns,
  SHARE_RENEWALS_EVERY,
} from "../../server/live/unsharedCheckIns.js";

const seenOf = (checkIn, at) =>
  checkIn.expiresAt > at && [checkIn.state, checkIn.device];

/** Plays check-ins, each followed by its `pause`, comparing two servers every second. Gives how many were shared. */
function play(steps) {
  const unshared = createUnsharedCheckIns();
  let [here, there] = [];
  let [at, sharedCount] = [0, 0];
  function share(pairs) {
    for (const [, checkIn] of pairs) there = checkIn;
    sharedCount += pairs.length;
  }
  for (const { state, device, pause } of steps) {
    const before = here;
    here = toCheckIn({ state, todayMinutes: 0 }, at, device);
    if (unshared.add("fern", here, before)) share(unshared.takeNews());
    for (const end = at + pause; at < end; at += SECOND) {
      if (at % SHARE_RENEWALS_EVERY === 0) share(unshared.takeDue(at));
      assert.deepEqual(seenOf(there, at), seenOf(here, at));
    }
  }
  return sharedCount;
}

test("another server shows a member in the same state, and for just as long", () => {
  const step = fc.record({
    state: fc.constantFrom("idle", "idle", "idle", "break"),
    device: fc.constantFrom("phone", "phone", "phone", "tablet"),
    pause: fc
      .integer({ min: 1, max: FRESH_FOR / SECOND + 10 })
      .map((seconds) => seconds * SECOND),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => void play(steps)),
    { seed: 1 },
  );
});

test("it is sent about half of the check-ins that only renew", () => {
  const count = HOUR / CHECK_IN_EVERY;
  const step = { state: "idle", device: "phone", pause: CHECK_IN_EVERY };
  assert.equal(play(Array(count).fill(step)), count / 2);
});
