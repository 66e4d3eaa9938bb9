import * as v from "valibot";

import { SOCKET_MESSAGES } from "../../rules/api/replies.js";

/** Sends a checked message to a socket, or to a Socket.IO selection of them. */
export function send(audience, event, message) {
  audience.emit(event, v.parse(SOCKET_MESSAGES[event], message));
}

/**
 * The camps in which this server knows of someone. A room holds its `camp` and
 * `fire` as last announced, its `people`, those `shown`, the `traces` of those who
 * have gone, the `unsent` changes, and the `unsavedIds` of those first seen working today.
 */
export function createRooms(io) {
  const byCampId = new Map();

  function enter(person, camp, fire) {
    if (!byCampId.has(camp.id)) {
      byCampId.set(camp.id, {
        camp,
        fire,
        people: new Set(),
        shown: new Map(),
        traces: new Map(),
        unsent: new Map(),
        unsavedIds: new Set(),
      });
    }
    person.room = byCampId.get(camp.id);
    person.room.people.add(person);
  }

  function leave(person) {
    const { room } = person;
    if (!room) return;
    room.people.delete(person);
    room.unsavedIds.delete(person.id);
    if (room.people.size === 0) byCampId.delete(room.camp.id);
    for (const socket of person.sockets) socket.leave(room.camp.id);
    person.room = null;
  }

  /**
   * Sends a room a message about `userIds`. Whoever blocks one of them gets
   * `messageFor(blockedIds)` instead, unless that is null.
   */
  function broadcast(room, event, userIds, messageFor) {
    const blockerSocketIds = [];
    for (const { blockedIds, sockets } of room.people) {
      if (blockedIds.size === 0 || !userIds.some((id) => blockedIds.has(id)))
        continue;
      const message = messageFor(blockedIds);
      for (const socket of sockets) {
        blockerSocketIds.push(socket.id);
        if (message && socket.rooms.has(room.camp.id))
          send(socket, event, message);
      }
    }
    // Every server holds the whole picture, and tells only its own sockets.
    send(
      io.local.to(room.camp.id).except(blockerSocketIds),
      event,
      messageFor(new Set()),
    );
  }

  return { byCampId, enter, leave, broadcast };
}
