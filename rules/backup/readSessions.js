// Joins a backup's two lists, of sessions and of events, into sessions.
import * as v from "valibot";

import { describeIssues, InstantSchema } from "../input/fields.js";
import { EVENT_KINDS, isFinished } from "../sessions/session.js";
import { ExchangedSessionSchema } from "../sessions/sessionExchange.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { BackupError } from "./format.js";

const SESSIONS_PER_STEP = 1000;

// These repeat what the events say, and the events are believed.
const SummarySchema = v.object(
  {
    startedAt: v.optional(InstantSchema),
    endedAt: v.nullish(InstantSchema),
    state: v.optional(
      v.picklist(
        ["running", "onBreak", "finished"],
        "Must be running, onBreak or finished",
      ),
    ),
  },
  "Must be a session",
);

function refusal(place, issue) {
  const joint = issue.path?.length ? "." : ": ";
  return new BackupError(place + joint + describeIssues([issue]));
}

function groupedBySession(events) {
  const groups = new Map();
  for (const event of events) {
    if (!groups.has(event.sessionId)) groups.set(event.sessionId, []);
    groups.get(event.sessionId).push(event);
  }
  return groups;
}

// Time alone can't order events that share an instant, so breaks are paired off.
function inOrder(events) {
  const timeOf = ({ at }) => v.parse(v.fallback(InstantSchema, 0), at);
  const [starts, breakStarts, breakEnds, finishes] = EVENT_KINDS.map((kind) =>
    events
      .filter((event) => event.kind === kind)
      .sort((a, b) => timeOf(a) - timeOf(b)),
  );
  return [
    ...starts,
    ...breakStarts.flatMap((event, index) => [
      event,
      ...breakEnds.slice(index, index + 1),
    ]),
    ...breakEnds.slice(breakStarts.length),
    ...finishes,
    ...events.filter(({ kind }) => !EVENT_KINDS.includes(kind)),
  ];
}

// An older app lists a session twice if another device has moved its start
// into the next month or the last. Each version's events follow its start.
function eventsOfVersion(record, events) {
  const starts = events.filter(({ kind }) => kind === "start");
  const own = starts.findIndex(({ at }) => at === record.startedAt);
  if (starts.length !== 2 || starts[0].at === starts[1].at || own < 0)
    return events;
  const second = events.indexOf(starts[1]);
  return own === 0 ? events.slice(0, second) : events.slice(second);
}

function repeatedIds(records) {
  const [seen, repeated] = [new Set(), new Set()];
  for (const record of records)
    (seen.has(record?.id) ? repeated : seen).add(record?.id);
  return repeated;
}

function readSession(record, place, ownEvents, allEvents) {
  const summary = v.safeParse(SummarySchema, record);
  if (summary.issues) throw refusal(place, summary.issues[0]);
  const { output, issues } = v.safeParse(
    ExchangedSessionSchema,
    { ...record, events: inOrder(ownEvents) },
    { abortEarly: true },
  );
  if (issues) {
    const [field, event, ...path] = issues[0].path ?? [];
    if (field?.key !== "events" || !event) throw refusal(place, issues[0]);
    const eventPlace = `events.${allEvents.indexOf(event.value)}`;
    throw refusal(eventPlace, { ...issues[0], path });
  }
  const { endedAt, state } = summary.output;
  if ((endedAt || state === "finished") && !isFinished(output))
    throw new BackupError(`${place}: It has ended, but has no finish event`);
  return output;
}

/** The sessions of a backup, in the shape of session.js. Throws a BackupError naming the field at fault. */
export async function readSessions(
  { sessions, events },
  { timeZone, onProgress },
) {
  const groups = groupedBySession(events);
  const repeated = repeatedIds(sessions);
  const read = new Map();
  for (const [index, record] of sessions.entries()) {
    const place = `sessions.${index}`;
    const group = groups.get(record?.id) ?? [];
    const ownEvents = repeated.has(record?.id)
      ? eventsOfVersion(record, group)
      : group;
    const twin = read.get(record?.id);
    if (twin && ownEvents === group)
      throw new BackupError(`${place}.id: An earlier session has the same id`);
    const session = readSession(record, place, ownEvents, events);
    read.set(
      session.id,
      mergeVersions(twin, {
        ...session,
        timeZone: session.timeZone ?? timeZone,
      }),
    );
    if (read.size % SESSIONS_PER_STEP === 0)
      await onProgress?.(read.size / sessions.length);
  }
  const stray = events.findIndex(({ sessionId }) => !read.has(sessionId));
  if (stray >= 0)
    throw new BackupError(`events.${stray}.sessionId: No session has this id`);
  return [...read.values()].filter(({ deletedAt }) => !deletedAt);
}
