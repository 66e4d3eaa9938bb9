import { io } from "socket.io-client";

import { SERVER_ADDRESS } from "../device/network";
import { ACCOUNT_REFUSALS } from "../rules/api/refusals";
import { SECOND } from "../rules/time/units";

const BACKOFF = { reconnectionDelay: 500, reconnectionDelayMax: 5 * SECOND };

/**
 * Keeps a socket open, reconnecting with backoff, and gives { send, close }.
 * It tells `onConnect()`, `onDrop()`, `onUnreachable()`, `onMessage(event,
 * message)`, and `onRefused(refusal)` when the account is signed out or suspended.
 */
export function openSocket(
  { token, onConnect, onDrop, onUnreachable, onRefused, onMessage },
  address = SERVER_ADDRESS,
) {
  const socket = io(address, {
    ...BACKOFF,
    transports: ["websocket"],
    auth: { token },
    timeout: 8 * SECOND,
    forceNew: true,
  });
  let retry;
  let refusalCount = 0;

  // Socket.IO gives up when it was the server that said no.
  function retryIfStopped() {
    if (socket.active) return;
    const delay =
      Math.min(30 * SECOND, SECOND * 2 ** refusalCount++) *
      (0.5 + Math.random());
    retry = setTimeout(() => socket.connect(), delay);
  }

  socket.onAny(onMessage);
  socket.on("connect", () => {
    refusalCount = 0;
    onConnect();
  });
  socket.on("disconnect", () => {
    onDrop();
    retryIfStopped();
  });
  socket.on("connect_error", ({ data: refusal }) => {
    // A suspension may be lifted, but a revoked token stays revoked.
    if (refusal?.error !== "signed_out") retryIfStopped();
    if (ACCOUNT_REFUSALS.includes(refusal?.error)) onRefused(refusal);
    else onUnreachable();
  });

  return {
    send: (event, message) => socket.emit(event, message),
    close() {
      clearTimeout(retry);
      socket.offAny().off().close();
    },
  };
}
