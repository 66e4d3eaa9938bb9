// What importing a file would do, given the sessions that a phone holds.
import { latestMomentOf } from "../records/records.js";
import { countsFor } from "../storage/sessionShelves.js";
import { dateAt } from "../time/calendar.js";
import { MINUTE, SECOND, wholeMinutes } from "../time/units.js";
import { labelReader } from "./labels.js";
import { roomAround } from "./room.js";
import { inSteps, progressBetween } from "./steps.js";
import { asWritten, timesOf } from "./times.js";

// From the times as written, to the minute, so that neither a spreadsheet, a
// renamed label nor the phone's zone changes it.
function idOf({ start, end, length }, { key }, order) {
  const to = asWritten(end, order);
  const from = start ? asWritten(start, order) : to - length;
  const minutes = wholeMinutes(to) - wholeMinutes(from);
  const second = Math.floor((from % MINUTE) / SECOND);
  return `${key}-${wholeMinutes(from)}-${minutes || `0-${second}`}`;
}

// A file says how long the breaks were, but not when.
function pauseOf({ paused }, { from, to }) {
  if (!paused) return null;
  const at = from + Math.floor((to - from - paused) / 2);
  return { from: at, to: at + paused };
}

function breaksWithin(span, pause) {
  if (!pause) return [];
  const from = Math.max(span.from, pause.from);
  const to = Math.min(span.to, pause.to);
  return from < to ? [{ from, to }] : [];
}

function createTally() {
  const leftOut = {};
  function leaveOut(reason, { number, text }) {
    const tally = (leftOut[reason] ??= { count: 0, row: Infinity });
    tally.count++;
    if (number < tally.row) Object.assign(tally, { row: number, text });
  }
  return { leftOut, leaveOut };
}

/** Gives `place(row)`, for rows in order of their starts: a row's entry, or the { reason } that it has none. */
function placer({ held, accountId, now }) {
  const heldById = new Map(held.map((session) => [session.id, session]));
  const room = roomAround(
    held.filter((session) => countsFor(session, accountId)),
    now,
  );
  const seenIds = new Set();

  // Another account may have imported the same file on this phone.
  function ownId(id) {
    const userId = heldById.get(id)?.userId;
    if (countsFor({ userId }, accountId)) return id;
    return `${id.slice(0, 55)}.${accountId.slice(-8)}`;
  }

  return function place(row) {
    const id = ownId(row.id);
    if (seenIds.has(id)) return { reason: "repeated" };
    seenIds.add(id);
    const known = heldById.get(id);
    if (known && !known.deletedAt) {
      room.fillUpTo(Math.min(row.to, latestMomentOf(known, now)));
      return { reason: "alreadyHere" };
    }
    if (row.to > now) return { reason: "future" };
    if (row.to === row.from) return { reason: "empty" };
    const span = room.find(row);
    if (!span) return { reason: "overlap" };
    room.fillUpTo(span.to);
    return {
      id,
      start: span.from,
      end: span.to,
      breaks: breaksWithin(span, pauseOf(row.record, row)),
      timeZone: row.timeZone,
      plannedMinutes: row.record.plannedMinutes,
      isCopy: Boolean(row.record.id),
      isShortened: span.to - span.from < row.to - row.from,
      deletedVersion: known,
    };
  };
}

function focusOf({ start, end, breaks }) {
  return breaks.reduce((rest, { from, to }) => rest - (to - from), end - start);
}

function datesOf(entries) {
  if (entries.length === 0) return [];
  return [entries[0], entries.at(-1)].map(({ start, timeZone }) =>
    dateAt(start, timeZone),
  );
}

/**
 * Gives the `entries` for importedSessions.js, the `subjects` with
 * the last used last, and a `summary`, in which every other row is `leftOut` under a
 * reason. `file` is from readFile.js, with its `order` settled. `phone` is
 * { held, subjectList, accountId, timeZone, now }, deleted sessions included.
 */
export async function planImport(file, phone, onProgress) {
  const { format, records, order, lacksLabels, lacksSeconds } = file;
  const { timeZone, subjectList } = phone;
  const { leftOut, leaveOut } = createTally();

  const rows = [];
  await inSteps(records, progressBetween(0, 0.6, onProgress), (record) => {
    const times = record.reason ? record : timesOf(record, { order, timeZone });
    if (times.reason) return leaveOut(times.reason, record);
    rows.push({
      record,
      id: record.id ?? idOf(record, format, order),
      ...times,
    });
  });
  rows.sort((a, b) => a.from - b.from || b.to - a.to);

  const place = placer(phone);
  const subjectOf = labelReader(subjectList);
  const [entries, lastUses, cutLabels] = [[], new Map(), new Set()];
  let doubtfulLabelCount = 0;
  await inSteps(rows, progressBetween(0.6, 1, onProgress), (row) => {
    const entry = place(row);
    if (entry.reason) return leaveOut(entry.reason, row.record);
    const { name, isCut } = subjectOf(row.record.label);
    entries.push(Object.assign(entry, { subject: name }));
    if (name) lastUses.set(name, entry.start);
    if (row.record.hasDoubtfulLabel) doubtfulLabelCount++;
    if (isCut) cutLabels.add(row.record.label);
  });

  const subjects = [...lastUses.keys()].sort(
    (a, b) => lastUses.get(a) - lastUses.get(b),
  );
  const isLocal = ({ record }) =>
    !record.timeZone && record.end.offset === null;
  return {
    entries,
    subjects,
    summary: {
      source: format.name,
      count: entries.length,
      focusTime: entries.reduce((sum, entry) => sum + focusOf(entry), 0),
      dates: datesOf(entries),
      assumedZone: rows.some(isLocal) ? timeZone : null,
      shortenedCount: entries.filter(({ isShortened }) => isShortened).length,
      subjectCount: subjects.length,
      cutLabelCount: cutLabels.size,
      doubtfulLabelCount,
      lacksLabels,
      lacksSeconds,
      leftOut,
    },
  };
}
