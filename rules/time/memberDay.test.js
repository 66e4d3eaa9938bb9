import fc from "fast-check";

import {
  anyDayEnd,
  anyInstant,
  anySession,
  anyZone,
  holds,
} from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { decideLog } from "../firewood/firewood.js";
import { focusByDate, focusPieces, reachOfDates } from "../records/days.js";
import { focusByHour, sessionsIn } from "../records/records.js";
import { focusTime, withEnd } from "../sessions/session.js";
import { chooseEnd } from "../sessions/sessionEnd.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { sessionsAsCsv } from "../sessions/sessionsCsv.js";
import { addDays } from "./calendar.js";
import { dayAt, endOfDayAt, startOfDay } from "./memberDay.js";
import { HOUR, MINUTE } from "./units.js";

const LATER = Date.parse("2030-01-01");
const late = (time) => tokyo(`2027-01-13T${time}`);
const sum = (numbers) => [...numbers].reduce((all, one) => all + one, 0);
const anyCalendar = fc.record({ timeZone: anyZone, dayEndHour: anyDayEnd });
const anyLateSession = fc
  .tuple(anySession, anyDayEnd)
  .map(([session, dayEndHour]) => ({ ...session, dayEndHour }));

test("days follow each other without a gap, in any zone and with any end", () => {
  holds(
    fc.property(anyInstant, anyCalendar, (instant, calendar) => {
      const date = dayAt(instant, calendar);
      const end = endOfDayAt(instant, calendar);
      expect(startOfDay(date, calendar)).toBeLessThanOrEqual(instant);
      expect(end).toBeGreaterThan(instant);
      expect(dayAt(end - 1, calendar)).toBe(date);
      expect(dayAt(end, calendar)).toBe(addDays(date, 1));
      expect(reachOfDates(date).from).toBeLessThanOrEqual(instant);
      expect(reachOfDates(date).to).toBeGreaterThanOrEqual(end);
    }),
    500,
  );
});

test.each([
  ["skipped", "America/New_York", 2, "2027-03-13", "2027-03-14T07:00Z"],
  ["shown twice", "America/New_York", 1, "2027-11-06", "2027-11-07T05:00Z"],
  ["passed twice", "Pacific/Chatham", 3, "2027-04-03", "2027-04-03T13:15Z"],
])("a day whose hour is %s ends once", (_, timeZone, dayEndHour, date, at) => {
  const dateAfter = (minutes) =>
    dayAt(Date.parse(at) + minutes * MINUTE, { timeZone, dayEndHour });
  const next = addDays(date, 1);
  expect([-1, 0, 50, 70].map(dateAfter)).toEqual([date, next, next, next]);
});

test("a session's days add up to its focus, and each day's hours to that day", () => {
  holds(
    fc.property(anyLateSession, (session) => {
      const totals = focusByDate([session], LATER);
      expect(sum(totals.values())).toBe(focusTime(session, LATER));
      for (const [date, time] of totals) {
        const day = { firstDate: date, lastDate: date };
        expect(sum(focusByHour([session], date, LATER))).toBe(time);
        expect(sessionsIn(day, [session], LATER)).toHaveLength(1);
      }
    }),
  );
});

test("sessions under different ends count nothing twice, and lose nothing", () => {
  holds(
    fc.property(fc.array(anyLateSession, { maxLength: 8 }), (sessions) => {
      const pieces = focusPieces(sessions, LATER);
      for (const [index, { from }] of pieces.slice(1).entries())
        expect(from).toBeGreaterThanOrEqual(pieces[index].to);
      const atMidnight = sessions.map(({ dayEndHour, ...rest }) => rest);
      expect(sum(focusByDate(sessions, LATER).values())).toBe(
        sum(focusByDate(atMidnight, LATER).values()),
      );
    }),
  );
});

test("no run of changes of the end or the zone gives a date two logs, or a minute two dates", () => {
  const anyStep = fc.tuple(anyCalendar, fc.integer({ min: 1, max: 14 }));
  let logCount = 0;
  holds(
    fc.property(anyInstant, fc.array(anyStep), (first, steps) => {
      const [sessions, logs] = [[], []];
      let now = first;
      for (const [calendar, hours] of steps) {
        const start = now;
        now += hours * HOUR;
        sessions.push(sessionOf({ start, end: now, ...calendar }));
        const member = { goalMinutes: 10, lastLogDate: logs.at(-1)?.date };
        try {
          logs.push(decideLog({ ...member, ...calendar, sessions, now }));
        } catch (refusal) {
          expect(["already_added", "daytime"]).toContain(refusal.body.error);
        }
      }
      expect(new Set(logs.map(({ date }) => date)).size).toBe(logs.length);
      expect(sum(logs.map((log) => log.minutesThatDay))).toBeLessThanOrEqual(
        (now - first) / MINUTE,
      );
      logCount += logs.length;
    }),
  );
  expect(logCount).toBeGreaterThan(100);
});

describe("a session from 00:30 to 01:36 of a day that ends at 04:00", () => {
  const session = sessionOf({
    start: late("00:30"),
    end: late("01:36"),
    dayEndHour: 4,
  });

  test("fills the last hours of the date before", () => {
    expect(focusByHour([session], "2027-01-12", LATER).slice(24)).toEqual(
      [30, 36, 0, 0].map((minutes) => minutes * MINUTE),
    );
  });

  test("has that date in the CSV, beside the clock's own times", () => {
    expect(sessionsAsCsv([session], LATER)).toContain(
      "2027-01-12,2027-01-13 00:30:00,2027-01-13 01:36:00",
    );
  });

  test.each([
    [null, 2, "02:00"],
    [null, 5, "05:00"],
    ["2027-01-12", 2, "02:00"],
    ["2027-01-13", 5, "05:00"],
  ])("takes an end on %s at %i o'clock", (date, hour, time) => {
    const limits = { nextStart: Infinity, now: LATER };
    expect(chooseEnd(session, { date, times: [hour * 60] }, limits)).toEqual({
      endAt: late(time),
      problem: null,
    });
  });

  test("keeps its day through an older app's edit, in either order", () => {
    const { dayEndHour, ...stripped } = session;
    const edited = withEnd(stripped, late("01:00"), { now: late("09:00") });
    const kept = { ...edited, dayEndHour };
    expect(mergeVersions(session, edited)).toEqual(kept);
    expect(mergeVersions(edited, session)).toEqual(kept);
  });
});
