import * as v from "valibot";

import { clamp } from "../input/clamp.js";
import {
  describeIssues,
  InstantSchema,
  NOT_A_LIST,
  wholeNumberSchema,
} from "../input/fields.js";
import { MINUTE, SECOND } from "../time/units.js";
import { lastEvent } from "./session.js";
import { ExchangedSessionSchema } from "./sessionExchange.js";

/** The most that one request may upload. */
export const SYNC_LIMITS = { sessions: 1000, bytes: 4 * 1024 * 1024 };
/** The most sessions that one reply downloads, beside what was uploaded. */
const SYNC_PAGE = 500;
/** How many sessions a phone asks one request to carry each way. `first` suits a slow link. */
export const BATCH_SIZES = { least: 5, first: 50, most: SYNC_PAGE };
const EVENTS_PER_SESSION = 10;
/** A third of the time after which a request is given up. */
const BATCH_TIME = 5 * SECOND;
const BIGGEST_STEP = 4;
export const MOST_SESSIONS_PER_ACCOUNT = 200000;
/** Counted on the sessions as JSON. It leaves room for as many ordinary ones as an account may have. */
export const MOST_SESSION_BYTES_PER_ACCOUNT = 250 * 1000 * 1000;
/** How far ahead of the server's clock a phone's may be. */
export const CLOCK_TOLERANCE = 10 * MINUTE;

const REJECTIONS = {
  in_future: "This session is ahead of the server's clock",
  other_account: "This session belongs to another account",
  too_many_sessions:
    "An account can hold at most 200,000 sessions, or 250 MB of them",
};

/** Sessions are read one by one, so that a bad one doesn't hold up the rest. */
export const SyncSchema = v.object({
  sessions: v.nullish(
    v.pipe(
      v.custom(Array.isArray, NOT_A_LIST),
      v.maxLength(
        SYNC_LIMITS.sessions,
        `At most ${SYNC_LIMITS.sessions} sessions in one request`,
      ),
    ),
    () => [],
  ),
  cursor: v.nullish(
    v.pipe(
      v.string("Must be the cursor of an earlier sync"),
      v.regex(
        /^([\w-]{1,64}:\d{1,16})?$/,
        "Must be the cursor of an earlier sync",
      ),
    ),
    "",
  ),
  limit: v.nullish(
    wholeNumberSchema("Limit", { min: 1, max: SYNC_PAGE }),
    SYNC_PAGE,
  ),
});

/** Up to `size` leading sessions: fewer if they have many events, and always at least one. */
export function takeBatch(sessions, size) {
  const batch = [];
  let events = 0;
  for (const session of sessions.slice(0, size)) {
    events += session.events.length;
    if (events > size * EVENTS_PER_SESSION && batch.length > 0) break;
    batch.push(session);
  }
  return batch;
}

/** The size to follow a full batch that `took` so long. A failed one took Infinity. */
export function nextBatchSize(size, took) {
  const step = Math.min(
    BIGGEST_STEP,
    Math.max(1 / BIGGEST_STEP, BATCH_TIME / Math.max(took, 1)),
  );
  const { least, most } = BATCH_SIZES;
  return clamp(Math.ceil(size * step), least, most);
}

/** An entry of a reply's `rejected` list. Only `in_future` is worth sending again. */
export function rejection(id, error, message = REJECTIONS[error]) {
  return {
    id: typeof id === "string" ? id.slice(0, 64) : null,
    error,
    message,
  };
}

// How far the session's own clock is ahead of the server's, for the other devices to follow.
function clockOf({ clockTime }, now) {
  const { success, output } = v.safeParse(InstantSchema, clockTime);
  return success ? { clockAhead: output - now } : {};
}

function readOne(sent, { userId, now }) {
  const { output, issues } = v.safeParse(ExchangedSessionSchema, sent, {
    abortEarly: true,
  });
  if (issues) return rejection(sent?.id, "invalid", describeIssues(issues));
  if ((output.userId ?? userId) !== userId) {
    return rejection(output.id, "other_account");
  }
  if (lastEvent(output).at > now + CLOCK_TOLERANCE) {
    return rejection(output.id, "in_future");
  }
  return { ...output, ...clockOf(sent, now), userId, syncedAt: null };
}

/** Sorts an upload into the `accepted` sessions, now the account's, and the `rejected`. */
export function readUpload(sentSessions, { userId, now }) {
  const results = sentSessions.map((sent) => readOne(sent, { userId, now }));
  return {
    accepted: results.filter(({ error }) => !error),
    rejected: results.filter(({ error }) => error),
  };
}

/** The cursor that stands for an account's changes up to a version number. */
export function cursorAt(userId, version) {
  return `${userId}:${version}`;
}

/** The version that a cursor stands for. Another account's cursor starts afresh. */
export function versionOfCursor(userId, cursor) {
  const [owner, version] = cursor.split(":");
  return owner === userId ? Number(version) : 0;
}
