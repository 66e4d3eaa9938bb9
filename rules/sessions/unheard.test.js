import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { focusOnDate } from "../records/days.js";
import { MINUTE } from "../time/units.js";
import { hasUnheardMinutes, vouchedFor } from "./unheard.js";

const [TODAY, NOW] = ["2027-01-12", tokyo("12:05")];
const start = tokyo("09:00");

test.each([
  ["running", { start }, true],
  ["past its zero", { start, plannedMinutes: 25 }, true],
  ["on a break", { start, breaks: [[tokyo("09:05")]] }, false],
  ["only just begun", { start: tokyo("12:04:30") }, false],
  ["of another day", { start: tokyo("2027-01-11T09:00") }, false],
])("whether a session %s has unheard minutes today", (_, fields, expected) => {
  expect(hasUnheardMinutes(sessionOf(fields), TODAY, NOW)).toBe(expected);
});

test("an open session counts past its last event only if vouched for, or no list is given", () => {
  const open = sessionOf({ start, breaks: [[tokyo("09:05"), tokyo("09:10")]] });
  const minutes = (ids) =>
    focusOnDate(vouchedFor([open], ids), TODAY, NOW) / MINUTE;
  expect([[], [open.id], undefined].map(minutes)).toEqual([5, 180, 180]);
});
