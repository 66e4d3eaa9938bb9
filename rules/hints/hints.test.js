import { DAY } from "../time/units.js";
import { hintDue } from "./hints.js";

const NEWCOMER = {
  seen: [],
  age: 0,
  isFocusing: false,
  hasFinishedToday: false,
  isNight: false,
  isSignedIn: false,
  canAddFirstLog: false,
};

test.each([
  [{}, null],
  [{ isFocusing: true }, "goal"],
  [{ isFocusing: true, seen: ["goal"] }, null],
  [{ isFocusing: true, isNight: true }, null],
  [{ isFocusing: true, age: 30 * DAY }, null],
  [{ hasFinishedToday: true }, "camps"],
  [{ hasFinishedToday: true, seen: ["camps"] }, null],
  [{ hasFinishedToday: true, isSignedIn: true }, null],
  [{ hasFinishedToday: true, age: 30 * DAY }, null],
  [{ canAddFirstLog: true, age: 30 * DAY }, "fire"],
  [{ canAddFirstLog: true, isNight: true, isFocusing: true }, null],
  [{ canAddFirstLog: true, seen: ["fire"] }, null],
])("with %j the hint is %s", (facts, hint) =>
  expect(hintDue({ ...NEWCOMER, ...facts })).toBe(hint),
);
