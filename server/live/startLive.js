import { Server } from "socket.io";

import { MOST_SOCKET_MESSAGE_BYTES } from "../../rules/api/limits.js";
import {
  isHeld,
  checkInAfterSync,
  toCheckIn,
} from "../../rules/presence/presence.js";
import { dateAt } from "../../rules/time/calendar.js";
import { SECOND } from "../../rules/time/units.js";
import { findCampIdsToRecount, recountCampById } from "../camps/recount.js";
import { chunksOf } from "../database/chunks.js";
import { logError } from "../http/toRefusal.js";
import { acceptSockets } from "./acceptSockets.js";
import { loadHeldCheckIns, saveHeldCheckIns } from "./heldCheckIns.js";
import { joinPeers, NO_PEERS } from "./peers.js";
import { createPeople } from "./people.js";
import { announceFire, refreshCamps } from "./refreshCamps.js";
import { refreshPeople } from "./refreshPeople.js";
import { createRooms } from "./rooms.js";
import { createRoster } from "./roster.js";
import { createTurns, repeat } from "./turns.js";

const SOCKET_OPTIONS = {
  transports: ["websocket"],
  serveClient: false,
  // Pings are a good part of an idle member's cost. Proxies allow a minute of silence.
  pingInterval: 45 * SECOND,
  maxHttpBufferSize: MOST_SOCKET_MESSAGE_BYTES,
};

/** Starts the live side of a server: presence, fires and word of changes. */
export async function startLive(services, { reviewEvery }) {
  const { db, pool, now } = services;
  const io = new Server(SOCKET_OPTIONS);
  const changedHolds = new Set();
  const rooms = createRooms(io);
  const roster = createRoster({ rooms, now });
  const people = createPeople({
    rooms,
    roster,
    now,
    onHoldChanged: (id) => changedHolds.add(id),
  });
  const live = { ...services, io, rooms, roster, people };
  const inTurn = createTurns();
  const stopping = new AbortController();
  let batch = null;

  /** Refreshes a person, together with the others who are waiting for it. */
  function refresh(userId) {
    if (!batch || batch.ids.size >= 500) {
      const ids = new Set();
      const done = inTurn(() => {
        if (batch?.ids === ids) batch = null;
        return refreshPeople(live, [...ids]);
      });
      batch = { ids, done };
    }
    batch.ids.add(userId);
    return batch.done;
  }

  function takeCheckIn(userId, checkIn) {
    const person = people.meet(userId);
    people.setCheckIn(person, checkIn);
    if (!person.account) return refresh(userId);
  }

  function takePeerCheckIns(checkIns) {
    for (const [userId, checkIn] of checkIns) {
      const held = people.byId.get(userId)?.checkIn;
      if (!held || held.checkedInAt <= checkIn.checkedInAt)
        takeCheckIn(userId, checkIn);
    }
  }

  function publishCheckIn(userId, checkIn) {
    peers.shareCheckIn(userId, checkIn, people.byId.get(userId)?.checkIn);
    return takeCheckIn(userId, checkIn);
  }

  function tellOfSync({ userId, cursor }) {
    for (const socket of people.byId.get(userId)?.sockets ?? [])
      socket.emit("sessions:changed", { cursor });
  }

  function applyChange({ userIds = [], campIds = [], footprint, synced }) {
    if (synced) return Promise.resolve(tellOfSync(synced));
    return inTurn(async () => {
      await refreshPeople(live, userIds);
      await refreshCamps(live, campIds, footprint);
    });
  }

  /** Catches what no one announced: a moderator's SQL, or a message lost between servers. */
  async function review() {
    for (const userIds of chunksOf([...people.byId.keys()]))
      await applyChange({ userIds });
    for (const campIds of chunksOf([...rooms.byCampId.keys()]))
      await applyChange({ campIds });
    for (const campId of await findCampIdsToRecount(db, now())) {
      if (stopping.signal.aborted) return;
      await recountCampById(services, campId);
      await applyChange({ campIds: [campId] });
    }
  }

  function tick() {
    people.expireCheckIns();
    for (const room of rooms.byCampId.values()) {
      if (room.fire.fireDate !== dateAt(now(), room.camp.timeZone))
        announceFire(live, room);
    }
  }

  const update = (userId, body) =>
    publishCheckIn(userId, toCheckIn(body, now()));
  const saveHolds = () => saveHeldCheckIns(live, changedHolds);

  takePeerCheckIns(await loadHeldCheckIns(db));
  changedHolds.clear();
  const peers = pool
    ? joinPeers(live, {
        listCheckIns: () =>
          [...people.byId.values()]
            .filter(({ checkIn }) => checkIn)
            .map(({ id, checkIn }) => [id, checkIn]),
        onCheckIns: takePeerCheckIns,
        onChange: applyChange,
        onGap: () => review().catch(logError),
      })
    : NO_PEERS;
  acceptSockets(live, { update, refresh });
  const chores = [
    repeat(tick, Math.min(SECOND, reviewEvery), stopping.signal),
    repeat(saveHolds, SECOND, stopping.signal),
    repeat(review, reviewEvery, stopping.signal),
  ];

  return {
    attach: (httpServer) => io.attach(httpServer),
    update,
    presenceOf: roster.presenceOf,
    leaveRoster: (userId) =>
      update(userId, { state: "idle", todayMinutes: 0, isLeaving: true }),

    /** Tells every server that { userIds, campIds } changed in the database, of a new `footprint`, or that a member `synced`. */
    announce(change) {
      peers.shareChange(change);
      return applyChange(change);
    },

    isHolding(userId) {
      const checkIn = people.byId.get(userId)?.checkIn;
      return Boolean(checkIn) && isHeld(checkIn);
    },

    noteSyncedSession(userId, session) {
      const { checkIn, account } = people.byId.get(userId) ?? {};
      const next =
        account &&
        checkInAfterSync(checkIn, session, {
          timeZone: account.timeZone,
          now: now(),
        });
      if (next) publishCheckIn(userId, next);
    },

    /** Closes the connections without a goodbye, so that clients come back by themselves. */
    dropSockets() {
      io.engine.use((request, response, next) => next(new Error("Closing")));
      for (const { transport } of Object.values(io.engine.clients))
        transport.socket.terminate();
    },

    async close() {
      stopping.abort();
      await Promise.all(chores);
      await peers.close();
      await inTurn(saveHolds);
    },
  };
}
