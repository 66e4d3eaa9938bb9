import fc from "fast-check";

import { anyInstant, holds } from "../../test/support/properties";
import { sessionOf } from "../../test/support/sessions";
import { hasRunOut, withAddedMinutes } from "../sessions/addedMinutes";
import {
  focusTime,
  isFinished,
  settledAtZero,
  withEvent,
} from "../sessions/session";
import { mergeVersions } from "../sessions/sessionMerge";
import { DAY, MINUTE } from "../time/units";
import { turnsAhead } from "./turns";

const upTo = (min, max) => fc.integer({ min, max });
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

const anyFirst = fc
  .record({
    start: anyInstant,
    plannedMinutes: upTo(1, 180),
    breakMinutes: upTo(1, 60),
    set: upTo(2, 8).chain((size) =>
      fc.record({
        place: upTo(1, size),
        size: fc.constant(size),
        longRestMinutes: upTo(1, 60),
        startsRests: fc.constant(true),
        startsSessions: fc.constant(true),
      }),
    ),
  })
  .map(sessionOf);

function withAdds(session, count) {
  return count ? withAdds(withAddedMinutes(session), count - 1) : session;
}

test("a run's turns meet end to end, add up, and stop with the set", () => {
  holds(
    fc.property(anyFirst, upTo(0, 40), (first, adds) => {
      const session = withAdds(first, adds);
      const turns = turnsAhead({ session });
      const minutesIn = (state) =>
        turns
          .filter((turn) => turn.state === state)
          .map(({ from, until }) => (until - from) / MINUTE);
      const later = first.set.size - first.set.place;
      expect(session.plannedMinutes).toBeLessThanOrEqual(180);
      expect(minutesIn("focus")).toEqual([
        first.plannedMinutes + (session.addedMinutes ?? 0),
        ...Array(later).fill(first.plannedMinutes),
      ]);
      expect(minutesIn("break")).toEqual([
        ...Array(later).fill(first.breakMinutes),
        first.set.longRestMinutes,
      ]);
      expect(turns.slice(1).map(({ from }) => from)).toEqual(
        turns.slice(0, -1).map(({ until }) => until),
      );
    }),
  );
});

test("two devices that both run a set count each session once", () => {
  holds(
    fc.property(anyFirst, (first) => {
      const now = first.updatedAt + 3 * DAY;
      const byId = new Map();
      for (const device of ["phone", "tablet"]) {
        for (const { session } of turnsAhead({ session: first })) {
          if (!session) continue;
          const ended = settledAtZero(session, { now, newId: () => device });
          byId.set(ended.id, mergeVersions(byId.get(ended.id), ended));
        }
      }
      const count = first.set.size - first.set.place + 1;
      expect(byId.size).toBe(count);
      expect(sum([...byId.values()].map((each) => focusTime(each, now)))).toBe(
        count * first.plannedMinutes * MINUTE,
      );
    }),
  );
});

const anySteps = fc.array(
  fc.tuple(
    fc.constantFrom("add", "add", "breakStart", "breakEnd", "finish", "look"),
    upTo(1, 60 * MINUTE),
  ),
  { maxLength: 5 },
);

// Every version that one device makes of a session, hearing from no other.
function versionsOn(device, first, steps) {
  const versions = [first];
  let now = first.updatedAt;
  for (const [index, [step, wait]] of steps.entries()) {
    now += wait;
    const moment = { now, newId: () => `${device}-${index}` };
    const session = settledAtZero(versions.at(-1), moment);
    versions.push(
      step === "add"
        ? withAddedMinutes(session)
        : withEvent(session, step, moment),
    );
  }
  return versions;
}

test("three devices' versions merge alike in any order, and keep the added minutes", () => {
  const anyVersions = fc
    .tuple(anyFirst, anySteps, anySteps, anySteps)
    .map(([first, one, other, third]) => [
      ...versionsOn("phone", first, one),
      ...versionsOn("tablet", first, other),
      ...versionsOn("laptop", first, third),
    ]);
  const withShuffle = anyVersions.chain((versions) =>
    fc.tuple(
      fc.constant(versions),
      fc.shuffledSubarray(versions, { minLength: versions.length }),
    ),
  );
  holds(
    fc.property(withShuffle, ([versions, shuffled]) => {
      const mergeAll = (list) => list.reduce((a, b) => mergeVersions(a, b));
      const merged = mergeAll(versions);
      expect(mergeAll(shuffled)).toEqual(merged);
      expect(merged.plannedMinutes).toBe(
        Math.max(...versions.map(({ plannedMinutes }) => plannedMinutes)),
      );
    }),
    3000,
  );
});

test("a zero reached without hearing of added minutes doesn't end the session, and a tap on Finish does", () => {
  const start = Date.parse("2027-01-12");
  const first = sessionOf({ start, plannedMinutes: 25 });
  const after = (minutes) => ({
    now: start + minutes * MINUTE,
    newId: () => "id",
  });
  const longer = withAddedMinutes(first);
  const ranOut = settledAtZero(first, after(26));
  expect(hasRunOut(ranOut)).toBe(true);
  expect(mergeVersions(ranOut, longer)).toEqual(longer);
  const finished = withEvent(first, "finish", after(10));
  expect(isFinished(mergeVersions(longer, finished))).toBe(true);
  const onBreak = withEvent(first, "breakStart", after(10));
  expect(mergeVersions(longer, onBreak)).toMatchObject({
    plannedMinutes: 30,
    events: onBreak.events,
  });
});
