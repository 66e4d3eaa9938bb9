import fc from "fast-check";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { dateAt } from "../time/calendar.js";
import { HOUR } from "../time/units.js";
import { decideLog, hasAddedLog } from "./firewood.js";

const member = { goalMinutes: 30, lastLogDate: null, timeZone: "Asia/Tokyo" };
const acrossMidnight = sessionOf({
  start: tokyo("23:30"),
  breaks: [[tokyo("23:50"), tokyo("2027-01-13T00:10")]],
  end: tokyo("2027-01-13T00:40"),
});
const now = tokyo("2027-01-13T01:00");

test("only today's part of a session counts, without its breaks", () => {
  expect(decideLog({ ...member, sessions: [acrossMidnight], now })).toEqual({
    date: "2027-01-13",
    minutesThatDay: 30,
    goalMinutes: 30,
  });
  expect(() =>
    decideLog({ ...member, goalMinutes: 31, sessions: [acrossMidnight], now }),
  ).toThrow(/at night/);
});

test("a deleted session brings no night", () => {
  const sessions = [{ ...acrossMidnight, deletedAt: now }];
  expect(() => decideLog({ ...member, sessions, now })).toThrow(/at night/);
});

test("a spent log is the reason given, by day too", () => {
  expect(() =>
    decideLog({ ...member, lastLogDate: "2027-01-13", sessions: [], now }),
  ).toThrow(/already/);
});

test("no journey gives two logs on one date", () => {
  const zone = fc.constantFrom(
    "Pacific/Kiritimati",
    "Asia/Tokyo",
    "America/Los_Angeles",
    "Pacific/Pago_Pago",
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(20), zone), { minLength: 5 }),
      (stops) => {
        const dates = [];
        let at = now;
        for (const [hours, timeZone] of stops) {
          const date = dateAt((at += hours * HOUR), timeZone);
          if (!hasAddedLog(dates.at(-1), date)) dates.push(date);
        }
        return dates.length > 0 && new Set(dates).size === dates.length;
      },
    ),
    { seed: 2 },
  );
});
