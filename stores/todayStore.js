// Today's progress, worked out from the sessions, the goal and the clock.
import { create } from "zustand";

import { dateAt } from "../rules/calendar";
import { focusOnDate, reachOfDates } from "../rules/days";
import { endOf, isFinished, startOf } from "../rules/session";
import { countsFor, OPEN_SHELF } from "../rules/sessionShelves";
import { wholeMinutes } from "../rules/time";
import { useAccountStore } from "./accountStore";
import { useClockStore } from "./clockStore";
import { loadShelves, monthsForDates, useHistoryStore } from "./historyStore";
import { useProfileStore } from "./profileStore";
import { persist } from "./storageStore";

export const useTodayStore = create(() => ({
  isKnown: false,
  minutes: 0,
  isNight: false,
  finishedCount: 0,
}));

let reach = { today: null };
const nearbyByShelf = new WeakMap();

// Start changes only the open shelf, so the months aren't sifted again for it.
function nearbyOn(shelf) {
  if (nearbyByShelf.get(shelf)?.reach !== reach) {
    const sessions = shelf.filter(
      (session) => (endOf(session) ?? reach.from) >= reach.from,
    );
    nearbyByShelf.set(shelf, { reach, sessions });
  }
  return nearbyByShelf.get(shelf).sessions;
}

/** The sessions that can touch today. */
export function sessionsNearToday() {
  const { today } = useClockStore.getState();
  if (!today) return [];
  if (today !== reach.today) {
    reach = {
      today,
      ...reachOfDates(today),
      names: [OPEN_SHELF, ...monthsForDates(today)],
    };
  }
  const { shelves } = useHistoryStore.getState();
  const { accountId } = useAccountStore.getState();
  return reach.names
    .flatMap((name) => (shelves[name] ? nearbyOn(shelves[name]) : []))
    .filter((session) => countsFor(session, accountId));
}

/** Milliseconds of focus today, as of the clock's last reading. */
export function todayFocusTime() {
  const { today, now } = useClockStore.getState();
  return focusOnDate(sessionsNearToday(), today, now);
}

export function loadToday() {
  return loadShelves(monthsForDates(useClockStore.getState().today));
}

function update() {
  const { today } = useClockStore.getState();
  const minutes = wholeMinutes(todayFocusTime());
  const touchesToday = (session) =>
    [startOf(session), endOf(session)].some(
      (at) => dateAt(at, session.timeZone) === today,
    );
  const next = {
    isKnown: true,
    minutes,
    isNight: minutes >= useProfileStore.getState().goalMinutes,
    finishedCount: sessionsNearToday().filter(
      (session) => isFinished(session) && touchesToday(session),
    ).length,
  };
  const last = useTodayStore.getState();
  if (Object.keys(next).some((field) => next[field] !== last[field]))
    useTodayStore.setState(next);
}

/** Keeps the store true from now on. */
export function followToday() {
  for (const store of [
    useClockStore,
    useHistoryStore,
    useProfileStore,
    useAccountStore,
  ])
    store.subscribe(update);
  useClockStore.subscribe(
    ({ today }, last) => today !== last.today && persist(loadToday),
  );
  update();
}
