// Whether a file's dates have the day, the month or the year first.
import { BackupError } from "../backup/format.js";
import { DAY } from "../time/units.js";
import { DATE_ORDERS } from "./stamps.js";

function distinctDates(records) {
  const byText = new Map();
  for (const { number, start, end } of records) {
    for (const stamp of [start, end]) {
      if (stamp && !byText.has(stamp.written))
        byText.set(stamp.written, { ...stamp, number });
    }
  }
  return [...byText.values()];
}

function ordersReadingAll(stamps) {
  let orders = Object.keys(DATE_ORDERS);
  let telling;
  for (const stamp of stamps) {
    const left = orders.filter((order) => stamp.dates[order]);
    if (left.length === 0) {
      throw new BackupError(
        `Its dates mix day first and month first: row ${telling.number} has ${telling.written}, and row ${stamp.number} has ${stamp.written}. Write them all one way, or export it again.`,
      );
    }
    if (left.length < orders.length) telling = stamp;
    orders = left;
  }
  return orders;
}

// In the wrong order, a session that runs past midnight lasts a month.
function ordersWithShortNights(records, orders) {
  const nights = records.filter(
    ({ start, end }) =>
      start && end && start.written !== end.written && end.time < start.time,
  );
  const fitting = orders.filter((order) =>
    nights.every(
      ({ start, end, likelyLength }) =>
        !(likelyLength > DAY) &&
        Date.parse(end.dates[order]) - Date.parse(start.dates[order]) === DAY,
    ),
  );
  return fitting.length > 0 ? fitting : orders;
}

/**
 * Gives the `order` that the whole file shows, or else a `question`: a date as
 * it is `written`, and its `readings`, each { order, date }. Throws a BackupError
 * if no one order reads them all.
 */
export function settleDateOrder(records) {
  const stamps = distinctDates(records);
  const orders = ordersWithShortNights(records, ordersReadingAll(stamps));
  const meanings = ({ dates }) =>
    new Set(orders.map((order) => dates[order])).size;
  const [doubtful] = stamps
    .filter((stamp) => meanings(stamp) > 1)
    .sort((a, b) => meanings(b) - meanings(a));
  if (!doubtful) return { order: orders[0] };
  const { written, dates } = doubtful;
  const readings = orders.map((order) => ({ order, date: dates[order] }));
  return { question: { written, readings } };
}
