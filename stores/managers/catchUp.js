// Every way back online ends here: connecting, returning to the app, the
// network coming up, and a retry.
import { ApiError } from "../../services/api";
import { currentAccountId } from "../account/accountStore";
import {
  refreshMember,
  sendProfile,
  sendTimeZone,
} from "../account/memberStore";
import { callApi } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import { refreshSparks, sendToldSparks } from "../firewood/receivedSparks";
import { sendSparks } from "../firewood/sparkStore";
import { checkIn } from "../presence/presenceStore";
import { syncSessions } from "../sessions/syncStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";
import { cancelRetry, forgetFailures, retryLater, retryWith } from "./retry";
import { connectIfClosed } from "./socket";

async function catchUp() {
  cancelRetry();
  if (!useConnectionStore.getState().isNetworkUp) return;
  try {
    if (currentAccountId()) {
      connectIfClosed();
      await Promise.all([
        sendProfile().then(refreshMember).then(sendTimeZone),
        // An idle phone first learns whether another one is running a session.
        syncSessions().finally(() => currentSession() || checkIn()),
        sendSparks(),
        sendToldSparks().then(refreshSparks),
      ]);
    } else if (!useConnectionStore.getState().isServerReachable) {
      await callApi("GET /health");
    }
    forgetFailures();
  } catch (error) {
    retryLater(error);
  }
}

export function followCatchUp() {
  return [
    retryWith(catchUp),
    useConnectionStore.subscribe(
      ({ isNetworkUp, isServerReachable, hasSocketFailed, socket }, last) => {
        if (isNetworkUp && !last.isNetworkUp) catchUp();
        if (socket && !last.socket) catchUp();
        if (!isServerReachable && last.isServerReachable)
          retryLater(new ApiError());
        // Sessions can sync without a socket.
        if (hasSocketFailed && !last.hasSocketFailed)
          retryLater(new ApiError());
      },
    ),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (isInForeground && !last.isInForeground) catchUp();
    }),
  ];
}
