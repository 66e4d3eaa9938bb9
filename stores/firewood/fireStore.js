// The camp's fire and today's footprints, live.
import isEqual from "fast-deep-equal";

import { showNow } from "../../device/notifier";
import { footprintsIn } from "../../rules/api/marks";
import { changeAccount, useAccountStore } from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { oneAtATime } from "../api/oneAtATime";
import { queryClient } from "../api/queryClient";
import { usePreferencesStore } from "../settings/preferencesStore";
import { expectFootprints } from "./sparkStore";

const MOST_NEW_LOGS = 20;

/**
 * `fire` is { fireLevel, fireDate, logCount, memberCount } for the camp
 * `campId`. `footprints` are today's, newest first, and null until fetched.
 * `lastNight` is { date, wasLit, footprints }, and comes with them.
 * `hasFetchFailed` leaves them to the next catch-up.
 * `newLogs` are the last that arrived live, oldest first.
 */
export const useFireStore = createPerAccountStore(() => ({
  campId: null,
  fire: null,
  footprints: null,
  lastNight: null,
  earlierDate: null,
  hasFetchFailed: false,
  newLogs: [],
}));

/** A camp's footprints of a date. Without one, today's and last night's. */
export async function fetchFootprints(campId, date) {
  const takeSparked = expectFootprints();
  const reply = await callApi("GET /camps/:id/footprints", {
    params: { id: campId },
    query: date ? { date } : { include: "lastNight" },
  });
  takeSparked(footprintsIn(reply));
  return reply;
}

function withFootprints(footprints, more) {
  const known = new Set(footprints.map(({ id }) => id));
  return [...more.filter(({ id }) => !known.has(id)), ...footprints];
}

export const refreshFootprints = oneAtATime(async () => {
  const { campId, newLogs: logsBefore } = useFireStore.getState();
  if (!campId) return;
  useFireStore.setState({ hasFetchFailed: false });
  const {
    footprints,
    lastNight = null,
    earlierDate,
  } = await fetchFootprints(campId).catch((error) => {
    useFireStore.setState({ hasFetchFailed: true });
    throw error;
  });
  useFireStore.setState((state) => {
    if (state.campId !== campId) return state;
    const arrivedMeanwhile = state.newLogs
      .filter((log) => !logsBefore.includes(log))
      .reverse();
    return {
      footprints: withFootprints(footprints, arrivedMeanwhile),
      lastNight,
      earlierDate,
    };
  });
});

// The stored camp is all that a launch without the network knows of the fire.
function keepFire(campId, fire) {
  const withFire = ({ camp }) => ({
    camp: camp?.id === campId ? { ...camp, ...fire } : camp,
  });
  const account = useAccountStore.getState();
  if (!isEqual(withFire(account).camp, account.camp)) changeAccount(withFire);
}

/** Takes the fire as it is on entering a camp, or a null `campId` outside one. */
export function enterFire(campId, fire, { isListStale = true } = {}) {
  const last = useFireStore.getState();
  const isSameFire =
    last.campId === campId && last.fire?.fireDate === fire?.fireDate;
  useFireStore.setState({
    ...(!isSameFire && useFireStore.getInitialState()),
    campId,
    fire,
  });
  keepFire(campId, fire);
  if (isListStale || !isSameFire) refreshFootprints().catch(ignoreApiError);
}

function announceLighting({ displayName, comment }) {
  if (!usePreferencesStore.getState().notifications.fireLit) return;
  showNow(`${displayName}: ${comment}`, {
    id: "fire-lit",
    title: "The fire is lit",
  }).catch(console.warn);
}

export function takeFootprint(footprint) {
  useFireStore.setState((state) => {
    const isKnown = state.newLogs.some(({ id }) => id === footprint.id);
    if (isKnown || state.campId !== footprint.campId) return state;
    return {
      footprints: withFootprints(state.footprints ?? [], [footprint]),
      newLogs: [...state.newLogs, footprint].slice(-MOST_NEW_LOGS),
    };
  });
}

/** Takes a `fire:level` message. */
export function takeFireLevel({ campId, footprint, isListStale, ...fire }) {
  const last = useFireStore.getState();
  if (campId !== last.campId) return;
  const isNewDay = fire.fireDate !== last.fire.fireDate;
  if (isNewDay || isListStale) enterFire(campId, fire);
  else useFireStore.setState({ fire });
  keepFire(campId, fire);
  if (isListStale) queryClient.invalidateQueries({ queryKey: ["footprints"] });
  if (!footprint) return;
  const { accountId, blocked } = useAccountStore.getState();
  if (blocked.some(({ userId }) => userId === footprint.userId)) return;
  takeFootprint(footprint);
  // The server's periodic review can tell of the new level just before the log that made it.
  const isOnlyLog = fire.logCount === 1;
  const wasCold = isNewDay || last.fire.fireLevel === 0 || isOnlyLog;
  if (wasCold && footprint.userId !== accountId) announceLighting(footprint);
}
