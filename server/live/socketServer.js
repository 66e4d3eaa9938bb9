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

/**
 * Serves `io` on an HTTP server. Gives `dropSockets()`, which closes the
 * connections without a goodbye, so that clients come back by themselves.
 */
export function attachSockets(io, httpServer) {
  const { engine } = io.attach(httpServer);
  // A closing HTTP server waits for these, but can't close them.
  const upgraded = new Set();
  httpServer.on("upgrade", (request, connection) => {
    upgraded.add(connection);
    connection.on("close", () => upgraded.delete(connection));
    // Socket.IO only half closes one at a wrong path, which a silent client would hold for ever.
    connection.on("finish", () => connection.destroy());
  });

  return function dropSockets() {
    engine.use((request, response, next) => next(new Error("Closing")));
    for (const client of Object.values(engine.clients))
      if (client.transport.name === "polling") client.close(true);
    for (const connection of upgraded) connection.destroy();
  };
}
