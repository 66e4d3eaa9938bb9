import { Refusal } from "../../rules/api/refusals.js";
import { isUnavailable } from "../database/openDatabase.js";

const REFUSAL_OF_STATUS = {
  403: "not_found",
  404: "not_found",
  413: "too_large",
  415: "not_json",
};

/** Logs an error. Only its stack, since a database's details can quote an email or hash. */
export function logError(error) {
  console.error(
    isUnavailable(error)
      ? `The database is unavailable: ${error.message}`
      : error.stack,
  );
}

/** What to tell a client about any error. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (REFUSAL_OF_STATUS[error.statusCode])
    return new Refusal(REFUSAL_OF_STATUS[error.statusCode]);
  if (error.statusCode < 500)
    return new Refusal("invalid", { message: error.message.slice(0, 200) });
  if (isUnavailable(error)) return new Refusal("busy", { retryAfter: 1 });
  logError(error);
  return new Refusal("server_error");
}
