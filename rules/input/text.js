import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

// Room for the longest emoji, while refusing marks stacked without end.
const CODE_UNITS_PER_CHARACTER = 16;
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex -- these are what it removes
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069\ufeff]|[\ud800-\udfff]/gu;
// Fillers, joiners and blank patterns: parts of words and emoji, but nothing by themselves.
const INVISIBLE =
  /^[\s\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc\u{1d159}]+$/u;
const emptyIfInvisible = v.transform((text) => text.replace(INVISIBLE, ""));

/** Text as it is stored: trimmed, composed, and on one line unless asked. */
export function cleanText(text, { isMultiline = false } = {}) {
  return text
    .replace(UNPRINTABLE, "")
    .replace(/\r\n|[\r\v\f\u2028\u2029]/g, "\n")
    .replace(isMultiline ? /\t/g : /[\t\n]+/g, " ")
    .normalize("NFC")
    .trim();
}

/** How many characters a reader sees in the text, once it is cleaned. */
export function visibleLength(text) {
  return countGraphemes(cleanText(text, { isMultiline: true }));
}

/** A schema that cleans typed text and limits its visible characters. */
export function textSchema(label, { min = 0, max, isMultiline = false }) {
  const tooLong = `${label} can have at most ${max} characters`;
  const mostCodeUnits = max * CODE_UNITS_PER_CHARACTER;
  return v.pipe(
    v.string(`${label} must be text`),
    v.transform((text) => cleanText(text, { isMultiline })),
    emptyIfInvisible,
    v.minLength(min, `${label} can't be empty`),
    v.check(
      (text) => text.length <= mostCodeUnits && countGraphemes(text) <= max,
      tooLong,
    ),
  );
}

/** A field's schema for what is already stored or backed up, where invisible text stays as it is. */
export function asStored(schema) {
  if (!schema.pipe?.includes(emptyIfInvisible)) return schema;
  return v.pipe(...schema.pipe.filter((step) => step !== emptyIfInvisible));
}
