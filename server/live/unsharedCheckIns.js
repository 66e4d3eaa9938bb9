// Most check-ins only renew the last one, and the other servers needn't hear
// of those until the one that they hold is about to run out.
import { onlyRenews } from "../../rules/presence/presence.js";
import { SECOND } from "../../rules/time/units.js";

export const SHARE_RENEWALS_EVERY = 5 * SECOND;
const MARGIN = 3 * SHARE_RENEWALS_EVERY;

/** The check-ins made here that the other servers have yet to be sent. They come out as [userId, checkIn] pairs. */
export function createUnsharedCheckIns() {
  const news = new Map();
  /** By account, the `latest` check-in and the one that is `known` to the others. */
  const renewals = new Map();

  /** Takes a check-in that follows `before`, which may be missing. Says whether it is news. */
  function add(userId, checkIn, before) {
    const waiting = renewals.get(userId);
    const known = waiting && waiting.latest === before ? waiting.known : before;
    const canWait =
      !news.has(userId) &&
      onlyRenews(checkIn, known) &&
      known.device === checkIn.device &&
      known.expiresAt - checkIn.checkedInAt > MARGIN;
    if (canWait) {
      renewals.set(userId, { latest: checkIn, known });
    } else {
      renewals.delete(userId);
      news.set(userId, checkIn);
    }
    return !canWait;
  }

  function takeNews() {
    const pairs = [...news];
    news.clear();
    return pairs;
  }

  /** The news, and the renewals that are due at an instant. */
  function takeDue(at) {
    renewals.forEach(({ latest, known }, userId) => {
      // One from a clock that has since been set back would outrank all later ones.
      if (latest.checkedInAt > at + MARGIN) renewals.delete(userId);
      if (known.expiresAt - at > MARGIN) return;
      renewals.delete(userId);
      news.set(userId, latest);
    });
    return takeNews();
  }

  return { add, takeNews, takeDue };
}
