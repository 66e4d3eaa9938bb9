// Sends unsynced sessions and takes in the account's others, a batch at a time.
import * as v from "valibot";

import { listUnsyncedMonths, readShelves } from "../../device/sessionArchive";
import {
  ExchangedSessionSchema,
  toExchangedSession,
} from "../../rules/sessions/sessionExchange";
import { takeBatch } from "../../rules/sessions/sessionSync";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import {
  changeAccount,
  currentAccountId,
  useAccountStore,
} from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { oneAtATime } from "../api/oneAtATime";
import { whenStored } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { rewriteSessions, saveSyncedSessions } from "./historyStore";

/** `progress` is { done, total } during a sync. `rejected` is what the server last refused. */
export const useSyncStore = createPerAccountStore(() => ({
  progress: null,
  rejected: [],
  hasFailed: false,
}));

/** The account's unsynced sessions, newest first. It adopts those that have no account. */
async function collectUnsynced(accountId) {
  await whenStored();
  const months = await listUnsyncedMonths();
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

function readDownload(sessions) {
  const { timeZone } = readClock();
  return sessions
    .map((session) => v.safeParse(ExchangedSessionSchema, session))
    .filter(({ success }) => success)
    .map(({ output }) => ({
      ...output,
      timeZone: output.timeZone ?? timeZone,
    }));
}

function markAllUnsynced(accountId) {
  return rewriteSessions((session) =>
    session.userId === accountId ? { ...session, syncedAt: null } : session,
  );
}

async function exchange(accountId, unsynced) {
  const rejected = [];
  let waiting = unsynced;
  let done = 0;
  let hasMore = true;
  while ((hasMore || waiting.length > 0) && accountId === currentAccountId()) {
    const batch = takeBatch(waiting);
    const reply = await callApi("POST /sessions/sync", {
      body: {
        sessions: batch.map(toExchangedSession),
        cursor: useAccountStore.getState().syncCursor,
      },
    });
    await saveSyncedSessions(readDownload(reply.sessions));
    const cursor = reply.hasLostSessions ? null : reply.cursor;
    if (reply.hasLostSessions) await markAllUnsynced(accountId);
    // The cursor follows the sessions, so a kill between them only repeats a page.
    await changeAccount((account) =>
      account.accountId === accountId ? { syncCursor: cursor } : {},
    );
    waiting = waiting.slice(batch.length);
    hasMore = reply.hasMore;
    rejected.push(...reply.rejected);
    done += reply.sessions.length + reply.rejected.length;
    useSyncStore.setState({
      progress: { done, total: done + waiting.length + reply.remaining },
    });
  }
  return rejected;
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
    if (!mustAsk && unsynced.length === 0) return;
    useSyncStore.setState({ progress: { done: 0, total: unsynced.length } });
    useSyncStore.setState({
      rejected: await exchange(accountId, unsynced),
      hasFailed: false,
    });
  } catch (error) {
    useSyncStore.setState({ hasFailed: true });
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
