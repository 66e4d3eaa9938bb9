import fc from "fast-check";
import * as v from "valibot";

import { anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { focusByDate } from "../records/days.js";
import { endOf, originOfEnd, withEnd, withEvent } from "../sessions/session.js";
import { toExchangedSession } from "../sessions/sessionExchange.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { readUpload } from "../sessions/sessionSync.js";
import { mergeUpload } from "../sessions/syncAnswer.js";
import { MINUTE, toIsoTime, wholeMinutes } from "../time/units.js";
import { withRenamedSubject, withSubject } from "./subject.js";
import {
  knownSubjects,
  subjectFinder,
  SubjectListSchema,
  withSubjectAdded,
  withSubjectRenamed,
  writeSubjectList,
} from "./subjectList.js";
import { totalsBySubject } from "./subjectTotals.js";

const at = (now) => ({ now, newId: () => `made-at-${now}` });
const running = sessionOf({ start: tokyo("09:00") });
const finished = withEvent(running, "finish", at(tokyo("10:00")));
const namesOf = (entries) => entries.map(({ name }) => name);

test("spaces, case and decomposed accents make no new subject", () => {
  const typed = ["Maths", "maths ", "ＭＡＴＨＳ", "Café 1", "cafe\u0301  1"];
  const entries = typed.reduce(withSubjectAdded, []);
  const sessions = typed.map((subject) => ({ subject }));
  expect(namesOf(knownSubjects(entries, sessions))).toEqual([
    "Café 1",
    "Maths",
  ]);
  expect(namesOf(knownSubjects([], sessions))).toEqual(["Café 1", "Maths"]);
});

test("an old name leads to the new one, until it is used again", () => {
  const once = withSubjectRenamed([{ name: "Maths" }], "Maths", "Algebra");
  const twice = withSubjectRenamed(once, "Algebra", "Groups");
  expect(subjectFinder(twice)("maths").name).toBe("Groups");
  const find = subjectFinder(withSubjectAdded(twice, "Maths"));
  expect(namesOf(["Maths", "Algebra"].map(find))).toEqual(["Maths", "Groups"]);
});

test("a list of too many subjects stays valid, and keeps the newest", () => {
  const many = Array.from({ length: 900 }, (_, n) => ({ name: `Label ${n}` }));
  const text = v.parse(SubjectListSchema, writeSubjectList(many));
  expect(JSON.parse(text).at(-1)).toEqual({ name: "Label 899" });
  for (const bad of ["Maths", "{}", '[{"name":" "}]', ["Maths"]])
    expect(v.is(SubjectListSchema, bad)).toBe(false);
});

test("a subject leaves a finish a finish, and another device's trim in place", () => {
  const named = withSubject(finished, "Maths", tokyo("12:00"));
  expect(originOfEnd(named)).toBe("finish");
  const trimmed = withEnd(finished, tokyo("09:40"), at(tokyo("11:00")));
  const merged = mergeVersions(named, trimmed);
  expect([merged.subject, endOf(merged)]).toEqual(["Maths", tokyo("09:40")]);
});

test("choosing another subject outranks a renaming", () => {
  const named = withSubject(finished, "Maths", tokyo("09:00"));
  const moved = withSubject(named, "Art", tokyo("10:30"));
  const renamed = withRenamedSubject(named, "Statistics");
  expect(mergeVersions(renamed, moved).subject).toBe("Art");
  expect(mergeVersions(named, renamed).subject).toBe("Statistics");
});

test("subjects, breaks and ends merge alike in any order", () => {
  const CHANGES = [
    ...["Maths", "Art", null].map(
      (name) => (session, now) => withSubject(session, name, now),
    ),
    (session) => withRenamedSubject(session, "Algebra"),
    (session, now) => withEvent(session, "breakStart", at(now)),
    (session, now) => withEvent(session, "finish", at(now)),
    (session, now) => withEnd(session, now, at(now)),
  ];
  const anyVersion = fc
    .array(fc.tuple(fc.constantFrom(...CHANGES), fc.nat(3)), { maxLength: 4 })
    .map((steps) =>
      steps.reduce(
        (session, [change, minutes]) =>
          change(session, tokyo("09:01") + minutes * MINUTE),
        running,
      ),
    );
  holds(
    fc.property(anyVersion, anyVersion, anyVersion, (a, b, c) => {
      const merged = mergeVersions(mergeVersions(a, b), c);
      expect(mergeVersions(mergeVersions(c, b), a)).toEqual(merged);
      expect(mergeVersions(merged, b)).toEqual(merged);
    }),
    400,
  );
});

describe("another program's later edit", () => {
  const held = withSubject(finished, "Maths", tokyo("09:00"));
  const undated = { subjectEditedAt: undefined };

  test.each([
    ["changes the subject", { ...undated, subject: " Art " }, "Art"],
    ["changes it beside our edit time", { subject: "Art" }, "Art"],
    ["clears it", { ...undated, subject: "" }, null],
    [
      "keeps one that it never knew",
      { ...undated, subject: undefined },
      "Maths",
    ],
  ])("%s", (_, fields, subject) => {
    const now = tokyo("11:00");
    const sent = {
      ...toExchangedSession(held),
      updatedAt: toIsoTime(now),
      ...fields,
    };
    const { accepted } = readUpload([JSON.parse(JSON.stringify(sent))], {
      userId: "me",
      now,
    });
    const tally = { sessionCount: 1, sessionBytes: 500, sessionVersion: 1 };
    const { merged } = mergeUpload(accepted, { held: [held], tally, now });
    expect(merged[0].subject).toBe(subject);
  });
});

test("time in two subjects at once counts for the one that began first", () => {
  const sessions = [
    sessionOf({ start: tokyo("09:00"), end: tokyo("10:00"), subject: "Art" }),
    sessionOf({ start: tokyo("09:30"), end: tokyo("10:20"), subject: "Maths" }),
    sessionOf({ start: tokyo("11:00"), end: tokyo("11:05"), subject: "maths" }),
    sessionOf({ start: tokyo("12:00"), end: tokyo("14:00") }),
  ];
  const day = { firstDate: "2027-01-12", lastDate: "2027-01-12" };
  const shares = totalsBySubject(day, sessions, {
    find: subjectFinder([]),
    now: tokyo("15:00"),
  });
  expect(shares.map(({ name, minutes }) => [name, minutes])).toEqual([
    ["Art", 60],
    ["Maths", 25],
    [null, 120],
  ]);
});

test("the subjects' minutes add up to the period's", () => {
  const anyNamed = fc
    .tuple(
      anySession,
      fc.constantFrom("Maths", "maths", "Art", "Law", undefined),
    )
    .map(([session, subject]) => ({ ...session, subject }));
  const period = { firstDate: "2027-03-14", lastDate: "2027-04-03" };
  const now = Date.UTC(2028, 0);
  const sum = (numbers) => numbers.reduce((total, one) => total + one, 0);
  holds(
    fc.property(fc.array(anyNamed, { minLength: 8 }), (sessions) => {
      const times = [...focusByDate(sessions, now)]
        .filter(([date]) => date >= period.firstDate && date <= period.lastDate)
        .map(([, time]) => time);
      const shares = totalsBySubject(period, sessions, {
        find: subjectFinder([]),
        now,
      });
      expect(sum(shares.map(({ minutes }) => minutes))).toBe(
        wholeMinutes(sum(times)),
      );
      for (const { minutes, time } of shares)
        expect(Math.abs(minutes * MINUTE - time)).toBeLessThan(MINUTE);
    }),
    60,
  );
});
