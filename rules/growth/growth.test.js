import fc from "fast-check";

import { holds } from "../../test/support/properties";
import { addDays } from "../time/calendar";
import { nextArrival } from "./growth";
import { meadowCounts, withDates } from "./meadowDays";

function arrivals(nights, seenNights) {
  const step = nextArrival(nights, seenNights);
  return step ? [step.id, ...arrivals(nights, step.nights)] : [];
}

test("new steps arrive in turn, and of many only the newest", () => {
  expect(arrivals(0, 0)).toEqual([]);
  expect(arrivals(5, 3)).toEqual([]);
  expect(arrivals(7, 0)).toEqual(["lanterns", "bunting", "bench"]);
  expect(arrivals(400, 1)).toEqual(["cabin"]);
});

test("a meadow counts each date once, and its moss is that of the fullest 52 weeks", () =>
  holds(
    fc.property(fc.array(fc.nat(800), { maxLength: 60 }), (offsets) => {
      const days = withDates(
        {},
        offsets.map((offset) => addDays("2026-12-31", offset)),
      );
      const distinct = [...new Set(offsets)];
      const inYearFrom = (first) =>
        distinct.filter((day) => day >= first && day < first + 364).length;
      expect(meadowCounts({ goalDays: days, focusDays: days })).toEqual({
        nights: distinct.length,
        mossDays: Math.max(0, ...distinct.map(inYearFrom)),
      });
    }),
  ));
