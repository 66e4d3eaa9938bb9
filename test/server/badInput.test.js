import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import {
  MOST_BODY_BYTES,
  MOST_SOCKET_MESSAGE_BYTES,
} from "../../rules/api/limits.js";
import { ROUTES } from "../../rules/api/routes.js";
import { describeIssues } from "../../rules/input/fields.js";
import { assertRefused } from "./support/api.js";
import { sampleRequest } from "./support/sampleRequests.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer();
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);
const AWKWARD = [
  ...[
    null,
    "",
    " ",
    "a\0b",
    "\ud800",
    "__proto__",
    "constructor",
    "%",
    "a@b\0.c",
    "x".repeat(5000),
    `e${"\u0301".repeat(900)}`,
  ],
  ...[
    -1,
    0.5,
    1e308,
    true,
    [],
    {},
    { toString: 1 },
    { constructor: null },
    JSON.parse(nested(300)),
  ],
  ...[
    "2027-02-30T00:00:00Z",
    "9999-12-31T23:59:59Z",
    "2027-01-12T25:61:00+99:99",
    "Mars/Base",
  ],
];
const oddValues = (seed) => [
  ...AWKWARD,
  ...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed, numRuns: 6 }),
];

/** Copies of a body, in each of which one part, at any depth, is `value`. */
function spoil(body, value) {
  if (typeof body !== "object" || body === null) return [value];
  const copyWith = (key, part) =>
    Object.assign(structuredClone(body), { [key]: part });
  return [
    value,
    ...Object.keys(body).flatMap((key) =>
      spoil(body[key], value).map((part) => copyWith(key, part)),
    ),
  ];
}

/** A refusal, and each rejected session of a sync, says its cause in our words and not the validator's. */
function assertOwnWords(reply) {
  for (const { message = "" } of [reply, ...(reply.rejected ?? [])])
    assert.doesNotMatch(message, /Invalid |Expected |[Rr]eceived /);
}

function assertHandled({ status, body }, sent) {
  assertOwnWords(body);
  const isClear =
    status === 200 || (status < 500 && body.error && body.message.length < 300);
  assert.ok(
    isClear && body.error !== "too_many_requests",
    `${status} for ${JSON.stringify(sent).slice(0, 300)}`,
  );
}

for (const [
  seed,
  [name, { body: bodySchema, query, mostBytes }],
] of Object.entries(ROUTES).entries()) {
  test(`${name} survives bad input`, async () => {
    const {
      camp,
      owner,
      members: [target],
    } = await server.api.campOf(2);
    const [route, body] = sampleRequest(name, {
      caller: owner,
      camp,
      target,
      now: server.clock.now(),
    });
    if (!name.startsWith("GET")) {
      for (const text of [
        "{",
        '{"a":',
        "\0",
        '{"__proto__":{"a":1}}',
        "[".repeat(15000),
      ]) {
        await assertRefused(owner.send(route, text), 400, "invalid");
      }
      await assertRefused(
        owner.send(route, "a=1", { "Content-Type": "text/plain" }),
        415,
        "not_json",
      );
      // The server may hang up on an oversized upload before its refusal can be read.
      const oversized = owner.send(
        route,
        " ".repeat((mostBytes ?? MOST_BODY_BYTES) + 1),
      );
      await oversized.then(
        (reply) => assertRefused(reply, 413, "too_large"),
        ({ cause }) =>
          assert.match(cause.code, /EPIPE|ECONNRESET|UND_ERR_SOCKET/),
      );
    }
    if (bodySchema) {
      await assertRefused(owner.send(route, nested(15000)), 400, "invalid");
      const key = Object.keys(body)[0];
      assertHandled(
        await owner.send(route, `{"${key}":${nested(15000)}}`),
        key,
      );
      const spoilt = oddValues(seed).flatMap((value) => spoil(body, value));
      for (const sent of spoilt)
        assertHandled(await owner.send(route, JSON.stringify(sent)), sent);
    }
    const texts = [
      "%",
      "%00",
      "%ff%fe",
      "..%2f..",
      "x".repeat(3000),
      "1&q=2&date=3&cursor=4",
      "9".repeat(15),
      "2027-02-30",
    ];
    for (const text of texts) {
      const paths = query
        ? Object.keys(query.entries).map((key) => `${route}?${key}=${text}`)
        : [];
      if (name.includes(":")) paths.push(name.replace(/:\w+/g, text));
      for (const path of paths)
        assertHandled(await owner.send(path, body), path);
    }
  });
}

test("every field of every route refuses a wrong type in our own words", () => {
  const wrongTypes = [7, "x", true, {}, [7], [{}], [[]]];
  for (const { body, query } of Object.values(ROUTES)) {
    const schema = body ?? query;
    for (const [name, field] of Object.entries(schema?.entries ?? {})) {
      const causes = wrongTypes
        .flatMap((value) => v.safeParse(field, value).issues ?? [])
        .map((issue) => describeIssues([issue]));
      assert.notDeepEqual(causes, [], `${name} takes anything`);
      for (const message of causes) assertOwnWords({ message });
    }
  }
});

test("a socket's bad messages get a clear refusal, and it stays usable", async () => {
  const member = await server.api.register();
  const spoilt = oddValues(1)
    .flatMap((value) =>
      spoil({ state: "focus", todayMinutes: 1, until: null }, value),
    )
    .filter((message) => JSON.stringify(message).length < 1000);
  while (spoilt.length > 0) {
    const { socket, checkIn } = await member.connect();
    for (const message of spoilt.splice(0, 25)) {
      const reply = await socket.emitWithAck("presence:update", message);
      assert.ok(
        reply.error === "invalid" || message.state === "focus",
        JSON.stringify(message),
      );
      assert.notEqual(reply.error, "server_error");
      assertOwnWords(reply);
    }
    assert.deepEqual(await checkIn("idle"), {});
    socket.close();
  }
});

test("unknown events and missing callbacks are refused too", async () => {
  const client = await (await server.api.register()).connect();
  for (const parts of [
    ["error", "boom"],
    [7],
    ["presence:update"],
    ["presence:update", Buffer.of(1), 2],
    ["change", {}],
  ]) {
    client.socket.emit(...parts);
  }
  await waitUntil(
    () =>
      client.all("refusal").filter(({ error }) => error === "invalid")
        .length === 5,
  );
});

test("a broken or oversized frame closes only its own socket", async () => {
  const member = await server.api.register();
  const bystander = await member.connect();
  const frames = [
    "2{",
    "9",
    '2["disconnect"]',
    "2[{}]",
    "5999999999-[]",
    `2["a","${"x".repeat(MOST_SOCKET_MESSAGE_BYTES)}"]`,
  ];
  for (const frame of frames) {
    const { socket } = await member.connect();
    socket.io.engine.write(frame);
    await waitUntil(() => socket.disconnected);
  }
  bystander.socket.io.engine.write(`2["presence:update",${nested(2000)}]`);
  await bystander.hears("refusal");
  assert.deepEqual(await bystander.checkIn("idle"), {});
});

test("a socket with anything but a token is refused", async () => {
  for (const token of [
    undefined,
    null,
    "",
    7,
    {},
    ["a"],
    "\0",
    "x".repeat(1000),
  ]) {
    await assert.rejects(
      server.api.callerWith(token).connect(),
      ({ data }) => data.error === "signed_out",
    );
  }
});
