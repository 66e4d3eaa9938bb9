import fc from "fast-check";

import { holds } from "../../test/support/properties.js";
import { addDays, calendarDay } from "../time/calendar.js";
import { datesIn, daysBetween, mossSpan, periodAround } from "./periods.js";

test.each([
  ["day", "2027-01-03", "2027-01-03", "2027-01-03"],
  ["week", "2027-01-12", "2027-01-06", "2027-01-12"],
  ["week", "2027-01-06", "2027-01-06", "2027-01-12"],
  ["week", "2027-01-05", "2026-12-30", "2027-01-05"],
  ["month", "2027-01-12", "2027-01-01", "2027-01-31"],
  ["month", "2024-02-10", "2024-02-01", "2024-02-29"],
])(
  "on 12 January, the %s around %s is %s to %s",
  (range, date, firstDate, lastDate) => {
    expect(periodAround(range, date, "2027-01-12")).toEqual({
      range,
      firstDate,
      lastDate,
    });
  },
);

test("the moss is 52 weeks from a Monday, and holds the date asked for", () =>
  holds(
    fc.property(fc.nat(800), fc.nat(4000), (offset, daysBack) => {
      const today = addDays("2027-01-01", offset);
      const date = addDays(today, -daysBack);
      const dates = datesIn(mossSpan(date, today));
      expect(dates).toHaveLength(364);
      expect(dates).toContain(date);
      expect(calendarDay(dates[0]).format("dddd")).toBe("Monday");
      expect(daysBetween(today, dates.at(-1))).toBeLessThan(7);
    }),
  ));
