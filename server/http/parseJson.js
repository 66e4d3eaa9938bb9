import { parse } from "secure-json-parse";

import { Refusal } from "../../rules/api/refusals.js";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** What a body's bytes say, or a thrown `invalid` refusal. */
export function parseJson(bytes) {
  try {
    return parse(utf8.decode(bytes));
  } catch {
    throw new Refusal("invalid", {
      message: "The body is not valid JSON in UTF-8",
    });
  }
}
