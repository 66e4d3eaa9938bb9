import * as v from "valibot";

import { describeIssues } from "../input/fields.js";
import { Refusal } from "./refusals.js";

/** A request's input as its schema reads it, or a thrown `invalid` refusal. */
export function readRequest(schema, input = {}) {
  if (typeof input !== "object" || input === null || Array.isArray(input)) {
    throw new Refusal("invalid", { message: "Must be a JSON object" });
  }
  const { output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (!issues) return output;
  throw new Refusal("invalid", {
    message: describeIssues(issues),
    field: v.getDotPath(issues[0]) ?? undefined,
  });
}
