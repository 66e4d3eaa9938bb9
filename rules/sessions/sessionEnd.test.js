import fc from "fast-check";

import { anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { addDays, dateAt } from "../time/calendar.js";
import { DAY } from "../time/units.js";
import { findEventProblem, startOf, withEnd } from "./session.js";
import { chooseEnd, nextStartAfter } from "./sessionEnd.js";

const session = sessionOf({ start: tokyo("09:00"), end: tokyo("09:25:40") });
const LIMITS = { nextStart: tokyo("10:00"), now: tokyo("22:00") };

function choose(times, limits, date = "2027-01-12") {
  const minutes = times.map(
    (time) => time.slice(0, 2) * 60 + Number(time.slice(3)),
  );
  return chooseEnd(session, { date, times: minutes }, { ...LIMITS, ...limits });
}

test.each([
  ["08:59", "beforeStart"],
  ["09:00", "beforeStart"],
  ["09:01", null],
  ["10:00", null],
  ["10:01", "intoNext"],
  ["22:01", "inFuture"],
])("an end at %s: %s", (time, problem) => {
  expect(choose([time])).toEqual({ endAt: tokyo(time), problem });
});

test("an end more than a week on is refused", () => {
  const limits = { nextStart: Infinity, now: tokyo("2027-02-01T00:00") };
  expect(choose(["09:01"], limits, "2027-01-19").problem).toBe("tooLong");
});

test("the minute that it already ends in keeps its seconds", () => {
  expect(choose(["09:25"]).endAt).toBe(tokyo("09:25:40"));
});

test("a session that already overlaps the next can be shortened, but not lengthened", () => {
  const others = ["08:00", "11:00", "09:10"].map((time) =>
    sessionOf({ start: tokyo(time) }),
  );
  const nextStart = nextStartAfter(session, [session, ...others]);
  expect(nextStart).toBe(tokyo("09:10"));
  expect(choose(["09:20"], { nextStart }).problem).toBeNull();
  expect(choose(["09:30"], { nextStart }).problem).toBe("intoNext");
});

test("of two readings, it takes the nearest that is allowed", () => {
  const free = { nextStart: Infinity };
  expect(choose(["09:40", "21:40"], free).endAt).toBe(tokyo("09:40"));
  expect(choose(["08:00", "20:00"], free).endAt).toBe(tokyo("20:00"));
});

test("the hour that autumn repeats can be reached the second time round", () => {
  const start = Date.parse("2027-11-07T01:50-04:00");
  const late = sessionOf({
    start,
    end: Date.parse("2027-11-07T01:30-05:00"),
    timeZone: "America/New_York",
  });
  expect(
    chooseEnd(
      late,
      { date: "2027-11-07", times: [70] },
      { nextStart: Infinity, now: start + DAY },
    ),
  ).toEqual({ endAt: Date.parse("2027-11-07T01:10-05:00"), problem: null });
});

test("an allowed end always leaves a whole session", () =>
  holds(
    fc.property(anySession, fc.nat(8), fc.nat(1439), (any, days, minutes) => {
      const date = addDays(dateAt(startOf(any), any.timeZone), days);
      const now = startOf(any) + 9 * DAY;
      const { endAt, problem } = chooseEnd(
        any,
        { date, times: [minutes] },
        { nextStart: Infinity, now },
      );
      fc.pre(!problem);
      const { events } = withEnd(any, endAt, { now, newId: () => "new" });
      expect(findEventProblem(events)).toBeNull();
    }),
  ));
