// What the stand-in lacks: limits, a moderator and a log. contract/invitations.js has the rest.
import assert from "node:assert/strict";
import { test } from "node:test";

import { RATE_LIMITS } from "../../rules/api/limits.js";
import { assertRefused } from "./support/api.js";
import { sharedServer } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";

const server = sharedServer({ env: { TRUST_PROXY: "true" } });
const PER_ADDRESS = RATE_LIMITS.wrongCodesPerAddress.count;
const PER_ACCOUNT = RATE_LIMITS.wrongCodesPerAccount.count;

const times = (length, task) =>
  Promise.all(Array.from({ length }, (_, index) => task(index)));
const countOf = (replies, wanted) =>
  replies.filter(({ status }) => status === wanted).length;
const from = (address) => ({ "X-Forwarded-For": address });
const look = (code, address) =>
  server.api.send(`GET /invites/${code}`, undefined, from(address));
const privateCamp = async () =>
  (await server.api.campOf(1, { isPublic: false })).camp;

test("guesses at a link, even at once, lock their address out of right codes too", async () => {
  const { inviteCode } = await privateCamp();
  const replies = await times(PER_ADDRESS + 5, (index) =>
    look(`WRONG${index}`, "192.0.2.1"),
  );
  assert.deepEqual(
    [countOf(replies, 404), countOf(replies, 429)],
    [PER_ADDRESS, 5],
  );
  const locked = await look(inviteCode, "192.0.2.1");
  await assertRefused(locked, 429, "too_many_codes");
  assert.ok(Number(locked.headers.get("retry-after")) > 800);
  const newcomer = await server.api.register();
  await assertRefused(
    newcomer.send("POST /camps/join", { inviteCode }, from("192.0.2.1")),
    429,
    "too_many_codes",
  );
  assert.equal((await look(inviteCode, "192.0.2.2")).status, 200);
});

for (const name of ["POST /camps/join", "POST /camps/:id/join"]) {
  test(`${name} limits an account's guesses from any address, and leaves it public camps`, async () => {
    const camp = await privateCamp();
    const guesser = await server.api.register();
    const guess = (inviteCode, index) =>
      guesser.send(
        name.replace(":id", camp.id),
        { inviteCode },
        from(`198.51.100.${index}`),
      );
    const replies = await times(PER_ACCOUNT + 5, (index) =>
      guess(`WRONG${index}`, index),
    );
    assert.equal(countOf(replies, 429), 5);
    await assertRefused(guess(camp.inviteCode, 200), 429, "too_many_codes");
    await guesser.join((await server.api.campOf(1)).camp);
  });
}

test("fifteen friends on one Wi-Fi get in after a dead link, slips and one who keeps guessing", async () => {
  const { inviteCode } = await privateCamp();
  const wifi = "192.0.2.15";
  const [guesser, ...friends] = await times(16, () => server.api.register());
  const join = (member, code) =>
    member.send("POST /camps/join", { inviteCode: code }, from(wifi));
  await times(2 * PER_ADDRESS, (index) => join(guesser, `WRONG${index}`));
  await times(2 * PER_ADDRESS, () => look("2222233333", wifi));
  await times(45, (index) => join(friends[index % 15], `SLIP${index}`));
  assert.equal(
    countOf(await times(200, () => look(inviteCode, wifi)), 200),
    200,
  );
  assert.equal(
    countOf(await times(15, (index) => join(friends[index], inviteCode)), 200),
    15,
  );
});

test("a camp that a moderator has hidden is neither shown nor shared", async () => {
  const { camp, owner, members } = await server.api.campOf(2);
  await server.sql(`update camps set is_hidden = 1 where id = '${camp.id}'`);
  await assertRefused(
    look(camp.inviteCode, "192.0.2.3"),
    404,
    "unknown_invite_code",
  );
  for (const member of [owner, ...members])
    await assertRefused(
      member.send(`GET /camps/${camp.id}/invite-code`),
      403,
      "camp_hidden",
    );
});

test("a failure is logged without the code", async (t) => {
  const broken = await startTestServer({ reviewEvery: 3600000 });
  t.after(broken.close);
  const { camp } = await broken.api.campOf(1);
  const { mock } = t.mock.method(console, "error", () => {});
  await broken.sql("alter table camps rename column invite_code to lost");
  const { status } = await broken.api.send(`GET /invites/${camp.inviteCode}`);
  assert.equal(status, 500);
  const log = mock.calls.flatMap((call) => call.arguments).join("\n");
  assert.match(log, /In GET \/invites\/:code/);
  assert.ok(!log.includes(camp.inviteCode));
});
