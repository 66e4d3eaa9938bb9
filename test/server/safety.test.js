import assert from "node:assert/strict";
import { test } from "node:test";

import { assertRefused } from "./support/api.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const reportOf = ({ id }) => ({
  targetType: "profile",
  targetUserId: id,
  targetId: id,
  reason: "spam",
});

test("a block hides a member from the blocker alone, at once and after a restart", async () => {
  const {
    camp,
    owner,
    members: [pest, bystander],
  } = await server.api.campOf(3);
  const [blocker, other] = [await owner.connect(), await bystander.connect()];
  const appear = (member, state) =>
    member.ask("PUT /presence", { state, todayMinutes: 1 });
  const footprintsFor = async (member) =>
    (await member.ask(`GET /camps/${camp.id}/footprints`)).footprints;
  await appear(pest, "focus");
  await blocker.sees(pest);

  await owner.ask("POST /blocks", { userId: pest.id });
  const { blocks } = await owner.ask("POST /blocks", { userId: pest.id });
  assert.deepEqual(
    blocks.map(({ userId, animal }) => [userId, animal]),
    [[pest.id, pest.profile.animal]],
  );
  await blocker.losesSightOf(pest);
  blocker.heard.length = 0;
  await Promise.all([
    appear(pest, "break"),
    appear(bystander, "focus"),
    pest.addLog(),
  ]);
  await Promise.all([
    other.sees(pest),
    other.hears("fire:level", ({ footprint }) => footprint),
    blocker.sees(bystander),
  ]);
  assert.equal((await blocker.hears("fire:level")).fireLevel, 2);
  assert.ok(!JSON.stringify(blocker.heard).includes(pest.id));
  await assertRefused(
    owner.send(`GET /camps/${camp.id}/members/${pest.id}`),
    404,
    "member_not_found",
  );

  await server.restart();
  await Promise.all([appear(pest, "focus"), appear(owner, "focus")]);
  const returned = await owner.connect();
  assert.deepEqual(
    [returned.members[pest.id], await footprintsFor(owner)],
    [undefined, []],
  );
  await (await pest.connect()).sees(owner);

  assert.deepEqual(await owner.ask(`DELETE /blocks/${pest.id}`), {
    blocks: [],
  });
  await returned.sees(pest);
  assert.equal((await footprintsFor(owner)).length, 1);
});

test("a report keeps a copy of the reported text", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2, { name: "Deals" });
  await owner.ask("PATCH /me", { displayName: "Seller", bio: "Buy now" });
  const { footprint } = await owner.addLog("Cheap logs");
  await member.ask("POST /reports", reportOf(owner));
  await member.ask("POST /reports", {
    targetType: "firewood",
    targetId: footprint.id,
    reason: "abuse",
  });
  await member.ask("POST /reports", {
    targetType: "camp",
    targetId: camp.id,
    reason: "other",
    note: "Adverts",
  });
  await owner.ask("PATCH /me", { bio: "" });
  const rows = await server.sql(
    `select reported_text from open_reports where target_user_id = '${owner.id}' order by target_type`,
  );
  assert.deepEqual(
    rows.map((row) => row.reported_text),
    ["Deals", "Cheap logs", "Seller\nBuy now"],
  );
});

test("twenty reports fit in a member's day, even when sent at once", async () => {
  const [member, target] = [
    await server.api.register(),
    await server.api.register(),
  ];
  const replies = await Promise.all(
    Array.from({ length: 25 }, () =>
      member.send("POST /reports", reportOf(target)),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(20).fill(200),
    ...Array(5).fill(429),
  ]);
  server.clock.set("2027-01-13T00:00+09:00");
  await member.ask("POST /reports", reportOf(target));
});

test("you can't block or report yourself, or no one", async () => {
  const member = await server.api.register();
  await assertRefused(
    member.send("POST /blocks", { userId: member.id }),
    400,
    "yourself",
  );
  await assertRefused(
    member.send("POST /reports", reportOf(member)),
    400,
    "yourself",
  );
  await assertRefused(
    member.send("POST /blocks", { userId: "nobody" }),
    404,
    "member_not_found",
  );
  await assertRefused(
    member.send("POST /reports", reportOf({ id: "nobody" })),
    404,
    "member_not_found",
  );
});

test("markup and SQL in every text field come back as text", async () => {
  for (const text of [
    "<img src=x onload=>",
    "'); drop table x;--",
    '"$1 ? \\ %_ ${a}',
  ]) {
    const {
      camp,
      owner,
      members: [member],
    } = await server.api.campOf(2, {
      name: text,
      purpose: text,
      description: text,
    });
    await owner.ask("PATCH /me", { displayName: text, bio: text });
    await owner.addLog(text);
    await member.ask("POST /reports", { ...reportOf(owner), note: text });
    const [found] = (
      await member.ask(`GET /camps?${new URLSearchParams({ q: text })}`)
    ).camps;
    const [footprint] = (await member.ask(`GET /camps/${camp.id}/footprints`))
      .footprints;
    const card = await member.send(`GET /camps/${camp.id}/members/${owner.id}`);
    const [{ note }] = await server.sql(
      `select note from reports where reporter_id = '${member.id}'`,
    );
    const { displayName, bio } = card.body.member;
    assert.deepEqual(
      [
        found.name,
        found.purpose,
        found.description,
        footprint.comment,
        displayName,
        bio,
        note,
      ],
      Array(7).fill(text),
    );
    assert.match(card.headers.get("content-type"), /^application\/json/);
  }
});

test("unblocking a member leaves others' blocks of them in place", async () => {
  const {
    owner,
    members: [member, blocked],
  } = await server.api.campOf(3);
  for (const each of [owner, member])
    await each.ask("POST /blocks", { userId: blocked.id });
  await owner.ask(`DELETE /blocks/${blocked.id}`);
  const { blocks } = await member.ask("GET /blocks");
  assert.deepEqual(
    blocks.map(({ userId }) => userId),
    [blocked.id],
  );
});

test("a suspended member's card can't be read", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const route = `GET /camps/${camp.id}/members/${member.id}`;
  await owner.ask(route);
  await server.sql(
    `update users set is_suspended = 1 where id = '${member.id}'`,
  );
  await assertRefused(owner.send(route), 404, "member_not_found");
});

test("a report outlives its reporter's account, and has the name on the footprints", async () => {
  const {
    owner: pest,
    members: [reporter],
  } = await server.api.campOf(2);
  await pest.ask("PATCH /me", { displayName: "Buy pills" });
  await pest.addLog();
  await pest.ask("PATCH /me", { displayName: "Fern", bio: "Hello" });
  await reporter.ask("POST /reports", reportOf(pest));
  await reporter.ask("DELETE /me");
  const reports = await server.sql(
    `select reporter_id, reported_text from open_reports where target_user_id = '${pest.id}'`,
  );
  assert.deepEqual(reports.map(Object.values), [
    [null, "Fern\nHello\nOn footprints: Buy pills"],
  ]);
});
