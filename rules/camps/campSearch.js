import * as v from "valibot";

import { cleanText, textSchema } from "../input/text.js";

export const CAMPS_PER_PAGE = 20;
const QUERY_LIMITS = { max: 100 };

const ACCENTS = /[\u0300-\u036f]|\ufe0e|\ufe0f/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// Letters that Unicode doesn't split into a plain letter and an accent.
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "’": "'",
};
const MARKED_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join("")}]`,
  "g",
);

export const SearchSchema = v.object({
  q: v.optional(textSchema("Search", QUERY_LIMITS), ""),
  cursor: v.optional(
    v.pipe(
      v.string("Must be the nextCursor of a search"),
      v.regex(/^\d{0,15}$/, "Must be the nextCursor of a search"),
    ),
    "",
  ),
});

/** The words of a text, without case, accents, width or the kind of kana. */
export function searchWords(text) {
  return cleanText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(MARKED_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    )
    .normalize("NFC")
    .split(/\s+/)
    .filter(Boolean);
}

/** A camp matches a search when this text contains each of its `searchWords`. */
export function searchableText({ name, purpose, description }) {
  return searchWords(`${name} ${purpose} ${description}`).join(" ");
}
