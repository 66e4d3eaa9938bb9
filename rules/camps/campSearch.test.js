import fc from "fast-check";

import { searchableText, searchWords } from "./campSearch.js";

test.each([
  ["CAFÉ", "cafe"],
  ["ＴＯＥＩＣ　９００", " toeic 900 "],
  ["Straße", "STRASSE"],
  ["Łódź", "lodz"],
  ["İstanbul", "ıstanbul"],
  ["ΟΔΟΣ", "οδοσ"],
  ["ﾌﾟﾛｸﾞﾗﾑ", "ぷろぐらむ"],
  ["writer’s", "writer's"],
])("%s reads as %s", (first, second) => {
  expect(searchWords(first)).toEqual(searchWords(second));
});

test("voiced kana stay apart from plain ones", () => {
  expect(searchWords("がく")[0]).not.toContain("か");
});

test("a camp is always found by its own name, composed or not", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => {
      const text = searchableText({ name, purpose: "Work", description: "" });
      return searchWords(name.normalize("NFD")).every((word) =>
        text.includes(word),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
