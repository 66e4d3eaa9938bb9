// A session's times as a whole: { start, end, breaks }. Each break is
// { from, to }, and `to` is null for one that was never resumed from.
import { latestMomentOf } from "../records/records.js";
import { firstStartOf, startOf, withEnd } from "./session.js";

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

/**
 * The session edited to have some times, which finishes an open one. Breaks
 * before the start are dropped, and those past the end wait as with `withEnd`.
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
  const edited = withEnd(begun, end, moment);
  return { ...edited, events: withIdsOf(session.events, edited.events) };
}
