import assert from "node:assert/strict";
import { test } from "node:test";

import { finishedSession, sentSession } from "./support/sessions.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const SUBJECT = "Divorce papers";

test("a subject syncs as its cleaned name, and one that is too long is refused by name", async () => {
  const member = await server.api.register();
  const { sessions, rejected } = await member.ask("POST /sessions/sync", {
    sessions: [" Cafe\u0301 ", "x".repeat(61)].map((subject) =>
      finishedSession(server.clock.now(), 25, { subject }),
    ),
  });
  assert.deepEqual(
    sessions.map(({ subject }) => subject),
    ["Café"],
  );
  assert.equal(
    rejected[0].message,
    "subject: Subject can have at most 60 characters",
  );
});

test("nothing that a campmate asks or hears has a subject in it", async () => {
  const {
    camp,
    owner,
    members: [mate],
  } = await server.api.campOf(2);
  const listener = await owner.connect();
  const own = await mate.connect();
  const now = server.clock.now();
  await mate.ask("PATCH /me", {
    subjectList: JSON.stringify([{ name: SUBJECT }]),
  });
  await mate.sync([
    finishedSession(now, 70, { subject: SUBJECT }),
    sentSession([["start", now]], { subject: SUBJECT }),
  ]);
  await own.checkIn("focus", 70, { subject: SUBJECT });
  await listener.sees(mate, ({ state }) => state === "focus");
  const { footprint } = await mate.ask("POST /firewood", {
    comment: "Done",
    timeZone: "Asia/Tokyo",
  });
  await listener.hears("fire:level");
  const replies = await Promise.all(
    [
      "",
      "/members",
      `/members/${mate.id}`,
      `/footprints?date=${footprint.date}`,
    ].map((path) => owner.ask(`GET /camps/${camp.id}${path}`)),
  );
  const { heard: heardOnEntering } = await owner.connect();
  const seen = JSON.stringify([replies, listener.heard, heardOnEntering]);
  assert.ok(seen.includes(mate.id));
  assert.doesNotMatch(seen, /Divorce|subject/i);
});
