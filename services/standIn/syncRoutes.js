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

// An account's sessions stay in the order of their versions.
function storeUpload(account, uploaded, now) {
  const ids = new Set(uploaded.map(({ id }) => id));
  const upload = mergeUpload(uploaded, {
    held: account.sessions.filter(({ id }) => ids.has(id)),
    // Tables kept by an earlier demo have no count.
    tally: { sessionCount: account.sessions.length, ...account },
    now,
  });
  const sessions = [
    ...account.sessions.filter(({ id }) => !ids.has(id)),
    ...upload.merged,
  ].sort((first, second) => first.version - second.version);
  Object.assign(account, upload.tally, { sessions });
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
    merged,
    rejected: [...rejected, ...turnedAway],
    page,
    version,
    remaining: changes.length - page.length,
  });
}

/** The route by which phones exchange sessions. */
export const SYNC_ROUTES = { "POST /sessions/sync": sync };
