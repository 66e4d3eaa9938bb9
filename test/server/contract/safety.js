import assert from "node:assert/strict";

import { DAY } from "../../../rules/time/units.js";
import { pluck } from "../support/contractClient.js";
import { waitUntil } from "../support/waitUntil.js";

export const CASES = {
  async "hides a blocked member, and takes 20 reports a day"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const userId = member.id;
    await member.focusFor(60);
    const { footprint } = await member.ask("POST /firewood", { comment: "Hi" });
    await member.ask("PUT /presence", { state: "focus", todayMinutes: 60 });
    const listener = owner.listen();
    await waitUntil(() => listener.members[userId]);
    await owner.ask("POST /blocks", { userId });
    await waitUntil(() => !listener.members[userId]);
    const day = await owner.ask("GET /camps/:id/footprints", { id });
    assert.deepEqual([day.footprints, day.fireLevel], [[], 3]);
    assert.deepEqual(pluck((await owner.ask("GET /blocks")).blocks, "userId"), [
      userId,
    ]);
    await owner.ask("DELETE /blocks/:userId", { userId });
    await waitUntil(() => listener.members[userId]);

    const report = {
      targetType: "firewood",
      targetId: footprint.id,
      reason: "spam",
    };
    await member.isRefused("yourself", "POST /reports", report);
    const retried = { ...report, id: "one-tap" };
    const first = await owner.ask("POST /reports", retried);
    assert.deepEqual(await owner.ask("POST /reports", retried), first);
    for (let count = 1; count < 20; count++)
      await owner.ask("POST /reports", report);
    assert.deepEqual(await owner.ask("POST /reports", retried), first);
    await member.isRefused("yourself", "POST /reports", retried);
    await owner.isRefused("too_many_reports", "POST /reports", report);
    clock.advance(DAY);
    await owner.ask("POST /reports", report);
  },
};
