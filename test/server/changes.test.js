import assert from "node:assert/strict";
import { test } from "node:test";

import { applyChange, applyPeerChange } from "../../server/live/changes.js";

test("a change of an unknown kind is a mistake here, but passed over from another server", () => {
  const change = { kind: "weather" };
  assert.throws(() => applyChange({}, change), /weather/);
  assert.doesNotThrow(() => applyPeerChange({}, change));
});
