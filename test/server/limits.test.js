import assert from "node:assert/strict";
import { test } from "node:test";

import {
  MOST_TOKENS_PER_ACCOUNT,
  RATE_LIMITS,
  SOCKET_RATE,
} from "../../rules/api/limits.js";
import { assertRefused, PASSWORD } from "./support/api.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { sharedServer } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer({ env: { TRUST_PROXY: "true" } });
const times = (length, task) =>
  Promise.all(Array.from({ length }, (_, index) => task(index)));
const countOf = (replies, wanted) =>
  replies.filter(({ status }) => status === wanted).length;

function logInFrom(address, email, password, { api } = server) {
  return api.send(
    "POST /auth/login",
    { email, password },
    { "X-Forwarded-For": address },
  );
}

test("ten guesses, even at once, lock an email for their address alone", async () => {
  const { email } = await server.api.register();
  assert.equal(
    countOf(await times(15, () => logInFrom("192.0.2.1", email, "wrong")), 401),
    10,
  );
  const locked = await logInFrom("192.0.2.1", email, PASSWORD);
  await assertRefused(locked, 429, "too_many_guesses");
  assert.ok(Number(locked.headers.get("retry-after")) > 800);
  assert.equal((await logInFrom("192.0.2.2", email, PASSWORD)).status, 200);
  await server.api.logIn(await server.api.register());
});

test("guesses from many addresses are limited too", async () => {
  const { email } = await server.api.register();
  const replies = await times(105, (index) =>
    logInFrom(`198.51.100.${index}`, email, "wrong"),
  );
  assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [100, 5]);
});

test("a forwarded address is ignored unless the proxy is trusted", async (t) => {
  const direct = await startTestServer();
  t.after(direct.close);
  const replies = await times(12, (index) =>
    logInFrom(`192.0.2.${index}`, "a@example.com", "wrong", direct),
  );
  assert.equal(countOf(replies, 429), 2);
});

test("an account past its rate is refused, and its neighbour isn't", async () => {
  const [noisy, quiet] = await times(2, () => server.api.register());
  const replies = [];
  while (replies.length <= RATE_LIMITS.requestsPerAccount.count) {
    replies.push(...(await times(20, () => noisy.send("GET /owner-rights"))));
  }
  assert.equal(countOf(replies, 200), RATE_LIMITS.requestsPerAccount.count);
  await assertRefused(noisy.send("GET /me"), 429, "too_many_requests");
  await quiet.ask("GET /me");
});

test("other requests are answered while a flood of logins is being checked", async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const { api, kill } = await startServerProcess(storage.env);
  t.after(() => kill());
  const member = await api.register();
  let checked = 0;
  const flood = times(100, (index) =>
    logInFrom("", `${index}@example.com`, "wrong", { api }).then(
      () => checked++,
    ),
  );
  flood.catch(() => {});
  await waitUntil(() => checked > 0);
  await member.ask("PATCH /me", { bio: "Undisturbed" });
  assert.ok(checked < 50);
  await kill();
});

test("a classroom behind one address can all register and connect", async () => {
  const clients = await times(220, async () =>
    (await server.api.register()).connect(),
  );
  assert.equal(clients.filter(({ socket }) => socket.connected).length, 220);
  server.api.closeSockets();
});

test("a noisy socket is cut off, and others in its camp carry on", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const [noisy, quiet] = [await member.connect(), await owner.connect()];
  for (let sent = 0; sent < 2000; sent++)
    noisy.socket.emit("presence:update", {
      state: sent % 2 ? "focus" : "break",
      todayMinutes: 1,
    });
  await noisy.hears("refusal", ({ error }) => error === "too_many_requests");
  await waitUntil(() => noisy.socket.disconnected);
  await quiet.sees(member);
  assert.deepEqual(await quiet.checkIn("focus"), {});
  assert.ok(quiet.heard.length <= SOCKET_RATE.count);
});

test("one sign-in too many signs the oldest phone out", async () => {
  const phones = [await server.api.register()];
  const oldest = await phones[0].connect();
  while (phones.length <= MOST_TOKENS_PER_ACCOUNT) {
    server.clock.advance(1);
    phones.push(await server.api.logIn(phones[0]));
  }
  await assertRefused(phones[0].send("GET /me"), 401, "signed_out");
  await oldest.hearsReason("signed_out");
  await phones[1].ask("GET /me");
});
