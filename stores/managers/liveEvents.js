import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { heedRefusal } from "../account/accountAccess";
import { currentAccountId } from "../account/accountStore";
import { refreshMember } from "../account/memberStore";
import { enterFire, takeFireLevel } from "../firewood/fireStore";
import { noteOwnLog } from "../firewood/firewoodStore";
import { takePresenceList } from "../presence/presenceStore";
import { syncUpTo } from "../sessions/syncStore";
import { retryLater } from "./retry";

/** What the app does with each of the socket's events. */
export const LIVE_EVENTS = {
  "presence:list"(message) {
    takePresenceList(message);
    if (message.isFull) enterFire(message.campId, message.fire);
  },
  "fire:level"(message) {
    takeFireLevel(message);
    if (message.footprint?.userId === currentAccountId())
      noteOwnLog(message.footprint);
  },
  "sessions:changed"({ cursor }) {
    syncUpTo(cursor).catch(retryLater);
  },
  "account:changed"({ reason, message }) {
    if (ACCOUNT_REFUSALS.includes(reason))
      heedRefusal({ error: reason, message });
    else refreshMember().catch(retryLater);
  },
};
