// Who each camp sees, and whose traces. Phones count the minutes on by themselves,
// so a check-in that only confirms what they already show goes nowhere.
import {
  countOn,
  isNews,
  isShown,
  presenceOfCheckIn,
  toHundredths,
} from "../../rules/presence/presence.js";
import { traceCardOf } from "../../rules/presence/traces.js";
import { dateAt } from "../../rules/time/calendar.js";
import { createNews } from "./news.js";
import { channelOf } from "./rooms.js";

const NOT_PRESENT = { state: null, todayMinutes: null };

export function createRoster({ rooms, now }) {
  const news = createNews(sendChanges);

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

  function traceOf(room, userId, withCard) {
    return {
      userId,
      ...(withCard ? traceCardOf(room.traces.get(userId)) : {}),
    };
  }

  function sendChanges(room) {
    const unsent = room.unsent;
    const userIds = [...unsent.keys()];
    room.unsent = new Map();
    news.forget(room);
    if (room.people.size === 0) return;
    rooms.broadcast(room, "presence:list", userIds, (blockedIds) => {
      const message = {};
      for (const userId of userIds.filter((id) => !blockedIds.has(id))) {
        const withCard = unsent.get(userId);
        if (room.shown.has(userId))
          (message.members ??= []).push(entryOf(room, userId, withCard));
        else (message.gone ??= []).push(userId);
        if (room.traces.has(userId))
          (message.traces ??= []).push(traceOf(room, userId, withCard));
      }
      return message.members || message.gone ? message : null;
    });
  }

  function noteChange(room, userId, withCard) {
    room.unsent.set(userId, withCard || room.unsent.get(userId));
    news.note(room, { isArrival: withCard });
  }

  /** Takes a person's animal or trace away. */
  function hide({ id, room }) {
    if (room?.shown.delete(id) || room?.traces.delete(id))
      noteChange(room, id, false);
  }

  function noteWorking(person, at) {
    const today = dateAt(at, person.room.camp.timeZone);
    if (person.seenDate === today) return;
    person.seenDate = today;
    person.room.unsavedIds.add(person.id);
  }

  function showAsGone(person, at) {
    const { id, room, card, seenDate } = person;
    if (seenDate !== dateAt(at, room.camp.timeZone)) return hide(person);
    if (room.traces.get(id) === card) return;
    noteChange(room, id, room.shown.get(id)?.card !== card);
    room.shown.delete(id);
    room.traces.set(id, card);
  }

  /** Brings a person's animal or trace in line with their check-in and profile. */
  function update(person) {
    const { id, room, checkIn, account, card } = person;
    const at = now();
    if (!room) return;
    if (!isShown(checkIn, account.appearMode, at))
      return showAsGone(person, at);
    const { focusEndsAt, todayMinutes: reported } = checkIn;
    const presence = presenceOfCheckIn(checkIn, account, at);
    if (presence.state === "focus") noteWorking(person, at);
    const shown = room.shown.get(id);
    const withCard = shown?.card !== card;
    if (!withCard && !isNews(presence, shown, at - shown.at, reported)) {
      shown.focusEndsAt = focusEndsAt;
      return;
    }
    room.traces.delete(id);
    room.shown.set(id, { card, ...presence, focusEndsAt, at });
    noteChange(room, id, withCard);
  }

  function fullListFor({ room, blockedIds }) {
    if (!room) return { isFull: true, campId: null, fire: null, members: [] };
    const members = [...room.shown.keys()]
      .filter((id) => !blockedIds.has(id))
      .map((id) => entryOf(room, id, true));
    const traces = [...room.traces.keys()]
      .filter((id) => !blockedIds.has(id))
      .map((id) => traceOf(room, id, true));
    return {
      isFull: true,
      campId: room.camp.id,
      fire: room.fire,
      members,
      ...(traces.length > 0 && { traces }),
    };
  }

  function admitAlike({ person, sockets }) {
    const { room } = person;
    if (room) {
      // A newcomer mustn't learn that someone now hidden was here a moment ago.
      if ([...room.unsent.keys()].some((id) => !room.shown.has(id)))
        sendChanges(room);
      for (const socket of sockets) socket.join(channelOf(room, socket.data));
    }
    rooms.sendToEach(sockets, "presence:list", fullListFor(person));
  }

  /** Puts each { socket, person } in its room, if any, and sends it everyone there. */
  function admit(newcomers) {
    // Campmates who block nobody get the same list.
    const groups = new Map();
    for (const { socket, person } of newcomers) {
      const key = person.blockedIds.size > 0 ? person : person.room;
      if (!groups.has(key)) groups.set(key, { person, sockets: [] });
      groups.get(key).sockets.push(socket);
    }
    groups.forEach(admitAlike);
  }

  /** What a camp sees of a `member` just read from the database, whether or not it has a room here. */
  function presenceOf(campId, member, { account, room, checkIn } = {}) {
    if (account?.campId !== campId) return NOT_PRESENT;
    const shown = room?.shown.get(member.id);
    if (shown) return presenceNow(shown);
    return !room && isShown(checkIn, member.appearMode, now())
      ? presenceOfCheckIn(checkIn, member, now())
      : NOT_PRESENT;
  }

  return { update, hide, admit, presenceOf };
}
