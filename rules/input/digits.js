const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;
const DIGIT = /\p{Nd}/u;
// Right-to-left keyboards and pasted text put these around numbers.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DECIMAL_POINT = /\u066b/g;

// Unicode keeps every script's digits in a run from zero to nine.
function valueOf(digit) {
  const code = digit.codePointAt(0);
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
}

/** Typed text at its plain width, with the digits of any script as 0–9. */
export function withPlainDigits(text) {
  return text
    .normalize("NFKC")
    .replace(DIRECTION_MARKS, "")
    .replace(ARABIC_DECIMAL_POINT, ".")
    .replace(OTHER_DIGITS, valueOf);
}
