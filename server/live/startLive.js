import { LEAVING } from "../../rules/presence/presence.js";
import { SECOND } from "../../rules/time/units.js";
import { removeLeftovers } from "../database/leftovers.js";
import { watchOutsideWrites } from "../database/outsideWrites.js";
import { logError } from "../http/toRefusal.js";
import { acceptSockets } from "./acceptSockets.js";
import { applyChange, applyPeerChange } from "./changes.js";
import { createCheckIns } from "./checkIns.js";
import { closeGap, review, tick } from "./chores.js";
import { watchClock } from "./clockSteps.js";
import { loadHeldCheckIns, saveHeldCheckIns } from "./heldCheckIns.js";
import { createMarks } from "./marks.js";
import { joinPeers, NO_PEERS } from "./peers.js";
import { createPeople } from "./people.js";
import { refreshInBatches } from "./refreshInBatches.js";
import { createRooms } from "./rooms.js";
import { createRoster } from "./roster.js";
import { saveSeenDates } from "./seenDates.js";
import { attachSockets, createSocketServer } from "./socketServer.js";
import { createTurns, repeat } from "./turns.js";

const SAVE_SEEN_EVERY = 5 * SECOND;

/** Starts the live side of a server: presence, fires and word of changes. */
export async function startLive(services, { reviewEvery }) {
  const { db, pool, now } = services;
  const io = createSocketServer();
  const changedHolds = new Set();
  const rooms = createRooms(io);
  const roster = createRoster({ rooms, now });
  const people = createPeople({
    rooms,
    roster,
    now,
    onHoldChanged: (id) => changedHolds.add(id),
  });
  const inTurn = createTurns();
  const shareChange = (change) => peers.shareChange(change);
  const live = {
    ...services,
    io,
    rooms,
    roster,
    people,
    inTurn,
    shareChange,
    loadMarks: createMarks(services),
    mayHaveOutsideWrites: await watchOutsideWrites(services),
  };
  const stopping = new AbortController();
  const { signal } = stopping;
  const refresh = refreshInBatches(live, signal);
  const checkIns = createCheckIns(live, {
    refresh,
    share: (...checkIn) => peers.shareCheckIn(...checkIn),
  });
  const saveHolds = () => saveHeldCheckIns(live, changedHolds);
  const saveSeen = () => saveSeenDates(live);

  checkIns.takeNewer(await loadHeldCheckIns(db));
  changedHolds.clear();
  const peers = pool
    ? joinPeers(live, {
        listCheckIns: checkIns.list,
        onCheckIns: (pairs) => checkIns.takeNewer(pairs, true),
        onChange: (change) => applyPeerChange(live, change),
        onGap: () => closeGap(live, signal).catch(logError),
      })
    : NO_PEERS;
  acceptSockets(live, { update: checkIns.update, refresh });
  const clock = watchClock(live, checkIns, signal);
  const tickEvery = Math.min(SECOND, reviewEvery);
  function noticeAndTick() {
    clock.notice();
    return tick(live);
  }
  let reviewCount = 0;
  const chores = [
    repeat(noticeAndTick, tickEvery, signal),
    repeat(clock.repair, tickEvery, signal),
    repeat(saveHolds, SECOND, signal),
    repeat(saveSeen, Math.min(SAVE_SEEN_EVERY, reviewEvery), signal),
    repeat(() => removeLeftovers(services, signal), reviewEvery / 4, signal),
    repeat(() => review(live, signal, reviewCount++), reviewEvery, signal),
  ];

  return {
    attach: (httpServer) => attachSockets(io, httpServer),
    update: checkIns.update,
    leaveRoster: (userId, tokenHash) =>
      checkIns.update(userId, LEAVING, tokenHash),
    countWorking: people.countWorking,
    isHolding: checkIns.isHolding,
    noteSyncedSession: checkIns.noteSyncedSession,
    presenceOf: (campId, member) =>
      roster.presenceOf(campId, member, people.byId.get(member.id)),

    /** Tells every server of a change, of one of the kinds in changes.js. */
    announce(change) {
      peers.shareChange(change);
      return applyChange(live, change);
    },

    async close() {
      stopping.abort();
      await Promise.all(chores);
      await peers.close();
      await inTurn(saveHolds);
      await inTurn(saveSeen);
    },
  };
}
