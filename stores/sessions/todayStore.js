// Today's progress, worked out from the sessions, the goal and the clock.
import isEqual from "fast-deep-equal";
import memoizeOne from "memoize-one";
import { create } from "zustand";

import { focusOnDate, reachOfDates } from "../../rules/records/days";
import {
  endOf,
  isFinished,
  lastFocusOf,
  startOf,
} from "../../rules/sessions/session";
import { countsFor, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { dayAt } from "../../rules/time/memberDay";
import { wholeMinutes } from "../../rules/time/units";
import { useAccountStore } from "../account/accountStore";
import { useProfileStore } from "../settings/profileStore";
import { useClockStore } from "../timer/clockStore";
import { loadShelves, monthsForDates, useHistoryStore } from "./historyStore";

export const useTodayStore = create(() => ({
  isKnown: false,
  minutes: 0,
  isNight: false,
  finishedCount: 0,
}));

const nearbyByShelf = new WeakMap();

// Start changes only the open shelf, so the months aren't sifted again for it.
function nearbyOn(shelf, reach) {
  if (nearbyByShelf.get(shelf)?.reach !== reach) {
    const sessions = shelf.filter(
      (session) => (endOf(session) ?? reach.from) >= reach.from,
    );
    nearbyByShelf.set(shelf, { reach, sessions });
  }
  return nearbyByShelf.get(shelf).sessions;
}

const reachOf = memoizeOne((today) => ({
  ...reachOfDates(today),
  names: [OPEN_SHELF, ...monthsForDates(today)],
}));

// The clock is read several times in a tap, and little of this depends on it.
const summaryOf = memoizeOne((shelves, accountId, today) => {
  const reach = reachOf(today);
  const sessions = reach.names
    .flatMap((name) => (shelves[name] ? nearbyOn(shelves[name], reach) : []))
    .filter((session) => countsFor(session, accountId));
  const touchesToday = (session) =>
    [startOf(session), lastFocusOf(session)].some(
      (at) => dayAt(at, session) === today,
    );
  const finishedCount = sessions.filter(isFinished).filter(touchesToday).length;
  return { sessions, finishedCount };
});

const focusOf = memoizeOne(focusOnDate);

function summary(today) {
  return summaryOf(
    useHistoryStore.getState().shelves,
    useAccountStore.getState().accountId,
    today,
  );
}

/** The sessions that can touch today. */
export function sessionsNearToday({ today } = useClockStore.getState()) {
  return today ? summary(today).sessions : [];
}

/** Milliseconds of focus today, as of a reading of the clock, by default its last. */
export function todayFocusTime({ today, now } = useClockStore.getState()) {
  const sessions = sessionsNearToday({ today });
  return focusOf(sessions, today, sessions.every(isFinished) ? null : now);
}

export function loadToday() {
  return loadShelves(monthsForDates(useClockStore.getState().today));
}

export function updateToday() {
  const minutes = wholeMinutes(todayFocusTime());
  const next = {
    isKnown: true,
    minutes,
    isNight: minutes >= useProfileStore.getState().goalMinutes,
    finishedCount: summary(useClockStore.getState().today).finishedCount,
  };
  if (!isEqual(next, useTodayStore.getState())) useTodayStore.setState(next);
}
