// The one owner of the socket. It watches the network, the app's state and the
// account, and every way back online ends in the same catch-up.
import { onNetworkChange, SERVER_ADDRESS } from "../../device/network";
import { readToken, writeToken } from "../../device/token";
import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { SECOND } from "../../rules/time/units";
import { ApiError } from "../../services/api";
import { IS_DEMO } from "../../services/backend";
import { connectRealtime } from "../../services/realtime";
import { useAccountStore } from "../account/accountStore";
import {
  refreshMember,
  sendProfile,
  sendTimeZone,
  useMemberStore,
} from "../account/memberStore";
import { noteSuspension } from "../account/noticeStore";
import {
  callApi,
  currentAccountId,
  heedRefusal,
  ignoreApiError,
} from "../api/callApi";
import { noteReachable, useConnectionStore } from "../api/connectionStore";
import { enterFire, takeFireLevel, useFireStore } from "../firewood/fireStore";
import { noteOwnLog, useFirewoodStore } from "../firewood/firewoodStore";
import {
  clearPresence,
  followPresence,
  checkIn,
  takePresenceList,
} from "../presence/presenceStore";
import { useHistoryStore } from "../sessions/historyStore";
import {
  isChangeFromSync,
  syncChanges,
  syncSessions,
  syncUpTo,
  useSyncStore,
} from "../sessions/syncStore";
import { useProfileStore } from "../settings/profileStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";

const GATHER_CHANGES = 300;
const LONGEST_WAIT = 30 * SECOND;

let connection = null;
let generation = 0;
let retry = null;
let failureCount = 0;

function retryLater(error) {
  ignoreApiError(error);
  if (retry || ACCOUNT_REFUSALS.includes(error.code)) return;
  const delay =
    Math.min(LONGEST_WAIT, 2 * SECOND * 2 ** failureCount++) *
    (0.5 + Math.random() / 2);
  retry = setTimeout(catchUp, delay);
}

async function catchUp() {
  clearTimeout(retry);
  retry = null;
  if (!useConnectionStore.getState().isNetworkUp) return;
  try {
    if (currentAccountId()) {
      if (!connection) connect();
      await Promise.all([
        sendProfile().then(refreshMember).then(sendTimeZone),
        // An idle phone first learns whether another one is running a session.
        syncSessions().finally(() => currentSession() || checkIn()),
      ]);
    } else if (!useConnectionStore.getState().isServerReachable) {
      await callApi("GET /health");
    }
    failureCount = 0;
  } catch (error) {
    retryLater(error);
  }
}

const LISTENERS = {
  "presence:list"(message) {
    takePresenceList(message);
    if (message.isFull) enterFire(message.campId, message.fire);
  },
  "fire:level"(message) {
    takeFireLevel(message);
    if (message.footprint?.userId === currentAccountId())
      noteOwnLog(message.footprint);
  },
  "sessions:changed"({ cursor }) {
    syncUpTo(cursor).catch(retryLater);
  },
  "account:changed"({ reason, message }) {
    if (ACCOUNT_REFUSALS.includes(reason))
      heedRefusal({ error: reason, message });
    else refreshMember().catch(retryLater);
  },
};

function noteDrop() {
  useConnectionStore.setState({ socket: null });
  clearPresence();
}

function disconnect() {
  generation++;
  connection?.close();
  connection = null;
  noteDrop();
}

async function connect() {
  disconnect();
  const ownGeneration = generation;
  const hasServer = SERVER_ADDRESS || IS_DEMO;
  if (
    !hasServer ||
    !currentAccountId() ||
    !useConnectionStore.getState().isNetworkUp
  )
    return;
  const token = await readToken().catch(retryLater);
  if (token === undefined || ownGeneration !== generation) return;
  connection = connectRealtime({
    token,
    listeners: LISTENERS,
    onConnect() {
      useConnectionStore.setState({
        socket: connection,
        isServerReachable: true,
      });
      noteSuspension(null);
      if (currentSession()) checkIn();
      catchUp();
    },
    onDrop: noteDrop,
    onUnreachable: () => noteReachable(false),
    onRefused: heedRefusal,
  });
}

function onAccountChange({ accountId, camp }, last) {
  if (accountId !== last.accountId) {
    for (const store of [
      useMemberStore,
      useFireStore,
      useFirewoodStore,
      useSyncStore,
    ]) {
      store.setState(store.getInitialState());
    }
    connect();
  }
  if (camp?.id !== last.camp?.id) checkIn();
}

function gathered(job) {
  let timeout = null;
  return function soon() {
    if (!currentAccountId()) return;
    timeout ??= setTimeout(() => {
      timeout = null;
      job().catch(retryLater);
    }, GATHER_CHANGES);
  };
}

/** Starts everything that needs the server; returns a function that stops it. */
export function goOnline() {
  // iOS keeps the token when the app is removed and installed again.
  if (!currentAccountId()) writeToken(null).catch(console.warn);
  const syncSoon = gathered(syncChanges);
  const sendProfileSoon = gathered(sendProfile);
  const stops = [
    onNetworkChange((isUp) =>
      useConnectionStore.setState({ isNetworkUp: isUp || IS_DEMO }),
    ),
    useConnectionStore.subscribe(({ isNetworkUp, isServerReachable }, last) => {
      if (isNetworkUp && !last.isNetworkUp) catchUp();
      if (!isNetworkUp && last.isNetworkUp) disconnect();
      if (!isServerReachable && last.isServerReachable)
        retryLater(new ApiError());
    }),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (!isInForeground || last.isInForeground) return;
      if (!useConnectionStore.getState().socket) disconnect();
      catchUp();
    }),
    useAccountStore.subscribe(onAccountChange),
    useHistoryStore.subscribe(() => isChangeFromSync() || syncSoon()),
    useProfileStore.subscribe(
      ({ unsentFields, goalsUnsentFrom }) =>
        (unsentFields.length > 0 || goalsUnsentFrom !== null) &&
        sendProfileSoon(),
    ),
    followPresence(),
    disconnect,
    () => clearTimeout(retry),
  ];
  connect();
  return () => stops.forEach((stop) => stop());
}

/** Tells of a change made from a notification, when the app may have no socket and no screen. */
export function tellServer() {
  return Promise.all([checkIn(), syncChanges()]).catch(ignoreApiError);
}
