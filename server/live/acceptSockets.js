import { MOST_SOCKETS_PER_ACCOUNT } from "../../rules/limits.js";
import { PresenceSchema } from "../../rules/presence.js";
import { Refusal } from "../../rules/refusals.js";
import { readRequest } from "../../rules/request.js";
import { authenticate } from "../http/authenticate.js";
import { toRefusal } from "../http/toRefusal.js";

/** Lets signed-in sockets in, and hands their reports to `update`. */
export function acceptSockets(live, { update, refresh }) {
  const { io, people, limits } = live;

  async function admit(socket, next) {
    try {
      const { id, tokenHash } = await authenticate(live, {
        token: socket.handshake.auth.token,
      });
      if (people.byId.get(id)?.sockets.size >= MOST_SOCKETS_PER_ACCOUNT) {
        throw new Refusal("too_many_sockets");
      }
      socket.data = { userId: id, tokenHash, isAdmitted: false };
      next();
    } catch (error) {
      const { message, body } = toRefusal(error);
      next(Object.assign(new Error(message), { data: body }));
    }
  }

  async function hear(socket, event, parts) {
    const acknowledge = typeof parts.at(-1) === "function" ? parts.pop() : null;
    try {
      await limits.messagesPerSocket.spend(socket.id);
      if (event !== "presence:update") {
        throw new Refusal("invalid", {
          message: "The only event is presence:update",
        });
      }
      update(socket.data.userId, readRequest(PresenceSchema, parts[0]));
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
    person.sockets.add(socket);
    socket.on("disconnect", () => person.sockets.delete(socket));
    // Socket.IO would throw a client's event named "error" if nothing listened.
    socket.on("error", () => {});
    socket.onAny((event, ...parts) => hear(socket, event, parts));
    refresh(person.id);
  });
}
