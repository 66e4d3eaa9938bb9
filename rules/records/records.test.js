import fc from "fast-check";

import { anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MINUTE } from "../time/units.js";
import { focusByDate } from "./days.js";
import { datesIn, weekEnding } from "./periods.js";
import {
  dailyTotals,
  focusByHour,
  rollingAverages,
  sessionsIn,
  summaryOf,
} from "./records.js";

const TODAY = "2027-01-12";
const WEEK = weekEnding(TODAY);
const LATER = Date.parse("2030-01-01");

function ledgerOf(minutes, profile) {
  const totals = new Map(
    datesIn(WEEK).map((date, index) => [date, minutes[index] * MINUTE]),
  );
  return {
    totals,
    today: TODAY,
    profile: { goalMinutes: 60, pastGoals: [], ...profile },
  };
}

const weekOf = (...given) => summaryOf(dailyTotals(WEEK, ledgerOf(...given)));
const oneDay = (date) => ({ firstDate: date, lastDate: date });

test("a week is rounded down once, not each of its days", () => {
  expect(weekOf([59.9, 59.9, 59.9, 59.9, 59.9, 59.9, 63.6])).toMatchObject({
    focusMinutes: 423,
    reachedCount: 1,
  });
  expect(weekOf([59.5, 59.5, 59.5, 59.5, 60, 60, 62]).reached).toBe(true);
});

test("a week is reached by its average, with three days missed", () => {
  expect(weekOf([90, 90, 0, 90, 0, 30, 120])).toMatchObject({
    reached: true,
    reachedCount: 4,
    averageMinutes: 60,
  });
  expect(weekOf([90, 90, 0, 90, 0, 30, 119])).toMatchObject({
    reached: false,
    averageMinutes: 59,
  });
});

test("a week is judged by the goals that its days had", () => {
  const raised = {
    goalMinutes: 200,
    pastGoals: [{ until: TODAY, goalMinutes: 30 }],
  };
  expect(weekOf([60, 60, 60, 60, 60, 60, 20], raised)).toMatchObject({
    reached: true,
    goalMinutes: 380,
    reachedCount: 6,
  });
});

test("the average shown meets the goal shown exactly when the week is reached", () =>
  holds(
    fc.property(
      fc.array(fc.integer({ min: 57, max: 64 }), {
        minLength: 7,
        maxLength: 7,
      }),
      fc.integer({ min: 58, max: 63 }),
      (minutes, goalMinutes) => {
        const pastGoals = [{ until: "2027-01-09", goalMinutes }];
        const week = weekOf(minutes, { pastGoals });
        expect(week.averageMinutes >= week.averageGoal).toBe(week.reached);
      },
    ),
  ));

test("the rolling average takes each day with the six before it", () => {
  const ledger = ledgerOf([70, 70, 0, 0, 0, 0, 280]);
  expect(rollingAverages(WEEK, ledger).map((day) => day.focusMinutes)).toEqual([
    10, 20, 20, 20, 20, 20, 60,
  ]);
});

test("a month's average leaves out the days still to come", () => {
  const january = { firstDate: "2027-01-01", lastDate: "2027-01-31" };
  const days = dailyTotals(january, ledgerOf([120, 0, 0, 0, 0, 0, 0]));
  expect(summaryOf(days)).toMatchObject({ dayCount: 12, averageMinutes: 10 });
});

test("a session across midnight is one row, and fills the hours on each side", () => {
  const session = sessionOf({
    start: tokyo("23:30"),
    breaks: [[tokyo("23:50"), tokyo("2027-01-13T00:10")]],
    end: tokyo("2027-01-13T00:40"),
  });
  const datesIn = (span) =>
    sessionsIn(span, [session], LATER).map(({ date }) => date);
  expect(datesIn(weekEnding("2027-01-13"))).toEqual([TODAY]);
  expect(datesIn(oneDay("2027-01-13"))).toEqual(["2027-01-13"]);
  expect(datesIn(oneDay("2027-01-14"))).toEqual([]);
  expect(focusByHour([session], TODAY, LATER)[23]).toBe(20 * MINUTE);
  expect(focusByHour([session], "2027-01-13", LATER)[0]).toBe(30 * MINUTE);
});

test("the hour that spring skips stays empty", () => {
  const start = Date.parse("2027-03-14T01:45-05:00");
  const session = sessionOf({
    start,
    end: start + 25 * MINUTE,
    timeZone: "America/New_York",
  });
  expect(focusByHour([session], "2027-03-14", LATER).slice(1, 4)).toEqual([
    15 * MINUTE,
    0,
    10 * MINUTE,
  ]);
});

test("the hours of a day's listed sessions add up to its total", () =>
  holds(
    fc.property(anySession, (session) => {
      for (const [date, total] of focusByDate([session], LATER)) {
        const listed = sessionsIn(oneDay(date), [session], LATER);
        const hours = focusByHour(
          listed.map((row) => row.session),
          date,
          LATER,
        );
        expect(hours.reduce((sum, time) => sum + time)).toBe(total);
      }
    }),
  ));
