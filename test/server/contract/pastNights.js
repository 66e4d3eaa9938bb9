import assert from "node:assert/strict";

import { OWN_FOOTPRINTS_PER_PAGE } from "../../../rules/firewood/sparks.js";
import { DAY } from "../../../rules/time/units.js";
import { pluck } from "../support/contractClient.js";
import { campWithLog, SEND, sendersKnownTo } from "../support/sparks.js";

export const CASES = {
  async "pages through a member's own footprints from every camp"({
    campOf,
    clock,
  }) {
    const { author, log } = await campWithLog(campOf, 2);
    await author.ask("POST /camps/:id/join", await campOf(1, { name: "Dell" }));
    const logs = [log];
    while (logs.length <= OWN_FOOTPRINTS_PER_PAGE) {
      clock.advance(DAY);
      logs.unshift(await author.addLog());
    }
    const page = (cursor) =>
      author.ask("GET /me/footprints", { query: { cursor } });
    const first = await page("");
    const last = await page(first.nextCursor);
    assert.deepEqual(
      pluck([...first.footprints, ...last.footprints], "id"),
      pluck(logs, "id"),
    );
    assert.deepEqual(
      [
        first.footprints[0].campName,
        last.footprints[0].campName,
        last.nextCursor,
      ],
      ["Dell", "Glen", null],
    );
    await author.isRefused("invalid", "GET /me/footprints", {
      query: { cursor: "soon" },
    });
  },

  async "keeps a closed camp's lines for their authors alone"({ campOf }) {
    const {
      id,
      owner,
      members: [author, banned],
    } = await campOf(3);
    const sent = { id: "first-try", comment: "Awful day but did it" };
    await author.focusFor(61);
    const { footprint: log } = await author.ask("POST /firewood", sent);
    for (const sender of [owner, banned]) await sender.ask(SEND, log);
    await owner.ask("POST /camps/:id/ban", { id, userId: banned.id });
    const diary = await author.ask("GET /me/footprints");
    await owner.ask("DELETE /camps/:id", { id });

    assert.deepEqual(await author.ask("GET /me/footprints"), diary);
    assert.deepEqual(await sendersKnownTo(author), [[owner.id], [owner.id]]);
    const again = await author.ask("POST /firewood", sent);
    assert.deepEqual([again.footprint, again.fireLevel], [log, 0]);
    await owner.isRefused("camp_not_found", "GET /camps/:id/footprints", {
      id,
    });
    await owner.isRefused("footprint_not_found", SEND, log);
    await owner.isRefused("footprint_not_found", "POST /reports", {
      targetType: "firewood",
      targetId: log.id,
      reason: "spam",
    });
  },

  async "keeps the lines of the last to leave an ownerless camp"({ campOf }) {
    const { id, owner, author } = await campWithLog(campOf, 2);
    const diary = await author.ask("GET /me/footprints");
    await owner.ask("DELETE /me");
    await author.ask("POST /camps/:id/leave", { id });
    await author.isRefused("camp_not_found", "POST /camps/:id/join", { id });
    assert.deepEqual(await author.ask("GET /me/footprints"), diary);
  },

  async "gives last night with today, when asked"({ campOf, clock }) {
    const { id, owner, log } = await campWithLog(campOf, 2);
    const query = { include: "lastNight" };
    const lastNight = async () =>
      (await owner.ask("GET /camps/:id/footprints", { id, query })).lastNight;
    clock.advance(DAY);
    await owner.ask(SEND, log);
    const lit = { date: "2027-01-12", wasLit: true };
    assert.deepEqual(await lastNight(), {
      ...lit,
      footprints: [{ ...log, isSparked: true }],
    });
    await owner.ask("POST /blocks", log);
    assert.deepEqual(await lastNight(), { ...lit, footprints: [] });
    clock.advance(DAY);
    assert.deepEqual(await lastNight(), {
      date: "2027-01-13",
      wasLit: false,
      footprints: [],
    });
  },
};
