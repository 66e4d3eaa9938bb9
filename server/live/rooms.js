import * as v from "valibot";

import { SOCKET_MESSAGES } from "../../rules/api/replies.js";
import { shortenList } from "../../rules/presence/shortList.js";

/** A room's name in Socket.IO, for its sockets that did or didn't ask for `shortLists`. */
export function channelOf({ camp }, { shortLists }) {
  return shortLists ? `${camp.id} short` : camp.id;
}

/**
 * Sends a checked message to a socket, or to a Socket.IO selection of them. The roster's lists
 * hold no database rows to strip, and checking them would cost more than sending them.
 */
export function send(audience, event, message) {
  const isList = event === "presence:list";
  audience.emit(
    event,
    isList ? message : v.parse(SOCKET_MESSAGES[event], message),
  );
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
    for (const socket of person.sockets)
      socket.leave(channelOf(room, socket.data));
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
        if (message && socket.rooms.has(channelOf(room, socket.data)))
          send(socket, event, message);
      }
    }
    const message = messageFor(new Set());
    for (const shortLists of [false, true]) {
      const channel = channelOf(room, { shortLists });
      if (!io.sockets.adapter.rooms.has(channel)) continue;
      const isShort = shortLists && event === "presence:list";
      // Each server with a room knows the whole camp, and tells only its own sockets.
      send(
        io.local.to(channel).except(blockerSocketIds),
        event,
        isShort ? shortenList(message) : message,
      );
    }
  }

  /** Sends some sockets the same message, which is written out only once. */
  function sendToEach(sockets, event, message) {
    // To Socket.IO, an empty list means everyone.
    if (sockets.length > 0)
      send(io.local.to(sockets.map(({ id }) => id)), event, message);
  }

  return { byCampId, enter, leave, broadcast, sendToEach };
}
