import fc from "fast-check";

import { anyDayEnd, anySession, holds } from "../../test/support/properties.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { addDays } from "../time/calendar.js";
import { dayAt } from "../time/memberDay.js";
import { readTypedTime } from "../time/typedTime.js";
import { DAY, HOUR, MINUTE } from "../time/units.js";
import { overlappingIds } from "./overlaps.js";
import { endOf, findEventProblem, focusTime, startOf } from "./session.js";
import { blankSession, readDraft, shownBreakPlaces } from "./sessionDraft.js";
import { mergeVersions } from "./sessionMerge.js";
import { timesOf, withTimes } from "./sessionTimes.js";

const yesterday = (time) => tokyo(`2027-01-11T${time}`);
const span = (start, end) =>
  sessionOf({ start: tokyo(start), end: tokyo(end) });
const hour = sessionOf({
  start: tokyo("09:00"),
  breaks: [[tokyo("09:20"), tokyo("09:30")]],
  end: tokyo("10:00"),
});

function read(session, typed, options = {}) {
  const {
    others = [],
    now = tokyo("12:00"),
    uses24Hours = true,
    dayEndHour,
  } = options;
  const times = (text) => text && readTypedTime(text, { uses24Hours });
  const breaks = typed.breaks ?? (session === hour ? [{ place: 0 }] : []);
  return readDraft(
    session ?? blankSession({ now, timeZone: "Asia/Tokyo", dayEndHour }),
    {
      ...typed,
      start: times(typed.start),
      end: times(typed.end),
      breaks: breaks.map((one) => ({
        ...one,
        from: times(one.from),
        to: times(one.to),
      })),
    },
    { others, now, isNew: !session },
  );
}

function outcome(...typing) {
  const { problem, field, focus } = read(...typing);
  return problem ? `${field} ${problem}` : focus / MINUTE;
}

test.each([
  [{ start: "8:45" }, 65],
  [{ start: "9:25" }, 30],
  [{ start: "9:40" }, 20],
  [{ start: "10:30", end: "11:15" }, 45],
  [{ date: "2027-01-05" }, 50],
  [{ breaks: [] }, 60],
  [{ breaks: [{ place: 0, to: "9:25" }] }, 55],
  [{ breaks: [{ place: 0 }, { from: "9:05", to: "9:10" }] }, 45],
  [{ start: "10:30" }, "end beforeStart"],
  [{ start: "13:00" }, "start inFuture"],
  [{ start: "soon" }, "start notATime"],
  [{ date: "2027-01-04" }, "start tooFar"],
  [{ breaks: [{ place: 0, to: "10:05" }] }, "0 outsideSession"],
  [{ breaks: [{ place: 0, to: "9:15" }] }, "0 emptyBreak"],
  [{ breaks: [{ place: 0 }, { from: "9:25", to: "9:40" }] }, "1 inOtherBreak"],
])(
  "09:00 to 10:00 with a break from 09:20 to 09:30, and %j: %s",
  (typed, expected) => {
    expect(outcome(hour, typed)).toBe(expected);
  },
);

test("a start just before midnight is last night's, and one far from it stays on its date", () => {
  expect(read(span("00:10", "01:00"), { start: "23:50" }).start).toBe(
    yesterday("23:50"),
  );
  expect(
    read(hour, { start: "22:00", end: "23:00" }, { now: tokyo("23:30") }).start,
  ).toBe(tokyo("22:00"));
});

test("a new session may pass midnight, but not the present", () => {
  const late = { start: "23:30", end: "0:40" };
  const expected = {
    start: yesterday("23:30"),
    end: tokyo("00:40"),
    focus: 70 * MINUTE,
  };
  expect(read(null, { ...late, date: "2027-01-11" })).toMatchObject(expected);
  expect(read(null, late, { now: tokyo("00:50") })).toMatchObject(expected);
  expect(outcome(null, late)).toBe("start inFuture");
  expect(outcome(null, { start: "11:30", end: "12:01" })).toBe("end inFuture");
  expect(outcome(null, { start: "11:30", end: "11:30" })).toBe(
    "end beforeStart",
  );
  expect(
    read(
      null,
      { date: "2027-01-11", start: "1:00", end: "2:00" },
      { dayEndHour: 4 },
    ).start,
  ).toBe(tokyo("01:00"));
});

test("on a 12-hour clock, bare times are a working day's", () => {
  const bare = (typed) => read(null, typed, { uses24Hours: false });
  expect(bare({ date: "2027-01-11", start: "2", end: "3:30" })).toMatchObject({
    start: yesterday("14:00"),
    end: yesterday("15:30"),
  });
  expect(bare({ date: "2027-01-11", start: "11", end: "1" })).toMatchObject({
    start: yesterday("11:00"),
    end: yesterday("13:00"),
  });
  expect(bare({ start: "11:30", end: "1" }).problem).toBe("inFuture");
});

