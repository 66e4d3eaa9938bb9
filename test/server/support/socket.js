import { once } from "node:events";

import { io } from "socket.io-client";

import { foldPresenceList } from "../../../rules/presence/presenceList.js";
import { foldTraces } from "../../../rules/presence/traces.js";
import { waitUntil } from "./waitUntil.js";

/** A connecting socket that keeps all it hears. */
export function createSocket(address, token, options) {
  const socket = io(address, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const client = {
    socket,
    /** Each [event, message] so far. */
    heard: [],
    /** The roster, by userId. */
    members: {},
    traces: {},
    all: (event) =>
      client.heard
        .filter(([name]) => name === event)
        .map(([, message]) => message),
    /** Waits for a message that fits, which may have come already. */
    hears: (event, fits = () => true) =>
      waitUntil(() => client.all(event).findLast(fits)),
    hearsReason: (reason) =>
      client.hears("account:changed", (change) => change.reason === reason),
    sees: ({ id }, fits = () => true) =>
      waitUntil(
        () =>
          client.members[id] && fits(client.members[id]) && client.members[id],
      ),
    losesSightOf: ({ id }) => waitUntil(() => !client.members[id]),
    checkIn: (state, todayMinutes = 0, more) =>
      socket
        .timeout(15000)
        .emitWithAck("presence:update", { state, todayMinutes, ...more }),
    /** Settles once the first list has come, or with the refusal. */
    entered: Promise.race([
      once(socket, "presence:list"),
      once(socket, "connect_error").then(([error]) => Promise.reject(error)),
    ]),
  };
  socket.onAny((event, message) => {
    client.heard.push([event, message]);
    if (event !== "presence:list") return;
    client.traces = foldTraces(client.traces, message, client.members);
    client.members = foldPresenceList(client.members, message, Date.now());
  });
  return client;
}
