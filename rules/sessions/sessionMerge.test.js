import fc from "fast-check";

import { holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MINUTE } from "../time/units.js";
import {
  asDeleted,
  asRestored,
  endOf,
  withEnd,
  withEvent,
  withFinish,
  withPresumedEnd,
} from "./session.js";
import { mergeVersions } from "./sessionMerge.js";

const running = sessionOf({ start: tokyo("09:00") });
const at = (time) => ({ now: tokyo(time), newId: () => `made-at-${time}` });
const hour = withEvent(running, "finish", at("10:00"));

function bothWays(first, second) {
  const merged = mergeVersions(first, second);
  expect(mergeVersions(second, first)).toEqual(merged);
  return merged;
}

test("the later of two edits wins, unless the other phone deleted it", () => {
  const earlier = withEnd(hour, tokyo("09:40"), at("12:00"));
  const later = withEnd(hour, tokyo("09:50"), at("12:05"));
  expect(endOf(bothWays(earlier, later))).toBe(tokyo("09:50"));
  expect(bothWays(asDeleted(hour, tokyo("12:00")), later).deletedAt).toBe(
    tokyo("12:00"),
  );
});

test("finished beats running, however late the running one changed", () => {
  expect(
    endOf(bothWays(hour, withEvent(running, "breakStart", at("11:00")))),
  ).toBe(tokyo("10:00"));
});

test("of two finishes the earlier stands, unless the later is an edit", () => {
  const short = withEvent(running, "finish", at("09:05"));
  expect(endOf(bothWays(short, hour))).toBe(tokyo("09:05"));
  for (const edited of [
    withEnd(short, tokyo("09:50"), at("10:30")),
    withEnd(running, tokyo("09:50"), at("09:50")),
  ])
    expect(endOf(bothWays(short, edited))).toBe(tokyo("09:50"));
});

test("a presumed end gives way to the real one, earlier or later", () => {
  for (const time of ["09:30", "11:00"]) {
    const presumed = withPresumedEnd(running, tokyo(time), () => "presumed");
    expect(endOf(bothWays(presumed, hour))).toBe(tokyo("10:00"));
    expect(endOf(bothWays(presumed, running))).toBe(tokyo(time));
  }
});

test("a zero or a guess gives way to a tap that it hadn't heard of, and a Finish doesn't", () => {
  const countdown = { ...running, mode: "remaining", plannedMinutes: 25 };
  const paused = withEvent(countdown, "breakStart", at("09:10"));
  const endWith = (end, time) =>
    endOf(
      bothWays(
        paused,
        end(countdown, tokyo(time), () => "end"),
      ),
    );
  expect(endWith(withFinish, "09:25")).toBeNull();
  expect(endWith(withPresumedEnd, "09:25")).toBeNull();
  expect(endWith(withFinish, "09:05")).toBe(tokyo("09:05"));
});

test("undo and deleting again each win, even on a clock that is behind", () => {
  const deleted = asDeleted(hour, tokyo("12:00"));
  const undone = asRestored(deleted, tokyo("11:00"));
  expect(bothWays(deleted, undone).deletedAt).toBeNull();
  expect(
    bothWays(undone, asDeleted(undone, tokyo("10:30"))).deletedAt,
  ).not.toBeNull();
});

test("a session counts as synced only while it is what the server holds", () => {
  const synced = { ...hour, syncedAt: tokyo("10:01") };
  expect(bothWays(hour, synced).syncedAt).toBe(tokyo("10:01"));
  expect(
    bothWays(synced, withEnd(hour, tokyo("09:30"), at("10:02"))).syncedAt,
  ).toBeNull();
  expect(bothWays(synced, asDeleted(hour, tokyo("10:02"))).syncedAt).toBeNull();
});

test.each([
  ["count-up", running],
  ["countdown", { ...running, mode: "remaining", plannedMinutes: 2 }],
])(
  "any versions of a %s merge to the same session in any order, and again to no effect",
  (_, first) => {
    const CHANGES = [
      (session, now) =>
        withEvent(session, "breakStart", { now, newId: () => `break-${now}` }),
      (session, now) =>
        withEnd(session, now, { now, newId: () => `end-${now}` }),
      (session, now) =>
        withEnd(session, now - MINUTE, { now, newId: () => `end-${now}` }),
      (session, now) =>
        withEvent(session, "finish", { now, newId: () => `end-${now}` }),
      (session, now) => withFinish(session, now - MINUTE, () => `end-${now}`),
      (session, now) => withPresumedEnd(session, now, () => `end-${now}`),
      (session, now) =>
        withEvent(session, "breakEnd", { now, newId: () => `resume-${now}` }),
      asDeleted,
      asRestored,
    ];
    const anyVersion = fc
      .array(
        fc.tuple(fc.constantFrom(...CHANGES), fc.integer({ min: 1, max: 6 })),
        { maxLength: 4 },
      )
      .map((steps) =>
        steps.reduce(
          (session, [change, minutes]) =>
            change(session, tokyo("09:00") + minutes * MINUTE),
          first,
        ),
      );
    holds(
      fc.property(anyVersion, anyVersion, anyVersion, (a, b, c) => {
        const merged = mergeVersions(bothWays(a, b), c);
        expect(mergeVersions(a, mergeVersions(c, b))).toEqual(merged);
        expect(mergeVersions(merged, b)).toEqual(merged);
      }),
      500,
    );
  },
);

test("a session keeps its account, whatever the other version says", () => {
  const owned = { ...hour, userId: "mine" };
  expect(bothWays(owned, hour).userId).toBe("mine");
  expect(mergeVersions(owned, { ...hour, userId: "other" }).userId).toBe(
    "mine",
  );
});
