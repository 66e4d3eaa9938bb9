import { Server } from "socket.io";

import { dateAt } from "../../rules/calendar.js";
import { MOST_SOCKET_MESSAGE_BYTES } from "../../rules/limits.js";
import { isHeld, reportAfterSync, toReport } from "../../rules/presence.js";
import { SECOND } from "../../rules/time.js";
import { findCampIdsToRecount, recountCampById } from "../camps/recount.js";
import { chunksOf } from "../database/chunks.js";
import { logError } from "../http/toRefusal.js";
import { acceptSockets } from "./acceptSockets.js";
import { loadHeldReports, saveHeldReports } from "./heldReports.js";
import { joinPeers, NO_PEERS } from "./peers.js";
import { createPeople } from "./people.js";
import { announceFire, refreshCamps } from "./refreshCamps.js";
import { refreshPeople } from "./refreshPeople.js";
import { createRooms } from "./rooms.js";
import { createScene } from "./scene.js";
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
  const scene = createScene({ rooms, now });
  const people = createPeople({
    rooms,
    scene,
    now,
    onHoldChanged: (id) => changedHolds.add(id),
  });
  const live = { ...services, io, rooms, scene, people };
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

  function takeReport(userId, report) {
    const person = people.meet(userId);
    people.setReport(person, report);
    if (!person.account) return refresh(userId);
  }

  function takePeerReports(reports) {
    for (const [userId, report] of reports) {
      const held = people.byId.get(userId)?.report;
      if (!held || held.reportedAt <= report.reportedAt)
        takeReport(userId, report);
    }
  }

  function publishReport(userId, report) {
    peers.shareReport(userId, report, people.byId.get(userId)?.report);
    return takeReport(userId, report);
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
    people.expireReports();
    for (const room of rooms.byCampId.values()) {
      if (room.fire.fireDate !== dateAt(now(), room.camp.timeZone))
        announceFire(live, room);
    }
  }

  const update = (userId, body) => publishReport(userId, toReport(body, now()));
  const saveHolds = () => saveHeldReports(live, changedHolds);

  takePeerReports(await loadHeldReports(db));
  changedHolds.clear();
  const peers = pool
    ? joinPeers(live, {
        listReports: () =>
          [...people.byId.values()]
            .filter(({ report }) => report)
            .map(({ id, report }) => [id, report]),
        onReports: takePeerReports,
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
    presenceOf: scene.presenceOf,
    leaveScene: (userId) =>
      update(userId, { state: "idle", todayMinutes: 0, isLeaving: true }),

    /** Tells every server that { userIds, campIds } changed in the database, of a new `footprint`, or that a member `synced`. */
    announce(change) {
      peers.shareChange(change);
      return applyChange(change);
    },

    isHolding(userId) {
      const report = people.byId.get(userId)?.report;
      return Boolean(report) && isHeld(report);
    },

    noteSyncedSession(userId, session) {
      const { report, account } = people.byId.get(userId) ?? {};
      const next =
        account &&
        reportAfterSync(report, session, {
          timeZone: account.timeZone,
          now: now(),
        });
      if (next) publishReport(userId, next);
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
