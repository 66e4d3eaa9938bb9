import * as v from "valibot";

import { readTypedNumber } from "./fields.js";
import { asStored, cleanText, textSchema, visibleLength } from "./text.js";

const FAMILY = "👨‍👩‍👧‍👦";
const schema = textSchema("Comment", { min: 1, max: 40 });
const problemWith = (text) => v.safeParse(schema, text).issues?.[0].message;

test("a limit counts the characters that a reader sees", () => {
  const full = "あ".repeat(39) + FAMILY;
  expect(visibleLength(full)).toBe(40);
  expect(v.parse(schema, full)).toBe(full);
  expect(problemWith(`あ${full}`)).toBe(
    "Comment can have at most 40 characters",
  );
});

test("marks stacked without end are too long, and blank text is empty", () => {
  expect(problemWith(`a${"\u0301".repeat(5000)}`)).toMatch(/at most 40/);
  expect(problemWith(" \u3000\u200b\r\n")).toBe("Comment can't be empty");
});

test("text is trimmed, composed and kept to one line, in any script", () => {
  expect(cleanText("\ufeff cafe\u0301\r\nau\tlait\0 ")).toBe("café au lait");
  expect(cleanText("one\r\ntwo", { isMultiline: true })).toBe("one\ntwo");
  expect(cleanText("Лиса🦊勉強")).toBe("Лиса🦊勉強");
});

test("numbers are read as people type them", () => {
  expect(
    [" 25 ", "２５", "025", "", "2 5", "1e1", "-5"].map(readTypedNumber),
  ).toEqual([25, 25, 25, NaN, NaN, NaN, NaN]);
});

test("digits of every script are read", () => {
  expect(readTypedNumber("٣٠")).toBe(30);
  for (const numberingSystem of "arab arabext deva beng thai mymr khmr tibt adlm".split(
    " ",
  )) {
    const typed = (9876543210).toLocaleString("en", {
      numberingSystem,
      useGrouping: false,
    });
    expect([typed, readTypedNumber(typed)]).toEqual([typed, 9876543210]);
  }
});

test.each(["\u3164", "\u200d", "\u2800 \uffa0", "\ufe0f\u00ad", "\u{e0041}"])(
  "invisible text (%#) is empty when typed, and kept when already stored",
  (text) => {
    expect(problemWith(text)).toBe("Comment can't be empty");
    expect(v.parse(textSchema("Bio", { max: 60 }), text)).toBe("");
    expect(v.parse(asStored(schema), text)).toBe(text);
  },
);

test("joiners inside words and emoji stay", () => {
  for (const text of ["می\u200cخواهم", "❤️", FAMILY])
    expect(v.parse(schema, text)).toBe(text);
});
