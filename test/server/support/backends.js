// The server and the app's stand-in behind one shape: `send` and `openSocket`
// as the app's transports have them, a `clock`, and `close`. For what no route
// can do there are `setSessionCount`, and `loseSessions`, which acts as restoring
// a backup from before any sync. Both change every account.
import { createStandIn } from "../../../services/standIn/createStandIn.js";
import { emptyTables } from "../../../services/standIn/tables.js";
import { createSocket } from "./socket.js";
import { startTestServer } from "./testServer.js";

async function startRealServer(at) {
  const { api, address, clock, sql, close } = await startTestServer({ at });

  function send(route, { params, query = {}, body, token }) {
    const path = route.replace(/:(\w+)/g, (_, name) => params[name]);
    return api
      .callerWith(token)
      .send(`${path}?${new URLSearchParams(query)}`, body);
  }

  function openSocket({ token, onConnect, onRefused, onMessage }) {
    const { socket, entered } = createSocket(address, token);
    socket.on("connect", onConnect).onAny(onMessage);
    entered.catch(({ data }) => onRefused(data));
    return {
      send: (event, message) => socket.emit(event, message),
      close: () => socket.close(),
    };
  }

  async function loseSessions() {
    await sql("delete from sessions");
    await sql("update users set session_count = 0, session_version = 0");
  }

  const setSessionCount = (count) =>
    sql(`update users set session_count = ${count}`);

  return { send, openSocket, clock, loseSessions, setSessionCount, close };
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
      changeAccounts({ sessions: [], sessionCount: 0, sessionVersion: 0 }),
    setSessionCount: (sessionCount) => changeAccounts({ sessionCount }),
    close() {},
  };
}

export const BACKENDS = { server: startRealServer, "stand-in": startStandIn };
