// Sends unsynced sessions and takes in the account's others, a batch at a time.
import * as v from "valibot";

import { listUnsyncedMonths, readShelves } from "../../device/sessionArchive";
import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { endOf, isFinished, sessionTime } from "../../rules/sessions/session";
import {
  ExchangedSessionSchema,
  toExchangedSession,
} from "../../rules/sessions/sessionExchange";
import { withSentRests } from "../../rules/sessions/sessionRest";
import {
  BATCH_SIZES,
  nextBatchSize,
  takeBatch,
} from "../../rules/sessions/sessionSync";
import { onItsOwnClock } from "../../rules/sessions/watching";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { DAY, toIsoTime } from "../../rules/time/units";
import {
  changeAccount,
  currentAccountId,
  useAccountStore,
} from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import { oneAtATime } from "../api/oneAtATime";
import { whenStored } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { takeHeardSessions } from "../timer/otherDevices";
import {
  monthsForDates,
  rewriteSessions,
  saveSyncedSessions,
} from "./historyStore";

const FAILURES_WORTH_TELLING = 3;

/**
 * `progress` is { done, total } during a sync. `rejected` is what the server
 * last refused. `failureCount` tries in a row have failed, with `waitingCount`
 * sessions still to send.
 */
export const useSyncStore = createPerAccountStore(() => ({
  progress: null,
  rejected: [],
  failureCount: 0,
  waitingCount: 0,
}));

export function selectKeepsFailing({ failureCount }) {
  return failureCount >= FAILURES_WORTH_TELLING;
}

/** The account's unsynced sessions, newest first. It adopts those that have no account. */
async function collectUnsynced(accountId, listMonths = listUnsyncedMonths) {
  await whenStored();
  const months = await listMonths();
  const waiting = [];
  for (const name of [OPEN_SHELF, ...months.reverse()]) {
    const unsynced = (await readShelves([name]))[name].filter(
      ({ syncedAt }) => !syncedAt,
    );
    if (accountId !== currentAccountId()) return [];
    await saveSyncedSessions(
      unsynced
        .filter(({ userId }) => !userId)
        .map((session) => ({ ...session, userId: accountId })),
    );
    waiting.push(
      ...unsynced.filter(({ userId }) => (userId ?? accountId) === accountId),
    );
  }
  return waiting;
}

function toUpload(session) {
  const sent = toExchangedSession(session);
  if (isFinished(session)) return sent;
  return { ...sent, clockTime: toIsoTime(sessionTime(session, Date.now())) };
}

function readDownload(sessions, took) {
  const { now, timeZone } = readClock();
  return sessions.flatMap((sent) => {
    const { success, output } = v.safeParse(ExchangedSessionSchema, sent);
    if (!success) return [];
    const session = { ...output, timeZone: output.timeZone ?? timeZone };
    if (isFinished(session)) return session;
    const clockTime = sent.clockTime && Date.parse(sent.clockTime);
    return onItsOwnClock(session, { clockTime, now, took });
  });
}

/** For when the server no longer holds an account's sessions. */
export function markAllUnsynced(accountId) {
  return rewriteSessions((session) =>
    session.userId === accountId ? { ...session, syncedAt: null } : session,
  );
}

async function send(sessions, limit) {
  const [accountId, sentAt] = [currentAccountId(), Date.now()];
  const reply = await callApi("POST /sessions/sync", {
    body: {
      sessions: sessions.map(toUpload),
      cursor: useAccountStore.getState().syncCursor,
      limit,
    },
  });
  const heard = withSentRests(
    readDownload(reply.sessions, Date.now() - sentAt),
    sessions,
  );
  if (accountId === currentAccountId()) await takeHeardSessions(heard);
  else await saveSyncedSessions(heard);
  return reply;
}

let batchSize = BATCH_SIZES.first;

