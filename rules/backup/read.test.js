import fc from "fast-check";

import { plainBackup } from "../../test/support/backups.js";
import { holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { BackupError } from "./format.js";
import { readBackup } from "./read.js";

// Its first break begins as it starts, and the next begins as that ends.
const session = sessionOf({
  start: tokyo("09:00"),
  breaks: [
    [tokyo("09:00"), tokyo("09:05")],
    [tokyo("09:05"), tokyo("09:30")],
  ],
  end: tokyo("09:30"),
  breakMinutes: null,
});
const FILE = plainBackup([session], { profile: { bio: 'A "}" \\' } });
const TEXT = JSON.stringify(FILE);

const read = (text) => readBackup(text, { timeZone: "Asia/Tokyo" });

function changed(change) {
  const file = JSON.parse(TEXT);
  change(file);
  return JSON.stringify(file);
}

function rewritten(rewrite) {
  return JSON.stringify(FILE, (_, value) =>
    value?.constructor === Object ? rewrite(value) : value,
  );
}

async function causeOf(text) {
  const error = await read(text).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BackupError);
  return error.message;
}

test("the required fields are enough, with events in any order", () =>
  holds(
    fc.asyncProperty(
      fc.shuffledSubarray(FILE.events, { minLength: 6 }),
      async (events) => {
        const backup = await read(JSON.stringify({ ...FILE, events }));
        expect(backup.sessions).toEqual([session]);
      },
    ),
  ));

test.each([
  ["a BOM", `\ufeff${TEXT}`],
  [
    "indents and CRLF",
    JSON.stringify(FILE, null, "\t").replaceAll("\n", "\r\n"),
  ],
  [
    "keys reordered",
    rewritten((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ["unknown keys", rewritten((object) => ({ ...object, note: [1] }))],
  [
    "times with offsets",
    TEXT.replace(/12T00:(\d\d):00.000Z/g, "11T19:$1:00-05:00"),
  ],
])("a file re-saved with %s reads the same", async (_, text) => {
  expect(text).not.toBe(TEXT);
  expect(await read(text)).toEqual(await read(TEXT));
});

test("a file cut anywhere is said to be cut short", async () => {
  for (let length = 1; length < TEXT.length; length++)
    expect(await causeOf(TEXT.slice(0, length))).toMatch("cut short");
});

test.each([
  ["is empty", " \n"],
  ["not JSON", "Date,Start,End"],
  ["not JSON", "{format: focus-camp}"],
  ["not a Focus Camp backup", "null"],
  ["not a Focus Camp backup", "[".repeat(1000) + "]".repeat(1000)],
  ["Save the file as UTF-8", TEXT.replace("Лиса", "Caf\ufffd")],
  ["newer version", changed((file) => (file.version = 999))],
  ["version: Must be", changed((file) => delete file.version)],
  ["presets: Is missing", changed((file) => delete file.presets)],
  [
    "events.5.at: Must be an ISO",
    changed((file) => (file.events[5].at = null)),
  ],
  [
    "events.2.kind: Must be one of",
    changed((file) => (file.events[2].kind = "nap")),
  ],
  [
    "events.6.sessionId: No session",
    changed(({ events }) => events.push({ sessionId: "lost" })),
  ],
  [
    "sessions.0: It has ended, but has no finish",
    changed((file) => file.events.pop()),
  ],
  [
    "sessions.0: The first event must be start",
    changed((file) => (file.events = [])),
  ],
  [
    "sessions.0: Events are out of order",
    changed((file) => file.events.splice(1, 1)),
  ],
  [
    "sessions.0: Must be a session",
    changed((file) => (file.sessions[0] = null)),
  ],
  ["sessions.0.id: Is missing", changed((file) => delete file.sessions[0].id)],
  [
    "sessions.0.startedAt: Must be",
    changed((file) => (file.sessions[0].startedAt = "soon")),
  ],
  [
    "sessions.1.id: An earlier session",
    changed(({ sessions }) => sessions.push(sessions[0])),
  ],
  [
    "profiles.0.goalMinutes",
    changed((file) => (file.profiles[0].goalMinutes = 5)),
  ],
])("a bad file is refused with its cause: %s", async (cause, text) => {
  expect(await causeOf(text)).toMatch(cause);
});

test("any value in any field is read or refused, and never crashes the reader", () => {
  const places = [
    [],
    ["profiles", 0],
    ["sessions", 0],
    ["events", 3],
    ["events"],
    ["sessions"],
  ];
  const names = fc.constantFrom(
    ...["settings", "pastGoals", "editedAt", "timeZone", "updatedAt"],
    ...[FILE, FILE.profiles[0], FILE.sessions[0], FILE.events[0], [0]].flatMap(
      Object.keys,
    ),
  );
  return holds(
    fc.asyncProperty(
      fc.constantFrom(...places),
      names,
      fc.jsonValue(),
      async (path, name, value) => {
        const text = changed(
          (file) =>
            (path.reduce((inner, key) => inner[key], file)[name] = value),
        );
        await read(text).catch((error) =>
          expect(error).toBeInstanceOf(BackupError),
        );
      },
    ),
    1000,
  );
});
