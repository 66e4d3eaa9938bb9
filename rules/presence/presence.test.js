import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { HOUR, MINUTE } from "../time/units.js";
import {
  isShown,
  minutesOfCheckIn,
  onlyRenews,
  checkInAfterSync,
  toCheckIn,
} from "./presence.js";

const TOKYO = { timeZone: "Asia/Tokyo" };
const now = tokyo("09:00");
const focus = { state: "focus", todayMinutes: 10 };

test.each([
  ["a plain checkIn", {}, 2],
  ["a hold", { until: now + 25 * MINUTE }, 25],
  ["a hold that is too long", { until: now + 9 * HOUR }, 180],
  ["a hold that has passed", { until: now - HOUR }, 2],
  [
    "a hold from a slow clock",
    { sentAt: now - HOUR, until: now - 35 * MINUTE },
    25,
  ],
  ["an idle member's hold", { state: "idle", until: now + HOUR }, 2],
])("%s lasts as it should", (_, more, minutes) => {
  const checkIn = toCheckIn({ ...focus, ...more }, now);
  expect(isShown(checkIn, "always", now + minutes * MINUTE - 1)).toBe(true);
  expect(isShown(checkIn, "always", now + minutes * MINUTE)).toBe(false);
});

test.each([
  ["always", ["focus", "break", "idle"]],
  ["focus", ["focus"]],
  ["never", []],
])("appearing %s shows %j", (appearMode, states) => {
  const shows = (state) =>
    isShown(toCheckIn({ ...focus, state }, now), appearMode, now);
  expect(["focus", "break", "idle"].filter(shows)).toEqual(states);
});

test("a held member's minutes run on, and start again at their midnight", () => {
  const checkIn = toCheckIn(
    { ...focus, until: tokyo("2027-01-13T01:00") },
    tokyo("23:30"),
  );
  expect(minutesOfCheckIn(checkIn, TOKYO, tokyo("23:50"))).toBe(30);
  expect(minutesOfCheckIn(checkIn, TOKYO, tokyo("2027-01-13T00:15"))).toBe(15);
  expect(
    minutesOfCheckIn({ ...checkIn, state: "break" }, TOKYO, tokyo("23:50")),
  ).toBe(10);
});

describe("a synced session", () => {
  const held = toCheckIn({ ...focus, until: now + HOUR }, now);
  const later = { calendar: TOKYO, now: tokyo("09:20") };
  const onBreak = sessionOf({ start: now, breaks: [[later.now]] });

  test.each([
    ["break", onBreak],
    ["finish", sessionOf({ start: now, end: later.now })],
    ["deletion", sessionOf({ start: now, deletedAt: later.now })],
  ])("ends a hold with its %s", (_, session) => {
    expect(
      isShown(checkInAfterSync(held, session, later), "always", later.now),
    ).toBe(false);
  });

  test("leaves alone a hold that it agrees with, or that is newer", () => {
    const earlier = sessionOf({ start: tokyo("07:00"), end: tokyo("08:00") });
    expect(checkInAfterSync(held, sessionOf({ start: now }), later)).toBeNull();
    expect(
      checkInAfterSync({ ...held, state: "break" }, onBreak, later),
    ).toBeNull();
    expect(checkInAfterSync(held, earlier, later)).toBeNull();
  });
});

test.each([
  ["the same, counted on", {}, 1, true],
  ["another state", { state: "break" }, 1, false],
  ["edited minutes", { todayMinutes: 30 }, 1, false],
  ["a hold", { until: now + HOUR }, 1, false],
  ["a zero that is near", { until: now + 2 * MINUTE }, 1, false],
  ["an exact count, a minute out", { todayMinutes: 9.9 }, 1, false],
  ["a leaving", { isLeaving: true }, 1, false],
  ["a return", {}, 2, false],
])("whether %s only renews a checkIn", (_, more, minutesLater, expected) => {
  const update = { ...focus, todayMinutes: 10 + minutesLater, ...more };
  const checkIn = toCheckIn(update, now + minutesLater * MINUTE);
  expect(onlyRenews(checkIn, toCheckIn(focus, now))).toBe(expected);
  expect(onlyRenews(checkIn, undefined)).toBe(false);
});
