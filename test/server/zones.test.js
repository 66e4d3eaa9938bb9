import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "../../rules/time/units.js";
import { finishedSession } from "./support/sessions.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();

for (const timeZone of ["+05:45", "Etc/GMT-9", "Europe/Newtown"]) {
  test(`a session in ${timeZone} syncs, and keeps its zone`, async () => {
    const member = await server.api.register();
    const sessions = [
      finishedSession(server.clock.now() - HOUR, 25, { timeZone }),
    ];
    const { body } = await member.send("POST /sessions/sync", { sessions });
    assert.deepEqual(body.rejected, []);
    assert.deepEqual(
      body.sessions.map((session) => session.timeZone),
      [timeZone],
    );
  });
}

test("a clock's bare offset serves as an account's zone", async () => {
  const member = await server.api.register();
  await member.send("PATCH /me", { timeZone: "+05:45" });
  assert.equal((await member.send("GET /me")).body.timeZone, "+05:45");
});
