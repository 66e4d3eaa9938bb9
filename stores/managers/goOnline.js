import { followAccountChanges } from "./accountChanges";
import { followCatchUp } from "./catchUp";
import { followLocalChanges } from "./localChanges";
import { followNetwork } from "./network";
import { followNights } from "./nights";
import { followOwnLog } from "./ownLog";
import { followPresence } from "./presence";
import { followRenamings } from "./renamings";
import { followSocket } from "./socket";

// Stores tell their listeners in this order. The last account's state goes
// before anything acts for the next, and a dead socket before a catch-up looks.
const MANAGERS = [
  followAccountChanges,
  followNetwork,
  followSocket,
  followCatchUp,
  followLocalChanges,
  followPresence,
  followOwnLog,
  followNights,
  followRenamings,
];

/** Starts the managers that need the server, each of which gives its ways to stop. Returns a function that stops them all. */
export function goOnline() {
  const stops = MANAGERS.flatMap((follow) => follow());
  return () => stops.forEach((stop) => stop());
}
