import assert from "node:assert/strict";

import { OWN_FOOTPRINTS_PER_PAGE } from "../../../rules/firewood/sparks.js";
import { DAY } from "../../../rules/time/units.js";
import { pluck } from "../support/contractClient.js";

const SEND = "PUT /firewood/:id/spark";
const TAKE_BACK = "DELETE /firewood/:id/spark";

async function addLog(member, comment = "Awful day but did it") {
  await member.focusFor(61);
  return (await member.ask("POST /firewood", { comment })).footprint;
}

async function campWithLog(campOf, size) {
  const { id, owner, members } = await campOf(size);
  const [author, ...others] = members;
  const log = await addLog(author);
  return { id, owner, author, others, log };
}

async function listening(member) {
  const listener = member.listen();
  await listener.hears(({ isFull }) => isFull);
  return listener;
}

const untold = async (author) => (await author.ask("GET /me/sparks")).sparks;

/** The senders that an author has yet to be told of, and those in their diary. */
async function sendersKnownTo(author) {
  const { footprints } = await author.ask("GET /me/footprints");
  const inDiary = footprints.flatMap(({ sparks }) => sparks);
  return [await untold(author), inDiary].map((list) => pluck(list, "userId"));
}

async function seenBy(member, id) {
  return (await member.ask("GET /camps/:id/footprints", { id })).footprints;
}

// Messages keep their order, so whatever was sent before this log has come.
async function afterAllIsHeard(listeners, member) {
  const { id } = await addLog(member);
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

  async "pages through a member's own footprints from every camp"({
    campOf,
    clock,
  }) {
    const { author, log } = await campWithLog(campOf, 2);
    await author.ask("POST /camps/:id/join", await campOf(1, { name: "Dell" }));
    const logs = [log];
    while (logs.length <= OWN_FOOTPRINTS_PER_PAGE) {
      clock.advance(DAY);
      logs.unshift(await addLog(author));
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
