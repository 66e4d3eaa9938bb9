import Papa from "papaparse";
import * as v from "valibot";

import { SAMPLE_SESSION_FIELDS } from "../../test/support/fieldSamples.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { newcomerProfile } from "../account/profile.js";
import { REPLIES } from "../api/replies.js";
import { readBackup } from "../backup/read.js";
import { backupPart, writeBackup } from "../backup/write.js";
import { PREFERENCES, PROFILE } from "../storage/storedData.js";
import { fromStoredRow, toStoredRow } from "../storage/storedSessions.js";
import { beginSession } from "./session.js";
import {
  ExchangedSessionSchema,
  toExchangedSession,
} from "./sessionExchange.js";
import { SESSION_FIELDS } from "./sessionFields.js";
import { isSameVersion, mergeVersions } from "./sessionMerge.js";
import { sessionsAsCsv } from "./sessionsCsv.js";
import { readUpload } from "./sessionSync.js";

const now = tokyo("12:00");
const FIELDS = Object.entries(SESSION_FIELDS);
const plain = sessionOf({ start: tokyo("09:00"), end: tokyo("09:45") });
const session = { ...plain, ...SAMPLE_SESSION_FIELDS };
const throughJson = (value) => JSON.parse(JSON.stringify(value));

test("every field has a sample, and a new session has only declared fields", () => {
  const declared = Object.keys(SESSION_FIELDS);
  expect(Object.keys(SAMPLE_SESSION_FIELDS).sort()).toEqual(declared.sort());
  const { events, ...begun } = beginSession({
    setup: PREFERENCES.defaults.setup,
    now,
    newId: () => "new",
  });
  expect(declared).toEqual(expect.arrayContaining(Object.keys(begun)));
});

test("every field survives storage", () => {
  expect(fromStoredRow(throughJson(toStoredRow(session)))).toEqual(session);
});

test("a row keeps a newer version's fields through an edit, beside its clock marks", () => {
  const open = sessionOf({ start: tokyo("09:00"), seenAt: now, clockSkew: 5 });
  const extras = { fromTheFuture: ["kept"] };
  const read = fromStoredRow([...toStoredRow(open), extras]);
  expect(toStoredRow({ ...read, breakMinutes: 9 }).slice(10)).toEqual([
    now,
    5,
    extras,
  ]);
});

test("every field survives an upload and the reply", () => {
  const { userId, syncedAt } = session;
  const sent = throughJson(toExchangedSession(session));
  const [held] = readUpload([sent], { userId, now }).accepted;
  const reply = v.parse(REPLIES.sync.entries.sessions, [
    toExchangedSession({ ...held, syncedAt }),
  ]);
  expect(v.parse(ExchangedSessionSchema, throughJson(reply)[0])).toEqual(
    session,
  );
});

test.each(FIELDS.filter(([, { isMark }]) => !isMark))(
  "versions that differ only in %s are told apart, and merge alike in any order",
  (name) => {
    const without = { ...session, [name]: null, syncedAt: null };
    expect(isSameVersion(session, without)).toBe(false);
    expect(mergeVersions(session, without)).toEqual(
      mergeVersions(without, session),
    );
    const later = { ...session, updatedAt: now };
    expect(mergeVersions(without, later)[name]).toEqual(session[name]);
  },
);

test("a copy that lacks the newest field loses a tie to the whole one", () => {
  const [newest] = FIELDS.findLast(([, { isMark }]) => !isMark);
  const { [newest]: value, ...stripped } = session;
  expect(mergeVersions(stripped, session)[newest]).toEqual(value);
});

test("every field survives a backup, which leaves out the deleted", async () => {
  const kept = { ...session, deletedAt: null };
  const text = writeBackup({
    profile: {
      ...PROFILE.defaults,
      ...newcomerProfile(() => 0),
      id: "p",
      createdAt: now,
    },
    preferences: PREFERENCES.defaults,
    parts: [backupPart([kept, { ...session, id: "deleted" }])],
    now,
  });
  expect((await readBackup(text, { timeZone: "UTC" })).sessions).toEqual([
    kept,
  ]);
});

test.each(FIELDS)(
  "%s is in the CSV, or declared to stay out",
  (name, { heading, isTime }) => {
    const [row] = Papa.parse(sessionsAsCsv([session], now), {
      header: true,
    }).data;
    if (heading === null) expect(Object.keys(row)).not.toContain("null");
    else
      expect(row[heading]).toEqual(
        isTime ? expect.stringMatching(/^2027-/) : String(session[name]),
      );
  },
);
