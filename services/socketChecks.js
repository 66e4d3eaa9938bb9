// Whether a socket that says it is connected really is.
import { isInForeground } from "../device/appState";
import { ANSWER_WITHIN, QUIET_FOR } from "../rules/api/connection";

const CHECK = "connection:check";
const CHECKS_OF_POLLING = 4;

/**
 * Disconnects a socket on dead Wi-Fi, which the server's rare pings take a minute to
 * notice. Only an open app that has heard nothing asks, so a busy camp costs little.
 * Returns a function that stops watching.
 */
export function dropWhenSilent(socket) {
  let timeout;

  function waitForSilence() {
    clearTimeout(timeout);
    if (socket.connected) timeout = setTimeout(check, QUIET_FOR);
  }

  function check() {
    if (!isInForeground()) return waitForSilence();
    timeout = setTimeout(() => socket.disconnect(), ANSWER_WITHIN);
    socket.emit(CHECK, waitForSilence);
  }

  socket.onAny(waitForSilence);
  socket.on("connect", waitForSilence).on("disconnect", waitForSilence);
  return () => clearTimeout(timeout);
}

/**
 * Whether a polling socket survives a few round trips. A load balancer that
 * scatters requests over several servers lets one connect by luck, and soon breaks it.
 */
export async function keepsPolling(socket) {
  try {
    for (let count = 0; count < CHECKS_OF_POLLING; count++)
      await socket.emitWithAck(CHECK);
    return true;
  } catch {
    return false;
  }
}
