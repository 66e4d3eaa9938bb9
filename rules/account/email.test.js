import { canonicalEmail, spellingsOfEmail } from "./email.js";

const [READABLE, ENCODED] = [
  "o'neil@bücher.example",
  "o'neil@xn--bcher-kva.example",
];

test("both spellings of a domain are one address, and the typed one is tried first", () => {
  expect([READABLE, ENCODED].map(canonicalEmail)).toEqual([READABLE, READABLE]);
  expect(spellingsOfEmail(READABLE)).toEqual([READABLE, ENCODED]);
  expect(spellingsOfEmail(ENCODED)).toEqual([ENCODED, READABLE]);
});

test.each([
  "fox@example.com",
  "xn--bcher-kva@example.com",
  "fox@xn--example-.com",
  "fox@xn--!.example",
])("%s has no other spelling", (email) => {
  expect(spellingsOfEmail(email)).toEqual([email]);
});
