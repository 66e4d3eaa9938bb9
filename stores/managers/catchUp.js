// Every way back online ends here: connecting, returning to the app, the
// network coming up, and a retry.
import { MISSED_ALL } from "../../rules/api/marks";
import { ApiError } from "../../services/api";
import { currentAccountId } from "../account/accountStore";
import {
  refreshMember,
  sendProfile,
  sendTimeZone,
} from "../account/memberStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import { refreshFootprints, useFireStore } from "../firewood/fireStore";
import { refreshSparks, sendToldSparks } from "../firewood/receivedSparks";
import { sendSparks } from "../firewood/sparkStore";
import { checkIn } from "../presence/presenceStore";
import { syncChanges, syncSessions } from "../sessions/syncStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";
import { cancelRetry, forgetFailures, retryLater, retryWith } from "./retry";
import { connectIfClosed } from "./socket";

function exchangeWithServer(missed) {
  const sync = missed.sessions ? syncSessions : syncChanges;
  return Promise.all([
    sendProfile()
      .then(() => missed.member && refreshMember())
      .then(sendTimeZone),
    // An idle phone first learns whether another one is running a session.
    sync().finally(() => currentSession() || checkIn()),
    sendSparks(),
    sendToldSparks().then(() => missed.sparks && refreshSparks()),
    useFireStore.getState().hasFetchFailed && refreshFootprints(),
  ]);
}

async function catchUp(missed = MISSED_ALL) {
  cancelRetry();
  if (!useConnectionStore.getState().isNetworkUp) return;
  try {
    if (currentAccountId()) {
      connectIfClosed();
      await exchangeWithServer(missed);
    } else if (!useConnectionStore.getState().isServerReachable) {
      await callApi("GET /health");
    }
    forgetFailures();
  } catch (error) {
    retryLater(error);
  }
}

const pastSockets = createPerAccountStore(() => ({ hasHadOne: false }));

// Sessions can sync where no socket opens. But one that has dropped is left to
// come back with its marks, or a restarted server would be asked everything by everyone.
function followSocketFailures({ socket, missed, hasSocketFailed }, last) {
  if (socket && missed) pastSockets.setState({ hasHadOne: true });
  if (pastSockets.getState().hasHadOne) return;
  if (hasSocketFailed && !last.hasSocketFailed) retryLater(new ApiError());
}

function followConnection(
  { isNetworkUp, isServerReachable, socket, missed },
  last,
) {
  if (isNetworkUp && !last.isNetworkUp) catchUp();
  if (socket && missed && !last.missed) catchUp(missed);
  // A polling socket counts only once it has been tested, when its marks are old.
  else if (socket && missed && !last.socket) catchUp();
  if (!isServerReachable && last.isServerReachable) retryLater(new ApiError());
}

export function followCatchUp() {
  return [
    retryWith(catchUp),
    useConnectionStore.subscribe(followSocketFailures),
    useConnectionStore.subscribe(followConnection),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (isInForeground && !last.isInForeground) catchUp();
    }),
  ];
}
