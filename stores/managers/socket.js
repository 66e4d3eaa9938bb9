// The one owner of the socket, which is open while there is an account and a network.
import { SERVER_ADDRESS } from "../../device/network";
import { readToken } from "../../device/token";
import { IS_DEMO } from "../../services/backend";
import { connectRealtime } from "../../services/realtime";
import { heedRefusal } from "../account/accountAccess";
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { noteSuspension } from "../account/noticeStore";
import { useConnectionStore } from "../api/connectionStore";
import { clearPresence } from "../presence/presenceStore";
import { useClockStore } from "../timer/clockStore";
import { LIVE_EVENTS } from "./liveEvents";
import { retryLater } from "./retry";

let connection = null;
let generation = 0;

function noteDrop() {
  useConnectionStore.setState({ socket: null, marks: null, missed: null });
  clearPresence();
}

function noteFailure(hasSocketFailed) {
  if (useConnectionStore.getState().hasSocketFailed !== hasSocketFailed)
    useConnectionStore.setState({ hasSocketFailed });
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
    listeners: LIVE_EVENTS,
    onConnect() {
      noteSuspension(null);
      useConnectionStore.setState({
        socket: connection,
        isServerReachable: true,
        hasSocketFailed: false,
      });
    },
    onDrop: noteDrop,
    onUnreachable: () => noteFailure(true),
    onRefused(refusal) {
      noteFailure(false);
      heedRefusal(refusal);
    },
  });
}

export function connectIfClosed() {
  if (!connection) connect();
}

export function followSocket() {
  connect();
  return [
    disconnect,
    useAccountStore.subscribe(({ accountId }, last) => {
      if (accountId === last.accountId) return;
      noteFailure(false);
      connect();
    }),
    useConnectionStore.subscribe(({ isNetworkUp, networkKind }, last) => {
      if (!last.isNetworkUp) return;
      if (!isNetworkUp) disconnect();
      // A socket stays tied to the network that it was opened on, and dies with it in silence.
      else if (last.networkKind && networkKind !== last.networkKind) connect();
    }),
    // Rather than wait out a dropped socket's backoff, let the catch-up open a new one.
    useClockStore.subscribe(({ isInForeground }, last) => {
      const hasReturned = isInForeground && !last.isInForeground;
      if (hasReturned && !useConnectionStore.getState().socket) disconnect();
    }),
  ];
}
