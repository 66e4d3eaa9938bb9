import proxyAddress from "@fastify/proxy-addr";

import { SOCKET_RATE } from "../../rules/api/limits.js";
import { Refusal } from "../../rules/api/refusals.js";
import { readRequest } from "../../rules/api/request.js";
import { PresenceSchema } from "../../rules/presence/presence.js";
import { SECOND } from "../../rules/time/units.js";
import { authenticate } from "../http/authenticate.js";
import { toRefusal } from "../http/toRefusal.js";
import { addSocket, requireTurn } from "./socketLimit.js";

// The limiter of the HTTP side sets a timer for each key, which is too dear for every check-in.
function countMessage({ data }) {
  if (performance.now() >= data.windowEndsAt) {
    data.windowEndsAt = performance.now() + SOCKET_RATE.seconds * SECOND;
    data.messageCount = 0;
  }
  if (++data.messageCount > SOCKET_RATE.count)
    throw new Refusal("too_many_requests");
}

/** Lets signed-in sockets in, and hands their check-ins to `update`. */
export function acceptSockets(live, { update, refresh }) {
  const { io, people, settings } = live;
  const isTrustedProxy = proxyAddress.compile(settings.trustedProxies);

  async function admit(socket, next) {
    try {
      const { id, tokenHash } = await authenticate(live, {
        token: socket.handshake.auth.token,
        address: proxyAddress(socket.request, isTrustedProxy),
      });
      requireTurn(people.byId.get(id), tokenHash);
      socket.data = {
        userId: id,
        tokenHash,
        shortLists: socket.handshake.auth.shortLists === true,
        wantsMarks: socket.handshake.auth.marks === true,
        isAdmitted: false,
        windowEndsAt: 0,
        messageCount: 0,
      };
      next();
    } catch (error) {
      const { message, body } = toRefusal(error);
      next(Object.assign(new Error(message), { data: body }));
    }
  }

  function hear(socket, event, parts) {
    const acknowledge = typeof parts.at(-1) === "function" ? parts.pop() : null;
    try {
      countMessage(socket);
      if (event === "presence:update") {
        const { userId, tokenHash } = socket.data;
        update(userId, readRequest(PresenceSchema, parts[0]), tokenHash);
      } else if (event !== "connection:check") {
        throw new Refusal("invalid", {
          message: "The only events are presence:update and connection:check",
        });
      }
      acknowledge?.({});
    } catch (error) {
      const { status, body } = toRefusal(error);
      if (acknowledge) acknowledge(body);
      else socket.emit("refusal", body);
      if (status === 429) socket.disconnect(true);
    }
  }

  io.use(admit);
  io.on("connection", (socket) => {
    const person = people.meet(socket.data.userId);
    addSocket(person, socket);
    // Socket.IO would throw a client's event named "error" if nothing listened.
    socket.on("error", () => {});
    socket.onAny((event, ...parts) => hear(socket, event, parts));
    refresh(person.id);
  });
}
