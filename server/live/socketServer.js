import { Server } from "socket.io";

import { MOST_SOCKET_MESSAGE_BYTES } from "../../rules/api/limits.js";
import { SECOND } from "../../rules/time/units.js";

export function createSocketServer() {
  return new Server({
    // Polling is for networks that block WebSockets.
    transports: ["websocket", "polling"],
    serveClient: false,
    // Pings are a good part of an idle member's cost. Proxies allow a minute of silence.
    pingInterval: 45 * SECOND,
    maxHttpBufferSize: MOST_SOCKET_MESSAGE_BYTES,
  });
}

/** Closes the connections without a goodbye, so that clients come back by themselves. */
export function dropSockets({ engine }) {
  engine.use((request, response, next) => next(new Error("Closing")));
  for (const client of Object.values(engine.clients)) {
    if (client.transport.name === "polling") client.close(true);
    else client.transport.socket.terminate();
  }
}
