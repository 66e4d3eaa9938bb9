import assert from "node:assert/strict";
import { test } from "node:test";

import { grantOwnerRight } from "../../server/operatorCommands.js";
import { readSettings } from "../../server/settings.js";
import { assertRefused, PASSWORD } from "./support/api.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const spellings = (name) => [
  `${name}@xn--bcher-kva.example`,
  `${name}@bücher.example`,
];
const post = (path, email) =>
  server.api
    .callerWith()
    .send(`POST /auth/${path}`, { email, password: PASSWORD });
const idFrom = async (path, email) => (await post(path, email)).body.profile.id;

/** An account whose email is stored as it was typed, as earlier versions did. */
async function olderAccount(email) {
  const id = await idFrom("register", "older@example.com");
  await server.sql(`update users set email = '${email}' where id = '${id}'`);
  return id;
}

test("both spellings of a domain are one account, for the operator too", async () => {
  const [encoded, readable] = spellings("o'neil");
  const id = await idFrom("register", encoded);
  await assertRefused(post("register", readable), 409, "email_taken");
  for (const email of [readable, encoded]) {
    assert.equal(await idFrom("login", email), id);
    assert.match(
      await grantOwnerRight(
        readSettings(server.storage.env),
        email,
        "owner_1m",
      ),
      /can own camps/,
    );
  }
});

test("an older account signs in by either spelling, and two that differ only so stay two", async () => {
  const [encoded, readable] = spellings("fox");
  const first = await olderAccount(encoded);
  assert.equal(await idFrom("login", readable), first);
  await assertRefused(post("register", readable), 409, "email_taken");
  const second = await olderAccount(readable);
  assert.equal(await idFrom("login", encoded), first);
  assert.equal(await idFrom("login", readable), second);
});
