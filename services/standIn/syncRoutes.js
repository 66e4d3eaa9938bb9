import { checkInAfterSync } from "../../rules/presence/presence.js";
import { startOf } from "../../rules/sessions/session.js";
import {
  readUpload,
  versionOfCursor,
} from "../../rules/sessions/sessionSync.js";
import {
  mergeUpload,
  syncReply,
  takePage,
} from "../../rules/sessions/syncAnswer.js";
import { withGap } from "../../rules/sessions/versionGaps.js";

// An account's sessions stay in the order of their versions.
function storeUpload(account, uploaded, now) {
  const ids = new Set(uploaded.map(({ id }) => id));
  const upload = mergeUpload(uploaded, {
    held: account.sessions.filter(({ id }) => ids.has(id)),
    // Tables kept by an earlier demo have no counts.
    tally: {
      sessionCount: account.sessions.length,
      sessionBytes: 0,
      ...account,
    },
    now,
  });
  if (upload.changed.length === 0) return upload;
  const changedIds = new Set(upload.changed.map(({ id }) => id));
  const sessions = [
    ...account.sessions.filter(({ id }) => !changedIds.has(id)),
    ...upload.changed,
  ].sort((first, second) => first.version - second.version);
  const sessionGaps = withGap(account.sessionGaps ?? [], upload.gap);
  Object.assign(account, upload.tally, { sessions, sessionGaps });
  return upload;
}

function endHeldCheckIn(account, changed, now) {
  const newest = changed.find((session) =>
    account.sessions.every((other) => startOf(other) <= startOf(session)),
  );
  if (!newest) return;
  const { checkIn } = account;
  account.checkIn =
    checkInAfterSync(checkIn, newest, { calendar: account, now }) ?? checkIn;
}

function sync({ account, body, now }) {
  const before = { ...account };
  const userId = account.id;
  const { accepted, rejected } = readUpload(body.sessions, { userId, now });
  const { merged, changed, turnedAway } = storeUpload(account, accepted, now);
  endHeldCheckIn(account, changed, now);

  const after = versionOfCursor(userId, body.cursor);
  const changes = account.sessions.filter(({ version }) => version > after);
  const { page, version } = takePage(changes, {
    after,
    merged,
    limit: body.limit,
  });
  return syncReply(before, {
    now,
    after,
    nextGap: account.sessionGaps?.find((gap) => gap.beforeVersion > after),
    merged,
    rejected: [...rejected, ...turnedAway],
    page,
    version,
    remaining: changes.length - page.length,
  });
}

/** The route by which phones exchange sessions. */
export const SYNC_ROUTES = { "POST /sessions/sync": sync };
