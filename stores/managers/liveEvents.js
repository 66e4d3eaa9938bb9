import { findMissed } from "../../rules/api/marks";
import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { heedRefusal } from "../account/accountAccess";
import { currentAccountId } from "../account/accountStore";
import { refreshMember } from "../account/memberStore";
import { useConnectionStore } from "../api/connectionStore";
import { enterFire, takeFireLevel } from "../firewood/fireStore";
import { noteOwnLog } from "../firewood/firewoodStore";
import { refreshSparks, takeSpark } from "../firewood/receivedSparks";
import { takeOwnSpark } from "../firewood/sparkStore";
import { takePresenceList } from "../presence/presenceStore";
import { syncUpTo } from "../sessions/syncStore";
import { ownMarks } from "./ownMarks";
import { retryLater } from "./retry";

function rereadSparks() {
  refreshSparks().catch(retryLater);
}

function enterCamp({ campId, fire }) {
  const connection = useConnectionStore.getState();
  // Marks speak only of the moment before a socket's first list.
  if (connection.missed) return enterFire(campId, fire);
  const missed = findMissed(ownMarks(), connection.marks);
  enterFire(campId, fire, { isListStale: missed.footprints });
  useConnectionStore.setState({ missed });
}

/** What the app does with each of the socket's events. */
export const LIVE_EVENTS = {
  "connection:marks": (marks) => useConnectionStore.setState({ marks }),
  "presence:list"(message) {
    takePresenceList(message);
    if (message.isFull) enterCamp(message);
  },
  "fire:level"(message) {
    takeFireLevel(message);
    // Whatever takes footprints away takes sparks too.
    if (message.isListStale) rereadSparks();
    if (message.footprint?.userId === currentAccountId())
      noteOwnLog(message.footprint);
  },
  "spark:new": takeSpark,
  "spark:own": takeOwnSpark,
  "sparks:changed": rereadSparks,
  "sessions:changed"({ cursor }) {
    syncUpTo(cursor).catch(retryLater);
  },
  "account:changed"({ reason, message }) {
    if (ACCOUNT_REFUSALS.includes(reason))
      heedRefusal({ error: reason, message });
    else refreshMember().catch(retryLater);
    if (["blocks_changed", "banned"].includes(reason)) rereadSparks();
  },
};