/** Sends as many of the waiting sessions as the link has lately carried in good time. */
async function sendBatch(waiting) {
  const batch = takeBatch(waiting, batchSize);
  const sentAt = Date.now();
  try {
    const reply = await send(batch, batchSize);
    // A batch with room to spare says little about the link.
    if (reply.hasMore || batch.length < waiting.length)
      batchSize = nextBatchSize(batchSize, Date.now() - sentAt);
    return { reply, rest: waiting.slice(batch.length) };
  } catch (error) {
    batchSize = nextBatchSize(batchSize, Infinity);
    throw error;
  }
}

async function exchange(accountId, unsynced) {
  const rejected = [];
  let waiting = unsynced;
  let done = 0;
  let hasMore = true;
  while ((hasMore || waiting.length > 0) && accountId === currentAccountId()) {
    useSyncStore.setState({ waitingCount: waiting.length });
    const { reply, rest } = await sendBatch(waiting);
    const cursor = reply.hasLostSessions ? null : reply.cursor;
    if (reply.hasLostSessions) await markAllUnsynced(accountId);
    // The cursor follows the sessions, so a kill between them only repeats a page.
    await changeAccount((account) =>
      account.accountId === accountId ? { syncCursor: cursor } : {},
    );
    waiting = rest;
    hasMore = reply.hasMore;
    rejected.push(...reply.rejected);
    done += reply.sessions.length + reply.rejected.length;
    useSyncStore.setState({
      progress: { done, total: done + waiting.length + reply.remaining },
      failureCount: 0,
    });
  }
  return rejected;
}

// Having no network, or losing the account, has a notice of its own.
function noteFailure({ code }) {
  const { isNetworkUp } = useConnectionStore.getState();
  if (!isNetworkUp || ACCOUNT_REFUSALS.includes(code)) return;
  useSyncStore.setState(({ failureCount }) => ({
    failureCount: failureCount + 1,
  }));
}

let wantsDownload = false;
let announcedCursor = null;

const runSync = oneAtATime(async () => {
  const accountId = currentAccountId();
  const isBehind =
    announcedCursor &&
    announcedCursor !== useAccountStore.getState().syncCursor;
  const mustAsk = wantsDownload || isBehind;
  wantsDownload = false;
  announcedCursor = null;
  if (!accountId) return;
  try {
    const unsynced = await collectUnsynced(accountId);
    // Only a sync that works takes the notice of failed ones away.
    const hasFailed = useSyncStore.getState().failureCount > 0;
    if (!mustAsk && !hasFailed && unsynced.length === 0) return;
    useSyncStore.setState({ progress: { done: 0, total: unsynced.length } });
    useSyncStore.setState({ rejected: await exchange(accountId, unsynced) });
  } catch (error) {
    if (accountId === currentAccountId()) noteFailure(error);
    throw error;
  } finally {
    if (useSyncStore.getState().progress)
      useSyncStore.setState({ progress: null });
  }
});

/** Syncs both ways. */
export function syncSessions() {
  wantsDownload = true;
  return runSync();
}

/** Syncs, unless the change that the server has announced was this phone's own. */
export function syncUpTo(cursor) {
  announcedCursor = cursor;
  return runSync();
}

/** Syncs if anything here has changed. */
export function syncChanges() {
  return runSync();
}

/** Sends just the sessions that may have minutes today, without waiting for a sync that is under way. */
export async function syncToday() {
  const accountId = currentAccountId();
  if (!accountId) return;
  const { today, now } = readClock();
  const unsynced = await collectUnsynced(accountId, () =>
    monthsForDates(today, today),
  );
  // Today began up to two days ago in the zone of a session made on a journey.
  let waiting = unsynced.filter(
    (session) => !isFinished(session) || endOf(session) > now - 2 * DAY,
  );
  while (waiting.length > 0 && accountId === currentAccountId()) {
    const batch = takeBatch(waiting, BATCH_SIZES.first);
    await send(batch, 1);
    waiting = waiting.slice(batch.length);
  }
}
