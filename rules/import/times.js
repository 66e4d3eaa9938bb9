// A record's stamps as instants.
import { EARLIEST_INSTANT } from "../input/fields.js";
import { LONGEST_SESSION } from "../sessions/session.js";
import { instantAt, offsetAt, withRepeat } from "../time/calendar.js";
import { MINUTE, SECOND, wholeMinutes } from "../time/units.js";
import { zoneOfOffset } from "../time/zones.js";

// A spreadsheet may drop the seconds, and our export rounds lengths down.
const SLACK = MINUTE + 2 * SECOND;

/** A stamp's instant, or its reading in UTC if it has no offset. It is the same on every phone. */
export function asWritten({ dates, time, offset }, order) {
  return Date.parse(dates[order]) + time - (Number(offset) || 0);
}

function instantsOf(stamp, { order, timeZone }) {
  if (stamp.offset !== null) return [asWritten(stamp, order)];
  const { dates, time } = stamp;
  const minute = instantAt(dates[order], wholeMinutes(time), timeZone);
  return withRepeat(minute + (time % MINUTE), timeZone);
}

function spanBetween({ start, end, length, likelyLength }, place) {
  const starts = instantsOf(start, place);
  const misfit = ({ from, to }) =>
    Math.abs(to - from - (length ?? likelyLength ?? 0));
  const [best] = instantsOf(end, place)
    .flatMap((to) => starts.map((from) => ({ from, to })))
    .filter(({ from, to }) => from <= to)
    .sort((a, b) => misfit(a) - misfit(b));
  if (best) return best;
  // A start in an hour that clocks skipped has moved on, perhaps past its end.
  const shown = asWritten(end, place.order) - asWritten(start, place.order);
  return { from: starts[0], to: starts[0] + shown };
}

function spanOf(record, place) {
  const { start, end, length } = record;
  if (!start) {
    const [to] = instantsOf(end, place);
    return { from: to - length, to };
  }
  if (!end) {
    const [from] = instantsOf(start, place);
    return { from, to: from + length };
  }
  const { from, to } = spanBetween(record, place);
  if (length === undefined) return { from, to };
  const disagrees = Math.abs(to - from - length) > SLACK;
  return { from, to: from + length, disagrees };
}

// A day stays as it was lived, so an offset that isn't the phone's is kept.
function zoneOf({ offset }, instant, timeZone) {
  const isForeign =
    typeof offset === "number" && offset !== offsetAt(instant, timeZone);
  return isForeign ? zoneOfOffset(offset) : timeZone;
}

/**
 * A record's { from, to, timeZone }, or the { reason } why it can't be a
 * session. Times with no offset or zone of their own are read in `timeZone`.
 */
export function timesOf(record, { order, timeZone: phoneZone }) {
  const timeZone = record.timeZone ?? phoneZone;
  const { from, to, disagrees } = spanOf(record, { order, timeZone });
  if (disagrees) return { reason: "disagrees" };
  if (to < from) return { reason: "backwards" };
  if (to - from > LONGEST_SESSION) return { reason: "tooLong" };
  if (from < EARLIEST_INSTANT) return { reason: "badTime" };
  return {
    from,
    to,
    timeZone: zoneOf(record.start ?? record.end, from, timeZone),
  };
}
