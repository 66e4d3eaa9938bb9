// Runs the statements of docs/moderating.md, as written there, beside a live server.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";

import { animalName } from "../../rules/account/profile.js";
import { assertRefused } from "./support/api.js";
import { runCommand } from "./support/serverProcess.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer({ reviewEvery: 100 });
const manual = readFileSync(
  new URL("../../docs/moderating.md", import.meta.url),
  "utf8",
);
const statements = new Map(
  [...manual.matchAll(/^### (.*)\n[^#]*?```sql\n([^`]*)```/gm)].map(
    ([, title, sql]) => [title, sql],
  ),
);
const untried = new Set(statements.keys());
after(() => assert.deepEqual([...untried], []));

function moderate(title, value, { isUndo = false } = {}) {
  untried.delete(title);
  const sql = statements.get(title).replace(/\w+_ID|EMAIL/, value);
  return server.sql(isUndo ? sql.replace("= 1", "= 0") : sql);
}

async function campWithOffender(fields) {
  const {
    camp,
    owner,
    members: [offender],
  } = await server.api.campOf(2, fields);
  await offender.ask("PATCH /me", { displayName: "Rude", bio: "Ruder" });
  const { footprint } = await offender.addLog();
  const [watcher, socket] = [await owner.connect(), await offender.connect()];
  await socket.checkIn("focus");
  await watcher.sees(offender);
  const footprints = async () =>
    (await owner.ask(`GET /camps/${camp.id}/footprints`)).footprints;
  return { camp, owner, offender, footprint, watcher, socket, footprints };
}

test("a report is open until it is closed", async () => {
  const { owner, offender } = await campWithOffender();
  await owner.ask("POST /reports", {
    targetType: "profile",
    targetUserId: offender.id,
    reason: "abuse",
  });
  const [report] = await moderate("Read the open reports");
  assert.equal(
    report.target_user_id,
    (await moderate("Find an account", offender.email))[0].id,
  );
  await moderate("Close a report", report.id);
  assert.deepEqual(await moderate("Read the open reports"), []);
});

test("a hidden comment leaves the list and the fire, and can come back", async () => {
  const { footprint, watcher, footprints } = await campWithOffender();
  await moderate("Hide a comment", footprint.id);
  await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === 0);
  await watcher.hears("fire:level", ({ isListStale }) => isListStale);
  assert.deepEqual(await footprints(), []);
  await moderate("Hide a comment", footprint.id, { isUndo: true });
  await waitUntil(() => watcher.all("fire:level").at(-1).fireLevel === 3);
});

test("hiding a comment lowers the fire in search while nobody is online", async () => {
  const { owner } = await server.api.campOf(1, { name: "Deserted" });
  await moderate("Hide a comment", (await owner.addLog()).footprint.id);
  await waitUntil(
    async () =>
      (await owner.ask("GET /camps?q=deserted")).camps[0].fireLevel === 0,
  );
});

test("a hidden bio and name change in open scenes and on footprints", async () => {
  const { offender, watcher, footprints } = await campWithOffender();
  const plainName = animalName(offender.profile.animal);
  await moderate("Hide a bio", offender.id);
  await moderate("Hide a name", offender.id);
  await watcher.sees(
    offender,
    ({ bio, displayName }) => bio === "" && displayName === plainName,
  );
  assert.equal((await footprints())[0].displayName, plainName);
});

test("a hidden camp can't be found or joined, and loses its text", async () => {
  const { camp, owner, offender, socket } = await campWithOffender({
    name: "Unsavoury",
  });
  await moderate("Hide a camp", camp.id);
  await socket.hearsReason("camp_edited");
  assert.equal((await offender.ask("GET /me")).camp.name, "Hidden camp");
  assert.deepEqual((await owner.ask("GET /camps?q=unsavoury")).camps, []);
  const stranger = await server.api.register();
  await assertRefused(
    stranger.send("POST /camps/join", { inviteCode: camp.inviteCode }),
    404,
    "camp_not_found",
  );
});

test("a suspended account loses its socket, animal and footprints", async () => {
  const { offender, watcher, socket, footprints } = await campWithOffender();
  await moderate("Suspend an account", offender.id);
  await socket.hearsReason("suspended");
  await waitUntil(() => socket.socket.disconnected);
  await watcher.losesSightOf(offender);
  await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === 0);
  assert.deepEqual(await footprints(), []);
  await assert.rejects(
    offender.connect(),
    ({ data }) => data.error === "suspended",
  );
  await moderate("Suspend an account", offender.id, { isUndo: true });
  await offender.connect();
});

test("a granted right works until it is refunded", async () => {
  const member = await server.api.register();
  const socket = await member.connect();
  await moderate("Grant an owner right", member.id);
  await socket.hearsReason("owner_right_changed");
  const camp = await member.createCamp();
  await moderate("Refund an owner right", member.id);
  assert.equal((await member.ask("GET /me")).ownerRight.status, "refunded");
  await assertRefused(
    member.send(`PATCH /camps/${camp.id}`, { name: "Mine" }),
    403,
    "owner_right_needed",
  );
  await moderate("Grant an owner right", member.id);
  await member.ask(`PATCH /camps/${camp.id}`, { name: "Mine" });
});

test("the operator's commands reset a password and grant a right", async () => {
  server.clock.set(Date.now());
  const member = await server.api.register();
  const socket = await member.connect();
  const { output } = await runCommand(
    ["reset-password", member.email.toUpperCase()],
    server.storage.env,
  );
  await socket.hearsReason("signed_out");
  const again = await server.api.logIn({
    ...member,
    password: output.match(/password is (\w+)/)[1],
  });
  await runCommand(
    ["grant-right", member.email, "owner_1m"],
    server.storage.env,
  );
  await again.createCamp();
  assert.deepEqual(
    await runCommand(["reset-password", "no@example.com"], server.storage.env),
    {
      code: 1,
      output: "focus-camp: No account has the email no@example.com\n",
    },
  );
});

test("hiding and suspension take sparks with them, until they are undone", async () => {
  const { owner, offender, footprint } = await campWithOffender();
  const { footprint: ownersLog } = await owner.addLog();
  await offender.ask(`PUT /firewood/${ownersLog.id}/spark`);
  await owner.ask(`PUT /firewood/${footprint.id}/spark`);
  async function namesKnownTo(author) {
    const { footprints } = await author.ask("GET /me/footprints");
    const { sparks } = await author.ask("GET /me/sparks");
    return [...footprints[0].sparks, ...sparks].map(
      (spark) => spark.displayName,
    );
  }

  await moderate("Hide a comment", footprint.id);
  assert.deepEqual(await namesKnownTo(offender), []);
  await assertRefused(
    owner.send(`PUT /firewood/${footprint.id}/spark`),
    404,
    "footprint_not_found",
  );
  await moderate("Suspend an account", offender.id);
  assert.deepEqual(await namesKnownTo(owner), []);
  await moderate("Suspend an account", offender.id, { isUndo: true });
  assert.deepEqual(await namesKnownTo(owner), ["Rude", "Rude"]);
  await moderate("Hide a name", offender.id);
  const hidden = animalName(offender.profile.animal);
  assert.deepEqual(await namesKnownTo(owner), [hidden, hidden]);
});
