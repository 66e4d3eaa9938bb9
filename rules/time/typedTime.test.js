import fc from "fast-check";

import { holds } from "../../test/support/properties.js";
import { wallClockAt } from "./calendar.js";
import { readTypedTime } from "./typedTime.js";
import { MINUTE } from "./units.js";

const shown = (minutes, pattern = "HH:mm") =>
  wallClockAt(minutes * MINUTE, "UTC").format(pattern);
const read = (text, uses24Hours = true) =>
  readTypedTime(text, { uses24Hours }).map((minutes) => shown(minutes));

test.each([
  [
    "09:05",
    [
      "9:05",
      "0905",
      "905",
      " 9.05 ",
      "9 05",
      "9h05",
      "９：０５",
      "０９０５",
      "9:05 AM",
      "9:05:00",
      "9時5分",
      "午前9:05",
    ],
  ],
  [
    "21:05",
    [
      "21:05",
      "2105",
      "9:05 pm",
      "9:05p",
      "905 P.M.",
      "9:05\u202fPM",
      "９：０５ｐｍ",
      "午後9時05分",
      "오후 9시 5분",
      "21:05 pm",
    ],
  ],
  ["12:10", ["١٢:١٠", "۱۲:۱۰", "१२:१०", "\u200f١٢٫١٠ م"]],
  ["00:00", ["0", "00:00", "12 am"]],
  ["12:00", ["12", "12pm", "12h"]],
])("%s is read from the ways people type it", (time, spellings) => {
  for (const text of spellings)
    expect([text, read(text)]).toEqual([text, [time]]);
});

test.each([
  "",
  "soon",
  "24:00",
  "9:60",
  "9:5",
  "13:00 am",
  "9:05 am pm",
  "-9:05",
  "12345",
])("“%s” is not a time", (text) => expect(read(text)).toEqual([]));

test("on a 12-hour clock a bare time can be either half of the day", () => {
  expect(read("9:05", false)).toEqual(["09:05", "21:05"]);
  expect(read("0905", false)).toEqual(["09:05"]);
  expect(read("21:05", false)).toEqual(["21:05"]);
});

test("every time that the app shows reads back as itself", () =>
  holds(
    fc.property(fc.nat(1439), fc.boolean(), (minutes, uses24Hours) => {
      const text = shown(minutes, uses24Hours ? "HH:mm" : "h:mm a");
      expect(readTypedTime(text, { uses24Hours })).toEqual([minutes]);
    }),
  ));
