import fc from "fast-check";

import { anyInstant, anyZone, holds } from "../../test/support/properties.js";
import {
  addDays,
  dateAt,
  instantAt,
  nextMidnight,
  startOfDate,
} from "./calendar.js";
import { HOUR } from "./units.js";

function dateByIntl(instant, timeZone) {
  return new Date(instant).toLocaleDateString("sv", { timeZone });
}

test("an instant's date agrees with Intl in any zone", () => {
  holds(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      expect(dateAt(instant, zone)).toBe(dateByIntl(instant, zone));
    }),
  );
});

test("the next midnight is the first instant of the next date", () => {
  holds(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const today = dateByIntl(instant, zone);
      const midnight = nextMidnight(instant, zone);
      expect(midnight).toBeGreaterThan(instant);
      expect(dateByIntl(midnight - 1, zone)).toBe(today);
      expect(dateByIntl(midnight, zone)).toBe(addDays(today, 1));
    }),
    400,
  );
});

test.each([
  ["America/New_York", "2027-03-14", 23],
  ["Europe/Berlin", "2027-10-31", 25],
  ["America/Havana", "2027-03-14", 23],
  ["Australia/Lord_Howe", "2027-04-04", 24.5],
])("in %s, %s lasts %d hours", (zone, date, hours) => {
  expect(startOfDate(addDays(date, 1), zone) - startOfDate(date, zone)).toBe(
    hours * HOUR,
  );
});

test("a skipped time moves on, and a repeated one is the first", () => {
  expect(instantAt("2027-03-14", 150, "America/New_York")).toBe(
    Date.parse("2027-03-14T03:30-04:00"),
  );
  expect(instantAt("2027-11-07", 90, "America/New_York")).toBe(
    Date.parse("2027-11-07T01:30-04:00"),
  );
});
