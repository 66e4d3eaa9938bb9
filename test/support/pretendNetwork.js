// What lies between one pretend phone and its server: it logs all that is
// sent, and can go down, lose a reply or hold one.
import { overTheWire } from "./pretendServer";

const RECONNECT_AFTER = 1000;
const never = () => new Promise(() => {});

export function createNetwork(server) {
  const log = [];
  const faults = [];
  const sockets = new Set();
  let listeners = [];
  let isUp = true;
  let isReachable = true;
  let kind = "wifi";
  let life = 0;

  async function send(route, options) {
    if (!isUp || !isReachable) throw new Error("Network Error");
    const request = overTheWire(options);
    log.push({ route, ...request });
    const index = faults.findIndex((fault) => fault.route === route);
    const fault = index >= 0 && faults.splice(index, 1)[0];
    const reply = overTheWire(await server.send(route, request));
    if (fault) await fault.beforeReply();
    return reply;
  }

  // As socketTransport: it keeps trying, and tells of each failure and drop.
  function openSocket({ onDrop, onUnreachable, onMessage, ...options }) {
    let link = null;
    let linkKind;
    let timeout;
    function dial() {
      if (isUp && isReachable) {
        linkKind = kind;
        link = server.openSocket({
          ...options,
          onMessage: (event, message) =>
            linkKind === kind && onMessage(event, overTheWire(message)),
        });
        return;
      }
      timeout = setTimeout(dial, RECONNECT_AFTER);
      onUnreachable();
    }
    const socket = {
      send(event, body) {
        if (!link || linkKind !== kind) return;
        log.push({
          route: event,
          body: overTheWire(body),
          token: options.token,
        });
        link.send(event, overTheWire(body));
      },
      drop() {
        if (!link) return;
        link.close();
        link = null;
        timeout = setTimeout(dial, RECONNECT_AFTER);
        onDrop();
      },
      close() {
        clearTimeout(timeout);
        link?.close();
        link = null;
        sockets.delete(socket);
      },
    };
    sockets.add(socket);
    timeout = setTimeout(dial);
    return socket;
  }

  return {
    /** Each { route, params, query, body, token } that reached the server. A socket's `route` is its event. */
    log,

    sentTo: (route) => log.filter((sent) => sent.route === route),

    /** The phone knows that it has lost or regained its network. */
    setUp(value) {
      isUp = value;
      if (!isUp) sockets.forEach((socket) => socket.drop());
      listeners.forEach((listener) => listener(isUp, isUp ? kind : "none"));
    },

    /** The phone moves to another kind of network with no gap. Open sockets go dead, and aren't told. */
    switchTo(value) {
      kind = value;
      listeners.forEach((listener) => listener(isUp, kind));
    },

    /** Dead Wi-Fi: nothing gets through, and the phone isn't told. */
    setReachable(value) {
      isReachable = value;
      if (!isReachable) sockets.forEach((socket) => socket.drop());
    },

    /** The server acts on the route's next request, whose reply never comes. */
    loseReply(route) {
      faults.push({
        route,
        beforeReply: () => Promise.reject(new Error("timeout")),
      });
    },

    /** The server acts on the route's next request, whose reply waits for the function that this gives. */
    holdReply(route) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      faults.push({ route, beforeReply: () => released });
      return release;
    },

    /** What one life of the app gets in place of services/backend and device/network. */
    attach() {
      const ownLife = life;
      const isAlive = () => ownLife === life;
      return {
        backend: {
          send: (route, options) =>
            isAlive()
              ? send(route, options).finally(() => isAlive() || never())
              : never(),
          openSocket: (options) =>
            isAlive() ? openSocket(options) : { send() {}, close() {} },
        },
        onNetworkChange(listener) {
          listeners.push(listener);
          listener(isUp, isUp ? kind : "none");
          return () =>
            (listeners = listeners.filter((other) => other !== listener));
        },
      };
    },

    /** The app has died, and its connections with it. */
    detach() {
      life++;
      listeners = [];
      sockets.forEach((socket) => socket.close());
    },
  };
}
