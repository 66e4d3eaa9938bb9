// A session's times as a whole: { start, end, breaks }. Each break is
// { from, to }, and `to` is null for one that was never resumed from.
import { latestMomentOf } from "../records/records.js";
import {
  endOf,
  firstStartOf,
  sessionTime,
  startOf,
  withChanges,
  withEnd,
} from "./session.js";
import { lastHandledAt } from "./sessionMerge.js";

/** Its times, with the breaks that an earlier end has cut off. An open session ends where it has got to. */
export function timesOf(session, now) {
  const edges = session.events
    .filter(({ kind }) => kind === "breakStart" || kind === "breakEnd")
    .map(({ at }) => at)
    .concat(session.trimmedBreaks ?? []);
  return {
    start: startOf(session),
    end: latestMomentOf(session, now),
    breaks: edges.flatMap((from, index) =>
      index % 2 === 0 ? { from, to: edges[index + 1] ?? null } : [],
    ),
  };
}

function edgesFrom(start, breaks) {
  return breaks
    .filter(({ from, to }) => from >= start || (to ?? Infinity) > start)
    .flatMap(({ from, to }) => [Math.max(from, start), to])
    .filter((at) => at !== null);
}

function withIdsOf(earlier, events) {
  const unused = [...earlier];
  return events.map((event) => {
    const index = unused.findIndex(({ kind }) => kind === event.kind);
    return index < 0 ? event : { ...event, id: unused.splice(index, 1)[0].id };
  });
}

function leftOpen({ trimmedBreaks, ...begun }, was, { now, newId }) {
  const edges = trimmedBreaks.map((at, index) => ({
    id: newId(),
    kind: index % 2 === 0 ? "breakStart" : "breakEnd",
    at,
  }));
  const events = [...begun.events, ...edges];
  const correctedAt = Math.max(sessionTime(was, now), lastHandledAt(was) + 1);
  return withChanges(begun, { events, correctedAt }, now);
}

/**
 * The session edited to have some times. With a null `end`, an open one runs on.
 * Breaks before the start are dropped, and those past the end wait as with `withEnd`.
 */
export function withTimes(session, { start, end, breaks }, moment) {
  const begun = {
    ...session,
    ...(start !== startOf(session) && {
      firstStartedAt: firstStartOf(session),
    }),
    events: [{ ...session.events[0], at: start }],
    trimmedBreaks: edgesFrom(start, breaks),
  };
  const edited =
    end === null
      ? leftOpen(begun, session, moment)
      : withEnd(begun, end, moment);
  return { ...edited, events: withIdsOf(session.events, edited.events) };
}

/** The times that a session would have, had it stayed as it was `before` a correction `at` some moment of its run. */
export function timesWithoutCorrection(session, before, at) {
  const then = sessionTime(before, at);
  const { breaks } = timesOf(session, at);
  const later = breaks.filter(({ from }) => from > then);
  const lasting = breaks.find(
    ({ from, to }) => from <= then && (to ?? Infinity) > then,
  );
  const resumedAt = lasting ? lasting.to : (later[0]?.from ?? null);
  const earlier = timesOf(before, at).breaks.map(({ from, to }) => ({
    from,
    to: to ?? resumedAt,
  }));
  return {
    start: startOf(before),
    end: endOf(session),
    breaks: [...earlier, ...later],
  };
}
