// A period's focus, shared out among its subjects.
import { focusPieces, startsTouching } from "../records/days.js";
import { startOf } from "../sessions/session.js";
import { MINUTE, wholeMinutes } from "../time/units.js";

// The minutes that rounding down loses go to the subjects that lost most.
function withMinutesAddingUp(shares) {
  const sum = (valueOf) =>
    shares.reduce((total, { time }) => total + valueOf(time), 0);
  const spare = wholeMinutes(sum((time) => time)) - sum(wholeMinutes);
  return [...shares]
    .sort((a, b) => (b.time % MINUTE) - (a.time % MINUTE))
    .map((share, place) => ({
      ...share,
      minutes: wholeMinutes(share.time) + (place < spare ? 1 : 0),
    }));
}

/**
 * { name, time, minutes, totals } for each subject with focus in a period, the
 * longest first and no subject last. `totals` has its milliseconds by date. Time
 * in two sessions counts once, so the minutes add up to the period's. `find` is a subjectFinder.
 */
export function totalsBySubject(period, sessions, { find, now }) {
  const { firstDate, lastDate } = period;
  const { from, to } = startsTouching(firstDate, lastDate);
  const near = sessions.filter(
    (session) => startOf(session) >= from && startOf(session) < to,
  );
  const shares = new Map();
  for (const piece of focusPieces(near, now)) {
    if (piece.date < firstDate || piece.date > lastDate) continue;
    const { name } = find(piece.session.subject);
    if (!shares.has(name))
      shares.set(name, { name, time: 0, totals: new Map() });
    const share = shares.get(name);
    const time = piece.to - piece.from;
    share.time += time;
    share.totals.set(piece.date, (share.totals.get(piece.date) ?? 0) + time);
  }
  return withMinutesAddingUp([...shares.values()]).sort(
    (a, b) => !a.name - !b.name || b.time - a.time,
  );
}
