// The server and the app's stand-in behind one shape: `send` and `openSocket`
// as the app's transports have them, a `clock`, and `close`. For what no route
// can do there are `setSessionCount`, `setSessionBytes`, `backUpSessions`, and
// `loseSessions`, which acts as restoring a backup from before any sync. All
// change every account.
import { createStandIn } from "../../../services/standIn/createStandIn.js";
import { emptyTables } from "../../../services/standIn/tables.js";
import { createSocket } from "./socket.js";
import { startTestServer } from "./testServer.js";

async function startRealServer(at) {
  const { api, address, clock, sql, close } = await startTestServer({ at });

  function send(route, { params, query = {}, body, token }) {
    const path = route.replace(/:(\w+)/g, (_, name) =>
      encodeURIComponent(params[name]),
    );
    return api
      .callerWith(token)
      .send(`${path}?${new URLSearchParams(query)}`, body);
  }

  function openSocket({ token, onConnect, onRefused, onMessage }) {
    const { socket, entered } = createSocket(address, token, {
      auth: { token, marks: true },
    });
    socket.on("connect", onConnect).onAny(onMessage);
    entered.catch(({ data }) => onRefused(data));
    return {
      send: (event, message) => socket.emit(event, message),
      close: () => socket.close(),
    };
  }

  async function loseSessions() {
    await sql("delete from sessions");
    await sql("delete from session_gaps");
    await sql(
      "update users set session_count = 0, session_bytes = 0, session_version = 0",
    );
  }

  /** Gives a function that puts the sessions back as they are now. */
  async function backUpSessions() {
    for (const table of ["users", "sessions", "session_gaps"])
      await sql(`create table old_${table} as select * from ${table}`);
    return async () => {
      await loseSessions();
      for (const table of ["sessions", "session_gaps"])
        await sql(`insert into ${table} select * from old_${table}`);
      await sql(`update users set (session_count, session_bytes, session_version) =
        (select session_count, session_bytes, session_version from old_users where id = users.id)`);
    };
  }

  const setSessionBytes = (bytes) =>
    sql(`update users set session_bytes = ${bytes}`);

  const setSessionCount = (count) =>
    sql(`update users set session_count = ${count}`);

  return {
    send,
    openSocket,
    clock,
    loseSessions,
    backUpSessions,
    setSessionCount,
    setSessionBytes,
    close,
  };
}

function startStandIn(at) {
  let time = Date.parse(at);
  const clock = { now: () => time++, advance: (step) => void (time += step) };
  const tables = emptyTables();
  const changeAccounts = (fields) =>
    tables.accounts.forEach((account) => Object.assign(account, fields));
  return {
    ...createStandIn({ tables, now: clock.now }),
    clock,
    loseSessions: () =>
      changeAccounts({
        sessions: [],
        sessionGaps: [],
        sessionCount: 0,
        sessionBytes: 0,
        sessionVersion: 0,
      }),
    backUpSessions() {
      const copies = structuredClone(tables.accounts);
      return () =>
        tables.accounts.forEach((account, index) =>
          Object.assign(account, copies[index]),
        );
    },
    setSessionBytes: (sessionBytes) => changeAccounts({ sessionBytes }),
    setSessionCount: (sessionCount) => changeAccounts({ sessionCount }),
    close() {},
  };
}

export const BACKENDS = { server: startRealServer, "stand-in": startStandIn };
