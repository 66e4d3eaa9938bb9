import { LRUCache } from "lru-cache";

import { Refusal } from "../../rules/api/refusals.js";
import { MINUTE } from "../../rules/time/units.js";
import { faultOf } from "../database/faults.js";

const REFUSAL_OF_STATUS = {
  403: "not_found",
  404: "not_found",
  413: "too_large",
  415: "not_json",
};

// A fault is logged as it begins, and again only after five minutes without it.
const ongoingFaults = new LRUCache({ max: 10, ttl: 5 * MINUTE });

/** Only the stack, since a database's details can quote an email or hash. So can a message about a bad value. */
function describeBug({ name, code, message, stack }) {
  const quotesValue = /^(Vali|Syntax)Error$/.test(name) || /^22...$/.test(code);
  return quotesValue
    ? stack.replace(message, () => message.replace(/".*"/s, "…"))
    : stack;
}

/** Logs an error, and the `place` where it happened. */
export function logError(error, place = "live updates") {
  const fault = faultOf(error);
  if (!fault) return console.error(`In ${place}: ${describeBug(error)}`);
  if (!ongoingFaults.has(fault)) {
    console.error(
      `In ${place}: The database ${fault.cause}: ${error.message || error.code}`,
    );
  }
  ongoingFaults.set(fault, true);
}

/** What to tell a client about any error. `place` is the route's pattern, never its address. */
export function toRefusal(error, place) {
  if (error instanceof Refusal) return error;
  if (REFUSAL_OF_STATUS[error.statusCode])
    return new Refusal(REFUSAL_OF_STATUS[error.statusCode]);
  if (error.statusCode < 500)
    return new Refusal("invalid", { message: error.message.slice(0, 200) });
  logError(error, place);
  const fault = faultOf(error);
  if (!fault) return new Refusal("server_error");
  const { message } = fault;
  return new Refusal("busy", { retryAfter: 1, ...(message && { message }) });
}
