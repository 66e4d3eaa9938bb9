// Who each camp sees. Phones count the minutes on by themselves, so a check-in
// that only confirms what they already show goes nowhere.
import {
  countOn,
  isNews,
  isShown,
  presenceOfCheckIn,
  toHundredths,
} from "../../rules/presence/presence.js";
import { send } from "./rooms.js";

const GATHER_FOR = 150;
const NOT_PRESENT = { state: null, todayMinutes: null };

export function createRoster({ rooms, now }) {
  const roomsWithNews = new Set();
  let timer = null;

  function presenceNow(shown) {
    const countedTo = Math.min(now(), shown.focusEndsAt ?? Infinity);
    return {
      state: shown.state,
      todayMinutes: toHundredths(countOn(shown, countedTo - shown.at)),
    };
  }

  function entryOf(room, userId, withCard) {
    const shown = room.shown.get(userId);
    return { userId, ...presenceNow(shown), ...(withCard ? shown.card : {}) };
  }

  function sendChanges(room) {
    const unsent = room.unsent;
    const userIds = [...unsent.keys()];
    room.unsent = new Map();
    roomsWithNews.delete(room);
    if (room.people.size === 0) return;
    rooms.broadcast(room, "presence:list", userIds, (blockedIds) => {
      const message = {};
      for (const userId of userIds.filter((id) => !blockedIds.has(id))) {
        if (!room.shown.has(userId)) (message.gone ??= []).push(userId);
        else
          (message.members ??= []).push(
            entryOf(room, userId, unsent.get(userId)),
          );
      }
      return message.members || message.gone ? message : null;
    });
  }

  function sendAllChanges() {
    timer = null;
    for (const room of roomsWithNews) sendChanges(room);
  }

  function noteChange(room, userId, withCard) {
    room.unsent.set(userId, withCard || room.unsent.get(userId));
    roomsWithNews.add(room);
    timer ??= setTimeout(sendAllChanges, GATHER_FOR).unref();
  }

  function hide({ id, room }) {
    if (room?.shown.delete(id)) noteChange(room, id, false);
  }

  /** Brings a person's animal in line with their check-in and profile. */
  function update(person) {
    const { id, room, checkIn, account, card } = person;
    const at = now();
    if (!room || !isShown(checkIn, account.appearMode, at)) return hide(person);
    const { focusEndsAt, todayMinutes: reported } = checkIn;
    const presence = presenceOfCheckIn(checkIn, account, at);
    const shown = room.shown.get(id);
    const withCard = shown?.card !== card;
    if (!withCard && !isNews(presence, shown, at - shown.at, reported)) {
      shown.focusEndsAt = focusEndsAt;
      return;
    }
    room.shown.set(id, { card, ...presence, focusEndsAt, at });
    noteChange(room, id, withCard);
  }

  /** Puts a socket in its person's room, if any, and sends it everyone there. */
  function admit(socket, { room, blockedIds }) {
    if (!room) {
      return send(socket, "presence:list", {
        isFull: true,
        campId: null,
        fire: null,
        members: [],
      });
    }
    // A newcomer mustn't learn that someone now hidden was here a moment ago.
    if ([...room.unsent.keys()].some((id) => !room.shown.has(id)))
      sendChanges(room);
    socket.join(room.camp.id);
    const members = [...room.shown.keys()]
      .filter((id) => !blockedIds.has(id))
      .map((id) => entryOf(room, id, true));
    send(socket, "presence:list", {
      isFull: true,
      campId: room.camp.id,
      fire: room.fire,
      members,
    });
  }

  function presenceOf(campId, userId) {
    const shown = rooms.byCampId.get(campId)?.shown.get(userId);
    return shown ? presenceNow(shown) : NOT_PRESENT;
  }

  return { update, hide, admit, presenceOf };
}
