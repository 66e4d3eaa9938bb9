import { io } from "socket.io-client";

import { SERVER_ADDRESS } from "../device/network";
import { SOCKET_PATIENCE, SOCKET_WISHES } from "../rules/api/connection";
import { ACCOUNT_REFUSALS } from "../rules/api/refusals";
import { lengthenList } from "../rules/presence/shortList";
import { SECOND } from "../rules/time/units";
import { dropWhenSilent, keepsPolling } from "./socketChecks";

const TRANSPORTS = ["websocket", "polling"];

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
    ...SOCKET_PATIENCE,
    transports: TRANSPORTS,
    tryAllTransports: true,
    auth: { token, ...SOCKET_WISHES },
    forceNew: true,
  });
  let retry;
  let refusalCount = 0;
  let isPollingFirst = false;
  let isClosed = false;

  // Socket.IO gives up when it was the server that said no.
  function retryIfStopped() {
    if (socket.active) return;
    const delay =
      Math.min(30 * SECOND, SECOND * 2 ** refusalCount++) *
      (0.5 + Math.random());
    retry = setTimeout(() => socket.connect(), delay);
  }

  socket.onAny((event, message) => onMessage(event, lengthenList(message)));
  const stopWatching = dropWhenSilent(socket);
  socket.on("connect", async () => {
    refusalCount = 0;
    const isPolling = socket.io.engine.transport.name === "polling";
    const works = !isPolling || (await keepsPolling(socket));
    if (isClosed) return;
    if (works) onConnect();
    else onUnreachable();
  });
  socket.on("disconnect", () => {
    onDrop();
    retryIfStopped();
  });
  socket.on("connect_error", ({ message, data: refusal }) => {
    // Socket.IO tries polling after a WebSocket that is refused, but not after one that hangs.
    isPollingFirst = message === "timeout" && !isPollingFirst;
    socket.io.opts.transports = isPollingFirst
      ? [...TRANSPORTS].reverse()
      : TRANSPORTS;
    // A suspension may be lifted, but a revoked token stays revoked.
    if (refusal?.error !== "signed_out") retryIfStopped();
    if (ACCOUNT_REFUSALS.includes(refusal?.error)) onRefused(refusal);
    else onUnreachable();
  });

  return {
    send: (event, message) => socket.emit(event, message),
    close() {
      isClosed = true;
      clearTimeout(retry);
      stopWatching();
      socket.offAny().off().close();
    },
  };
}
