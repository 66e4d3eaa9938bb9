import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { heedRefusal } from "../account/accountAccess";
import { currentAccountId } from "../account/accountStore";
import { refreshMember } from "../account/memberStore";
import { enterFire, takeFireLevel } from "../firewood/fireStore";
import { noteOwnLog } from "../firewood/firewoodStore";
import { refreshSparks, takeSpark } from "../firewood/receivedSparks";
import { takePresenceList } from "../presence/presenceStore";
import { syncUpTo } from "../sessions/syncStore";
import { retryLater } from "./retry";

function rereadSparks() {
  refreshSparks().catch(retryLater);
}

/** What the app does with each of the socket's events. */
export const LIVE_EVENTS = {
  "presence:list"(message) {
    takePresenceList(message);
    if (message.isFull) enterFire(message.campId, message.fire);
  },
  "fire:level"(message) {
    takeFireLevel(message);
    // Whatever takes footprints away takes sparks too.
    if (message.isListStale) rereadSparks();
    if (message.footprint?.userId === currentAccountId())
      noteOwnLog(message.footprint);
  },
  "spark:new": takeSpark,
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
