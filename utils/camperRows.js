import { searchWords } from "../rules/camps/campSearch";
import { ACTIVITIES } from "./describeCamp";

const STATES = Object.keys(ACTIVITIES);
// On a phone, localeCompare builds one of these for each comparison.
const NAME_ORDER = new Intl.Collator();

// By what they are doing and then by name: never by minutes, as there is no ranking.
function inListOrder(first, second) {
  return (
    Boolean(second.isMe) - Boolean(first.isMe) ||
    STATES.indexOf(first.state) - STATES.indexOf(second.state) ||
    NAME_ORDER.compare(first.displayName, second.displayName)
  );
}

/** The campers whose names hold every word that was `typed`. */
export function findCampers(campers, typed) {
  const wanted = searchWords(typed);
  if (wanted.length === 0) return campers;
  return campers.filter(({ displayName }) => {
    const name = searchWords(displayName).join(" ");
    return wanted.every((word) => name.includes(word));
  });
}

/** A list's order of user ids, with any newcomers among `campers` at its end. The same array if there are none. */
export function withNewcomers(order, campers) {
  const placed = new Set(order);
  const newcomers = campers.filter(({ userId }) => !placed.has(userId));
  if (newcomers.length === 0) return order;
  return [...order, ...newcomers.sort(inListOrder).map(({ userId }) => userId)];
}

/** The rows in that order. One who has gone leaves a row that `isVacant`, unless nobody is below it. */
export function rowsInOrder(order, campers) {
  const byId = new Map(campers.map((camper) => [camper.userId, camper]));
  return order
    .slice(0, order.findLastIndex((userId) => byId.has(userId)) + 1)
    .map((userId) => byId.get(userId) ?? { userId, isVacant: true });
}
