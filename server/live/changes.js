// What a route can announce once it has written to the database. A change is
// plain data with a `kind`, and every server runs that kind's handler.
import { refreshCamps } from "./refreshCamps.js";
import { refreshPeople } from "./refreshPeople.js";
import { send } from "./rooms.js";

function sendToAccount({ people }, userId, event, message) {
  for (const socket of people.byId.get(userId)?.sockets ?? [])
    send(socket, event, message);
}

// A handler that reads the database waits its turn, so that an older reading can't win.
const CHANGE_HANDLERS = {
  /** A profile, right, block or token changed. */
  account: (live, { userId }) =>
    live.inTurn(() => refreshPeople(live, [userId])),

  /** An account came to or went from some camps. */
  membership: (live, { userId, campIds }) =>
    live.inTurn(async () => {
      await refreshPeople(live, [userId]);
      await refreshCamps(live, campIds);
    }),

  /** A camp was edited, counted again or closed. */
  camp: (live, { campId }) => live.inTurn(() => refreshCamps(live, [campId])),

  /** A member added a log. */
  footprint: (live, { footprint }) =>
    live.inTurn(() => refreshCamps(live, [footprint.campId], footprint)),

  /** A member's footprint got a new spark. */
  spark: (live, { userId, spark }) =>
    sendToAccount(live, userId, "spark:new", { spark }),

  /** A member sent a spark, or took one back. */
  ownSpark: (live, { userId, footprintId, isSparked }) =>
    sendToAccount(live, userId, "spark:own", { footprintId, isSparked }),

  /** One of a member's untold sparks was told, taken back or sent again. */
  untoldSparks: (live, { userId }) =>
    sendToAccount(live, userId, "sparks:changed", {}),

  /** One of an account's phones synced a change. */
  sessions: (live, { userId, cursor }) =>
    sendToAccount(live, userId, "sessions:changed", { cursor }),
};

/** Tells this server's sockets of a change. */
export function applyChange(live, change) {
  const handle = CHANGE_HANDLERS[change.kind];
  if (!handle) throw new Error(`No kind of change is called ${change.kind}`);
  return handle(live, change);
}

/** The same for another server's, which during an upgrade may know other kinds. */
export function applyPeerChange(live, change) {
  if (Object.hasOwn(CHANGE_HANDLERS, change.kind)) applyChange(live, change);
}
