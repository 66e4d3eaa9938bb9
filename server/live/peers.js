// The other servers on the same PostgreSQL. They trade check-ins, and word of what
// changed in the database.
import { createAdapter } from "@socket.io/postgres-adapter";

import { chunksOf } from "../database/chunks.js";
import { logError } from "../http/toRefusal.js";
import {
  createUnsharedCheckIns,
  SHARE_RENEWALS_EVERY,
} from "./unsharedCheckIns.js";

// Each sending is a query, and wakes every server.
const GATHER_FOR = 250;
// The adapter starts listening just after it connects, and doesn't say when.
const SETTLE_FOR = 500;

/** A server on SQLite has no peers. */
export const NO_PEERS = {
  shareCheckIn() {},
  shareChange() {},
  async close() {},
};

/** `onCheckIns` and `onChange` hear the peers. `onGap` follows a time of not hearing them. */
export function joinPeers(
  { io, pool, now },
  { listCheckIns, onCheckIns, onChange, onGap },
) {
  const unshared = createUnsharedCheckIns();
  const queries = new Set();
  let listener, settleTimer, gatherTimer;
  let isClosed = false;

  function sendCheckIns(checkIns) {
    for (const chunk of chunksOf(checkIns))
      io.serverSideEmit("checkIns", chunk);
  }

  function sendNews() {
    gatherTimer = null;
    sendCheckIns(unshared.takeNews());
  }

  function catchUp() {
    io.serverSideEmit("hello");
    sendCheckIns(listCheckIns());
    onGap();
  }

  // The adapter never returns a broken connection to a pool, so it gets its own.
  async function connect() {
    // Once closed, a failure here would only make the adapter try again for ever.
    const never = new Promise(() => {});
    // Nor does it end one on which LISTEN failed, as on a standby.
    listener?.removeAllListeners("end").end();
    const client = await pool.connectListener().catch((error) => {
      if (!isClosed) throw error;
    });
    if (isClosed) return never;
    listener = client;
    client.release = () => client.end();
    clearTimeout(settleTimer);
    settleTimer = setTimeout(catchUp, SETTLE_FOR);
    return client;
  }

  function query(text, values) {
    const result = pool.query(text, values);
    const settled = result.catch(() => {}).then(() => queries.delete(settled));
    queries.add(settled);
    return result;
  }

  io.adapter(
    createAdapter(
      { connect, query },
      { errorHandler: (error) => isClosed || logError(error) },
    ),
  );
  io.on("hello", () => sendCheckIns(listCheckIns()));
  io.on("checkIns", onCheckIns);
  io.on("change", onChange);
  const renewalTimer = setInterval(
    () => sendCheckIns(unshared.takeDue(now())),
    SHARE_RENEWALS_EVERY,
  );

  return {
    shareCheckIn(...checkIn) {
      if (unshared.add(...checkIn))
        gatherTimer ??= setTimeout(sendNews, GATHER_FOR);
    },
    shareChange: (change) => io.serverSideEmit("change", change),
    async close() {
      isClosed = true;
      [settleTimer, gatherTimer, renewalTimer].forEach(clearTimeout);
      sendCheckIns(unshared.takeDue(Infinity));
      listener?.removeAllListeners("end");
      io.sockets.adapter.close();
      while (queries.size > 0) await Promise.all(queries);
    },
  };
}