test("no session gains time that another has, running or on a break", () => {
  const beside = (other, session, typed) =>
    outcome(session, typed, { others: [other] });
  const added = { start: "11:00", end: "11:30" };
  const start = tokyo("10:30");
  expect(beside(span("08:00", "08:50"), hour, { start: "8:45" })).toBe(
    "start inOther",
  );
  expect(beside(span("08:00", "08:50"), hour, { start: "7:45" })).toBe(
    "start inOther",
  );
  expect(beside(span("11:10", "11:20"), null, added)).toBe("end intoNext");
  expect(beside(sessionOf({ start }), null, added)).toBe("start inOther");
  expect(
    beside(sessionOf({ start, breaks: [[tokyo("10:40")]] }), null, added),
  ).toBe("start inOther");
  expect(beside(span("10:30", "11:00:37"), null, added)).toBe(30);
  expect(beside(span("08:30", "09:30"), hour, { start: "9:10" })).toBe(40);
});

test("an untouched draft changes nothing, and any that is allowed makes a sound session that Undo takes back", () => {
  const anyTime = fc.option(
    fc.array(fc.nat(1439), { minLength: 1, maxLength: 2 }),
    { freq: 2 },
  );
  const anyTyping = fc.record({
    days: fc.option(fc.integer({ min: -2, max: 2 }), { freq: 2 }),
    start: anyTime,
    end: anyTime,
    from: anyTime,
    added: fc.option(fc.nat(1400), { freq: 2 }),
  });
  let allowed = 0;
  holds(
    fc.property(anySession, anyDayEnd, anyTyping, (made, dayEndHour, typed) => {
      const session = { ...made, dayEndHour };
      const moment = { now: endOf(session) + DAY, newId: () => "new" };
      const start = startOf(session) - 5 * HOUR;
      const limits = {
        ...moment,
        others: [sessionOf({ start, end: start + HOUR })],
      };
      const was = timesOf(session);
      const own = shownBreakPlaces(was).map((place) => ({ place }));
      expect(readDraft(session, { breaks: own }, limits)).toMatchObject(was);

      const breaks = own.map(({ place }) => ({
        place,
        from: place ? null : typed.from,
      }));
      if (typed.added)
        breaks.push({ from: [typed.added], to: [typed.added + 9] });
      const date = typed.days && addDays(dayAt(was.start, session), typed.days);
      const times = readDraft(session, { ...typed, date, breaks }, limits);
      if (times.problem) return;
      allowed++;
      const edited = withTimes(session, times, moment);
      expect(findEventProblem(edited.events)).toBeNull();
      expect(focusTime(edited)).toBe(times.focus);
      expect(endOf(edited)).toBeLessThanOrEqual(moment.now);
      expect(
        overlappingIds([edited, ...limits.others], moment.now),
      ).not.toContain(edited.id);
      expect(timesOf(withTimes(edited, was, moment))).toEqual(was);
    }),
    600,
  );
  expect(allowed).toBeGreaterThan(100);
});

test("any correction that leaves a session running makes a sound one, which outranks the old", () => {
  const moment = { now: tokyo("10:00"), newId: () => "new" };
  const anyTime = fc.option(
    fc.integer({ min: 510, max: 605 }).map((minutes) => [minutes]),
    { freq: 2 },
  );
  const breaks = [[tokyo("09:10"), tokyo("09:20")], [tokyo("09:40")]];
  let allowed = 0;
  holds(
    fc.property(
      fc.subarray(breaks),
      anyTime,
      anyTime,
      anyTime,
      (taken, start, from, to) => {
        const session = sessionOf({ start: tokyo("09:00"), breaks: taken });
        const rows = taken.map((_, place) =>
          place === taken.length - 1 ? { place, from, to } : { place },
        );
        const times = readDraft(
          session,
          { start, breaks: rows },
          { ...moment, others: [], mayRunOn: true },
        );
        if (times.problem) return;
        allowed++;
        const edited = withTimes(session, times, moment);
        expect([findEventProblem(edited.events), endOf(edited)]).toEqual([
          null,
          null,
        ]);
        expect(focusTime(edited, moment.now)).toBe(times.focus);
        expect(mergeVersions(edited, session).events).toEqual(edited.events);
      },
    ),
    300,
  );
  expect(allowed).toBeGreaterThan(100);
});
