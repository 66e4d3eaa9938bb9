import assert from "node:assert/strict";
import { test } from "node:test";

import { cardOf, PROFILE_FIELD_NAMES } from "../../rules/account/profile.js";
import { SAMPLE_PROFILE } from "../support/fieldSamples.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();

const fieldsOf = (profile) =>
  Object.fromEntries(PROFILE_FIELD_NAMES.map((name) => [name, profile[name]]));

test("every profile field is kept by registering, and by a change", async () => {
  const registered = await server.api.register(SAMPLE_PROFILE);
  const changed = await server.api.register();
  await changed.ask("PATCH /me", SAMPLE_PROFILE);
  for (const member of [registered, changed]) {
    const { profile } = await server.api.logIn(member);
    assert.deepEqual(fieldsOf(profile), SAMPLE_PROFILE);
  }
});

test("a campmate gets the public fields, and no others", async () => {
  const {
    camp,
    owner,
    members: [mate],
  } = await server.api.campOf(2);
  await mate.ask("PATCH /me", SAMPLE_PROFILE);
  const { member } = await owner.ask(
    `GET /camps/${camp.id}/members/${mate.id}`,
  );
  const { userId, state, todayMinutes, ...card } = member;
  assert.deepEqual(card, cardOf(SAMPLE_PROFILE));
  assert.equal(card.appearMode, undefined);
});
