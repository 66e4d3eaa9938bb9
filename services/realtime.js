import * as v from "valibot";

import { SOCKET_MESSAGES } from "../rules/api/replies";
import { backend } from "./backend";

/** Opens the live connection. `listeners` maps each event to a function that gets its checked message. */
export function connectRealtime({ listeners, ...options }) {
  function onMessage(event, message) {
    if (!Object.hasOwn(listeners, event)) return;
    const { success, output } = v.safeParse(SOCKET_MESSAGES[event], message);
    if (success) listeners[event](output);
  }
  return backend.openSocket({ ...options, onMessage });
}
