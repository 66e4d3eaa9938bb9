import assert from "node:assert/strict";

import { pluck } from "../support/contractClient.js";
import {
  campWithLog,
  SEND,
  sendersKnownTo,
  untold,
} from "../support/sparks.js";

const TAKE_BACK = "DELETE /firewood/:id/spark";

async function listening(member) {
  const listener = member.listen();
  await listener.hears(({ isFull }) => isFull);
  return listener;
}

async function seenBy(member, id) {
  return (await member.ask("GET /camps/:id/footprints", { id })).footprints;
}

// Messages keep their order, so whatever was sent before this log has come.
async function afterAllIsHeard(listeners, member) {
  const { id } = await member.addLog();
  for (const listener of listeners)
    await listener.hears(({ footprint }) => footprint?.id === id);
}

export const CASES = {
  async "tells only its author of a spark, and only once"({ campOf }) {
    const {
      id,
      owner,
      author,
      others: [sender],
      log,
    } = await campWithLog(campOf, 3);
    const [heard, third] = [await listening(author), await listening(owner)];
    await Promise.all([sender.ask(SEND, log), sender.ask(SEND, log)]);
    const { spark } = await heard.hears(({ event }) => event === "spark:new");
    const { displayName, animal, scarf } = sender.profile;
    assert.deepEqual(await untold(author), [spark]);
    assert.deepEqual([spark.footprintId, spark.comment], [log.id, log.comment]);
    assert.deepEqual((await author.ask("GET /me/footprints")).footprints, [
      {
        ...log,
        campName: "Glen",
        sparks: [{ userId: sender.id, displayName, animal, scarf }],
      },
    ]);
    assert.deepEqual(await seenBy(sender, id), [{ ...log, isSparked: true }]);
    assert.deepEqual(await seenBy(owner, id), [log]);
    assert.deepEqual(await sendersKnownTo(owner), [[], []]);

    await sender.ask(TAKE_BACK, log);
    await heard.hears(({ event }) => event === "sparks:changed");
    assert.deepEqual(await sendersKnownTo(author), [[], []]);
    assert.deepEqual(await seenBy(sender, id), [log]);
    await sender.ask(SEND, log);
    await owner.ask("POST /me/sparks/told", { ids: [spark.id] });
    assert.deepEqual(await untold(author), [spark]);

    await author.ask("POST /me/sparks/told", { ids: [spark.id] });
    for (const route of [TAKE_BACK, TAKE_BACK, SEND])
      await sender.ask(route, log);
    assert.deepEqual(await sendersKnownTo(author), [[], [sender.id]]);
    await afterAllIsHeard([heard, third], sender);
    const counts = (listener) =>
      ["spark:new", "sparks:changed"].map((name) => listener.all(name).length);
    assert.deepEqual(
      [counts(heard), counts(third)],
      [
        [1, 3],
        [0, 0],
      ],
    );
  },

  async "tells a sender's devices of each tap, and nobody else's"({ campOf }) {
    const { owner, author, log } = await campWithLog(campOf, 2);
    const listeners = [await listening(owner), await listening(author)];
    for (const route of [SEND, TAKE_BACK]) await owner.ask(route, log);
    await listeners[0].hears(({ event }) => event === "spark:own");
    await afterAllIsHeard(listeners, owner);
    const tapsHeardBy = (listener) =>
      listener.all("spark:own").map((tap) => [tap.footprintId, tap.isSparked]);
    assert.deepEqual(listeners.map(tapsHeardBy), [
      [true, false].map((isSparked) => [log.id, isSparked]),
      [],
    ]);
  },

  async "takes sparks from campmates only"({ campOf, register }) {
    const {
      id,
      owner,
      author,
      others: [banned],
      log,
    } = await campWithLog(campOf, 3);
    await owner.ask("POST /camps/:id/ban", { id, userId: banned.id });
    const outsider = await register();
    for (const route of [SEND, TAKE_BACK]) {
      await author.isRefused("yourself", route, log);
      await outsider.isRefused("not_member", route, log);
      await banned.isRefused("banned", route, log);
      await owner.isRefused("footprint_not_found", route, { id: "gone" });
    }
    assert.deepEqual(await sendersKnownTo(author), [[], []]);
  },

  async "keeps sparks from crossing a block, and doesn't tell the blocked"({
    campOf,
  }) {
    const {
      id,
      owner,
      author,
      others: [blocked, blocker, earlier],
      log,
    } = await campWithLog(campOf, 5);
    await earlier.ask(SEND, log);
    await author.ask("POST /blocks", { userId: earlier.id });
    await author.ask("POST /blocks", { userId: blocked.id });
    await blocker.ask("POST /blocks", { userId: author.id });
    const heard = await listening(author);
    for (const route of [SEND, TAKE_BACK, SEND])
      for (const member of [blocked, blocker, earlier])
        await member.ask(route, log);
    assert.deepEqual(await seenBy(blocked, id), [{ ...log, isSparked: true }]);
    assert.deepEqual(await sendersKnownTo(author), [[], []]);
    await afterAllIsHeard([heard], owner);
    assert.deepEqual(
      [...heard.all("spark:new"), ...heard.all("sparks:changed")],
      [],
    );
    await author.ask("DELETE /blocks/:userId", { userId: blocked.id });
    assert.deepEqual(await untold(author), []);
  },

  async "takes sparks away with a ban or a deletion, but not with leaving"({
    campOf,
    clock,
  }) {
    const { id, owner, author, others, log } = await campWithLog(campOf, 5);
    const [banned, deleted, leaver] = others;
    for (const member of others) {
      await member.ask(SEND, log);
      clock.advance(1);
    }
    assert.deepEqual(
      pluck(await untold(author), "userId"),
      pluck(others, "id"),
    );
    await owner.ask("POST /camps/:id/ban", { id, userId: banned.id });
    await deleted.ask("DELETE /me");
    await leaver.ask("POST /camps/:id/leave", { id });
    assert.deepEqual(await sendersKnownTo(author), [[leaver.id], [leaver.id]]);
    await owner.ask("POST /camps/:id/ban", { id, userId: author.id });
    assert.deepEqual(await sendersKnownTo(author), [[], []]);
    await owner.isRefused("footprint_not_found", SEND, log);
  },
};
