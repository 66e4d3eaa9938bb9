import fc from "fast-check";

import { anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { addDays, dateAt } from "../time/calendar.js";
import { DAY, MINUTE } from "../time/units.js";
import {
  endOf,
  findEventProblem,
  focusSpans,
  focusTimeWithEnd,
  startOf,
  withEnd,
} from "./session.js";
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

function typed(time, fields, limits) {
  const edited = sessionOf(fields);
  const times = [time.slice(0, 2) * 60 + Number(time.slice(3))];
  const { endAt, problem } = chooseEnd(
    edited,
    { times },
    { nextStart: Infinity, now: tokyo("2027-01-15T00:00"), ...limits },
  );
  return problem ?? focusTimeWithEnd(edited, endAt) / MINUTE;
}

test("an end typed to the minute gives whole minutes, as far as there is room", () => {
  const early = { start: tokyo("09:00:21"), end: tokyo("09:10") };
  expect(typed("10:00", early)).toBe(60);
  const breaks = [[tokyo("09:02:00"), tokyo("09:05:20")]];
  expect(typed("09:28", { ...early, breaks })).toBe(25);
  expect(typed("10:00", early, { nextStart: tokyo("10:00:06") })).toBe(59.75);
  expect(typed("10:00", early, { now: tokyo("10:00:06") })).toBe(59.75);
  expect(typed("09:00", early)).toBe("beforeStart");
});

test.each([
  ["23:30", "2027-01-13T00:40", "23:50", 20],
  ["23:30", "2027-01-13T00:40", "01:00", 90],
  ["23:30", "2027-01-13T00:40", "23:20", "beforeStart"],
  ["23:30", "2027-01-13T00:40", "14:00", 870],
  ["23:00", "23:50", "00:10", 70],
  ["09:00", "09:25", "08:59", "beforeStart"],
  ["09:00", "09:25", "23:00", 840],
])("from %s to %s, %s with no date is %s", (start, end, time, expected) => {
  expect(typed(time, { start: tokyo(start), end: tokyo(end) })).toBe(expected);
});

test("after any other ends, the first one gives the same focus again", () =>
  holds(
    fc.property(anySession, fc.array(fc.nat(100)), (any, percents) => {
      fc.pre(endOf(any) !== null);
      const moment = { now: endOf(any), newId: () => "new" };
      const length = endOf(any) - startOf(any);
      const edited = [...percents, 100].reduce(
        (last, percent) =>
          withEnd(
            last,
            startOf(any) + Math.round((length * percent) / 100),
            moment,
          ),
        any,
      );
      expect(focusSpans(edited)).toEqual(focusSpans(any));
    }),
  ));

test("trimmed breaks that another program has muddled leave a whole session", () => {
  const trimmedBreaks = [tokyo("09:40"), tokyo("08:00"), tokyo("09:50")];
  const { events } = withEnd({ ...session, trimmedBreaks }, tokyo("10:00"), {
    now: LIMITS.now,
    newId: () => "new",
  });
  expect(findEventProblem(events)).toBeNull();
});
