import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "../../rules/time/units.js";
import { MOVED_TABLES } from "../../server/database/moveToPostgres.js";
import { assertRefused, PASSWORD } from "./support/api.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer({
  env: { OPERATOR_CONTACT: "keeper@example.com" },
});
const logIn = (email, password) =>
  server.api.send("POST /auth/login", { email, password });

async function dumpDatabase() {
  const tables = MOVED_TABLES.map((name) =>
    name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  );
  const dump = [];
  for (const table of tables)
    dump.push(await server.sql(`select * from ${table}`));
  return JSON.stringify(dump);
}

test("an email and a password alone make an account with a generated profile", async () => {
  const signedIn = await server.api.ask("POST /auth/register", {
    email: "new@example.com",
    password: PASSWORD,
  });
  const { id, displayName, animal, createdAt, ...defaults } = signedIn.profile;
  assert.ok(id && createdAt && displayName.toLowerCase().endsWith(animal));
  assert.deepEqual(defaults, {
    bio: "",
    goalMinutes: 60,
    appearMode: "always",
    dayEndHour: 0,
    subjectList: "[]",
    scarf: null,
  });
  assert.deepEqual(await server.api.asMember(signedIn).ask("GET /me"), {
    profile: signedIn.profile,
    pastGoals: [],
    editedAt: {},
    email: "new@example.com",
    timeZone: "UTC",
    camp: null,
    ownerRight: null,
    ownedCamps: [],
    lastLogDate: null,
    lastFootprint: null,
  });
});

test("email ignores case, width and stray spaces", async () => {
  const member = await server.api.register({ email: " Fox@Example.com " });
  assert.equal(
    (await logIn("\ufeffＦＯＸ@example.COM\n", PASSWORD)).body.profile.id,
    member.id,
  );
  await assertRefused(
    server.api.send("POST /auth/register", {
      email: "fox@example.com",
      password: PASSWORD,
    }),
    409,
    "email_taken",
  );
});

test("registrations racing for one email make one account", async () => {
  const body = { email: "race@example.com", password: PASSWORD };
  const replies = await Promise.all(
    Array.from({ length: 8 }, () =>
      server.api.send("POST /auth/register", body),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    200,
    ...Array(7).fill(409),
  ]);
});

test("a wrong password and an unknown email get the same refusal", async () => {
  const { email } = await server.api.register();
  assert.deepEqual(
    await assertRefused(logIn(email, "wrong"), 401, "wrong_credentials"),
    (await logIn("nobody@example.com", "wrong")).body,
  );
});

test("a password past 72 bytes is refused, not cut", async () => {
  const [email, longest] = ["long@example.com", "あ".repeat(24)];
  const refusal = await assertRefused(
    server.api.send("POST /auth/register", { email, password: `${longest}a` }),
    400,
    "invalid",
  );
  assert.equal(refusal.field, "password");
  await server.api.ask("POST /auth/register", { email, password: longest });
  await assertRefused(logIn(email, `${longest}a`), 400, "invalid");
});

test("neither a token nor a password is stored", async () => {
  const { token, id } = await server.api.register();
  const dump = await dumpDatabase();
  assert.ok(
    dump.includes(id) && !dump.includes(token) && !dump.includes(PASSWORD),
  );
});

test("signing out ends one phone's token and socket, and no other's", async () => {
  const phone = await server.api.register();
  const tablet = await server.api.logIn(phone);
  const [phoneSocket, tabletSocket] = [
    await phone.connect(),
    await tablet.connect(),
  ];
  await phone.ask("POST /auth/logout");
  await phoneSocket.hearsReason("signed_out");
  await waitUntil(() => phoneSocket.socket.disconnected);
  await assertRefused(phone.send("GET /me"), 401, "signed_out");
  await assert.rejects(
    phone.connect(),
    ({ data }) => data.error === "signed_out",
  );
  assert.deepEqual(await tabletSocket.checkIn("idle"), {});
});

test("changing the password needs the present one, and signs other phones out", async () => {
  const phone = await server.api.register();
  const tablet = await server.api.logIn(phone);
  const change = (currentPassword) =>
    phone.send("POST /me/password", {
      currentPassword,
      newPassword: "a louder meadow",
    });
  await assertRefused(change("wrong"), 403, "wrong_password");
  assert.equal((await change(PASSWORD)).status, 200);
  await phone.ask("GET /me");
  await assertRefused(tablet.send("GET /me"), 401, "signed_out");
  await assertRefused(logIn(phone.email, PASSWORD), 401, "wrong_credentials");
  assert.equal((await logIn(phone.email, "a louder meadow")).status, 200);
});

test("a profile change touches only the fields that are the member's to change", async () => {
  const member = await server.api.register({ bio: "Thesis" });
  const change = {
    displayName: " Лиса🦊勉強 ",
    timeZone: "Europe/Oslo",
    id: "x",
    email: "x@example.com",
    isSuspended: 1,
  };
  const { profile } = await member.ask("PATCH /me", change);
  assert.deepEqual(profile, { ...member.profile, displayName: "Лиса🦊勉強" });
  const me = await member.ask("GET /me");
  assert.deepEqual(
    [me.profile, me.email, me.timeZone],
    [profile, member.email, "Europe/Oslo"],
  );
  await assertRefused(
    member.send("PATCH /me", { goalMinutes: 9 }),
    400,
    "invalid",
  );
  await assertRefused(
    member.send("PATCH /me", { bio: "sh1t" }),
    400,
    "blocked_words",
  );
});

test("deleting an account leaves no trace of it, and its camp runs on until empty", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await owner.addLog();
  await owner.ask("POST /blocks", { userId: member.id });
  await member.ask("POST /reports", {
    targetType: "profile",
    targetUserId: owner.id,
    reason: "spam",
  });
  await owner.ask("PUT /presence", {
    state: "focus",
    todayMinutes: 1,
    until: new Date(server.clock.now() + DAY),
  });
  const watcher = await member.connect();
  await waitUntil(
    async () => (await server.sql("select * from held_check_ins")).length,
  );

  await owner.ask("DELETE /me");
  await watcher.losesSightOf(owner);
  await watcher.hears(
    "fire:level",
    (fire) => fire.fireLevel === 0 && fire.isListStale,
  );
  await waitUntil(async () => !(await dumpDatabase()).includes(owner.id));
  await assertRefused(owner.send("GET /me"), 401, "signed_out");
  const remaining = (await member.ask("GET /me")).camp;
  assert.deepEqual(
    [remaining.ownerId, remaining.memberCount, remaining.inviteCode],
    [null, 1, undefined],
  );

  await member.ask(`POST /camps/${camp.id}/leave`);
  await assertRefused(
    member.send(`GET /camps/${camp.id}`),
    404,
    "camp_not_found",
  );
});

test("an account can be deleted with its email and password alone", async () => {
  const { email, send } = await server.api.register();
  await assertRefused(
    server.api.send("POST /auth/delete-account", { email, password: "wrong" }),
    401,
    "wrong_credentials",
  );
  await server.api.ask("POST /auth/delete-account", {
    email,
    password: PASSWORD,
  });
  await assertRefused(send("GET /me"), 401, "signed_out");
});

test("the server tells anyone its contact and its command, and nothing else of its settings", async () => {
  assert.deepEqual(await server.api.ask("GET /server-info"), {
    acceptsLocalReceipts: true,
    operatorContact: "keeper@example.com",
    operatorCommand: "node server/cli.js",
  });
});
