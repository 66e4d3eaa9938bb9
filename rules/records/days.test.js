import fc from "fast-check";

import { anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import {
  focusSpans,
  focusTime,
  startOf,
  withEnd,
} from "../sessions/session.js";
import { HOUR, MINUTE, wholeMinutes } from "../time/units.js";
import { focusByDate, focusOnDate, startsTouching } from "./days.js";

const LATER = Date.parse("2030-01-01");
const moment = { now: LATER, newId: () => "new" };

function minutesByDate(sessions, now = LATER) {
  return Object.fromEntries(
    [...focusByDate(sessions, now)].map(([date, time]) => [
      date,
      wholeMinutes(time),
    ]),
  );
}

function sum(numbers) {
  return [...numbers].reduce((total, number) => total + number, 0);
}

describe("a session across midnight", () => {
  const session = sessionOf({
    start: tokyo("23:30"),
    breaks: [[tokyo("23:50"), tokyo("2027-01-13T00:10")]],
    end: tokyo("2027-01-13T00:40"),
  });

  test("is split there", () => {
    expect(minutesByDate([session])).toEqual({
      "2027-01-12": 20,
      "2027-01-13": 30,
    });
    expect(focusTime(session, LATER)).toBe(50 * MINUTE);
  });

  test("has its break clipped by an earlier end", () => {
    const ended = (time) => [
      withEnd(session, tokyo(`2027-01-13T${time}`), moment),
    ];
    expect(minutesByDate(ended("00:20"))).toEqual({
      "2027-01-12": 20,
      "2027-01-13": 10,
    });
    expect(minutesByDate(ended("00:05"))).toEqual({ "2027-01-12": 20 });
  });
});

test("a day is rounded down once", () => {
  const three = ["09", "10", "11"].map((hour) =>
    sessionOf({ start: tokyo(`${hour}:00`), end: tokyo(`${hour}:19:50`) }),
  );
  const last = sessionOf({ start: tokyo("12:00"), end: tokyo("12:00:40") });
  expect(minutesByDate(three)).toEqual({ "2027-01-12": 59 });
  expect(minutesByDate([...three, last])).toEqual({ "2027-01-12": 60 });
});

test("overlapping sessions count once, and deleted ones not at all", () => {
  const sessions = [
    sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") }),
    sessionOf({ start: tokyo("09:15"), end: tokyo("09:45") }),
    sessionOf({ start: tokyo("13:00"), end: tokyo("14:00"), deletedAt: LATER }),
  ];
  expect(minutesByDate(sessions)).toEqual({ "2027-01-12": 45 });
});

test("a session left running counts for 12 hours at most, and a countdown up to its zero", () => {
  expect(focusTime(sessionOf({ start: tokyo("09:00") }), LATER)).toBe(
    12 * HOUR,
  );
  expect(
    focusTime(sessionOf({ start: tokyo("09:00"), plannedMinutes: 25 }), LATER),
  ).toBe(25 * MINUTE);
});

test("in any zones, the days add up to the time spent focusing, and none is negative", () => {
  holds(
    fc.property(fc.array(anySession, { maxLength: 8 }), (sessions) => {
      const spans = sessions.flatMap((session) => focusSpans(session, LATER));
      const edges = spans
        .flatMap(({ from, to }) => [from, to])
        .sort((a, b) => a - b);
      const covered = edges.slice(1).map((to, index) => {
        const from = edges[index];
        return spans.some((span) => span.from <= from && to <= span.to)
          ? to - from
          : 0;
      });
      const totals = [...focusByDate(sessions, LATER).values()];
      expect(sum(totals)).toBe(sum(covered));
      expect(totals.filter((total) => total <= 0)).toEqual([]);
    }),
  );
});

test("a date needs only the sessions that started near it, in any order", () => {
  holds(
    fc.property(fc.array(anySession, { maxLength: 8 }), (sessions) => {
      for (const [date, total] of focusByDate(sessions, LATER)) {
        const { from, to } = startsTouching(date);
        const near = sessions.filter(
          (session) => startOf(session) >= from && startOf(session) <= to,
        );
        expect(focusOnDate(near.reverse(), date, LATER)).toBe(total);
      }
    }),
  );
});
