// The server and the app's stand-in behind one shape: `send` and `openSocket`
// as the app's transports have them, a `clock`, and `close`.
import { createStandIn } from "../../../services/standIn/createStandIn.js";
import { createSocket } from "./socket.js";
import { startTestServer } from "./testServer.js";

async function startRealServer(at) {
  const { api, address, clock, close } = await startTestServer({ at });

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

  return { send, openSocket, clock, close };
}

function startStandIn(at) {
  let time = Date.parse(at);
  const clock = { now: () => time++, advance: (step) => void (time += step) };
  return { ...createStandIn({ now: clock.now }), clock, close() {} };
}

export const BACKENDS = { server: startRealServer, "stand-in": startStandIn };
