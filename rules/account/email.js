// A domain with letters beyond ASCII has two spellings: bücher.example and
// xn--bcher-kva.example. Browsers swap one for the other as people type.
import punycode from "punycode/punycode.js";

/** The one spelling, the readable one, under which a new account is kept. */
export function canonicalEmail(email) {
  const encoded = punycode.toASCII(email);
  try {
    const readable = punycode.toUnicode(encoded);
    return punycode.toASCII(readable) === encoded ? readable : encoded;
  } catch {
    // It begins with xn-- and isn't Punycode, so it has no other spelling.
    return encoded;
  }
}

/**
 * The spellings under which an address may be kept, the given one first:
 * older accounts are kept as they were typed, and two may differ only so.
 */
export function spellingsOfEmail(email) {
  return [...new Set([email, canonicalEmail(email), punycode.toASCII(email)])];
}
