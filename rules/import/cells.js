// A cell's text as a value, however a spreadsheet has spelt it.
import { withPlainDigits } from "../input/digits.js";

// Spreadsheets translate these.
const YES = /^(true|yes|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const NO = /^(false|no|0|falsch|faux|falso|onwaar)$/i;
const WHOLE_NUMBER = /^(\d{1,9})([.,]00?)?$/;
const THOUSANDS_MARK = /[., '’](?=\d{3}\b)/g;
const FORMULA_GUARD = /^'(?=[=+\-@\t\r])/;

/** How many cells a row has, up to the last that isn't blank. */
export function filledWidth(cells) {
  return cells.findLastIndex((cell) => cell.trim() !== "") + 1;
}

/** True or false, or null for anything else. */
export function readFlag(text) {
  if (YES.test(text)) return true;
  return NO.test(text) ? false : null;
}

/** A whole number, or null. */
export function readWholeNumber(text) {
  const match = withPlainDigits(text).match(WHOLE_NUMBER);
  return match && Number(match[1]);
}

/** Also reads 3,030 and 3.030, so only for a number that something else confirms. */
export function readGroupedNumber(text) {
  return readWholeNumber(withPlainDigits(text).replace(THOUSANDS_MARK, ""));
}

/** Text without the apostrophe that our export puts before a formula. */
export function unguarded(text) {
  return text.replace(FORMULA_GUARD, "");
}
