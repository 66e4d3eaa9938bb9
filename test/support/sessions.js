// Sessions for tests and benchmarks, in the shape of rules/sessions/session.js.
import { randomUUID } from "node:crypto";

import { DAY, MINUTE } from "../../rules/time/units.js";

/** An instant from Tokyo's clock: "09:00" on 2027-01-12, or with a date in front. */
export function tokyo(time) {
  return Date.parse(
    `${time.includes("T") ? time : `2027-01-12T${time}`}+09:00`,
  );
}

/** A session from its `start`, `breaks` as [from, to?] and `end`; open without an end. */
export function sessionOf({ start, breaks = [], end, ...fields }) {
  const times = [
    ["start", start],
    ...breaks.flatMap(([from, to]) => [
      ["breakStart", from],
      ["breakEnd", to],
    ]),
    ["finish", end],
  ].filter(([, at]) => at !== undefined);
  return {
    id: randomUUID(),
    userId: null,
    mode: fields.plannedMinutes ? "remaining" : "countUp",
    plannedMinutes: null,
    breakMinutes: 5,
    timeZone: "Asia/Tokyo",
    updatedAt: times.at(-1)[1],
    deletedAt: null,
    restoredAt: null,
    syncedAt: null,
    events: times.map(([kind, at]) => ({ id: randomUUID(), kind, at })),
    ...fields,
  };
}

/** `count` sessions of varied length, eight a day with a break each, all ended `before` an instant. */
export function longHistory(count, before, fields) {
  return Array.from({ length: count }, (_, index) => {
    const start =
      before - Math.floor(index / 8) * DAY - ((index % 8) + 1) * 70 * MINUTE;
    const after = (minutes) => start + minutes * MINUTE;
    return sessionOf({
      start,
      breaks: [[after(3), after(8)]],
      end: after(10 + ((index * 7) % 45)),
      ...fields,
    });
  }).reverse();
}
