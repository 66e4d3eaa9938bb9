import { randomUUID } from "node:crypto";

import { MINUTE } from "../../../rules/time/units.js";

const toIso = (time) => new Date(time).toISOString();

/** A session as a client sends it, from [kind, time] pairs. */
export function sentSession(events, fields) {
  return {
    id: randomUUID(),
    mode: "countUp",
    updatedAt: toIso(events.at(-1)[1]),
    events: events.map(([kind, at]) => ({
      id: randomUUID(),
      kind,
      at: toIso(at),
    })),
    ...fields,
  };
}

/** A session of so many minutes that ended at `end`. */
export function finishedSession(end, minutes, fields) {
  const start = new Date(end).getTime() - minutes * MINUTE;
  return sentSession(
    [
      ["start", start],
      ["finish", end],
    ],
    fields,
  );
}
