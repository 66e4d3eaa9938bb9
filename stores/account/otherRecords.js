// Sessions on this phone that belong to other accounts than the signed-in one.
// They never count for it, unless theirs is deleted and the member takes them.
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { rewriteSessions } from "../sessions/historyStore";
import { markAllUnsynced } from "../sessions/syncStore";
import { countSessionsByAccount } from "../sessions/wholeHistory";
import {
  changeAccount,
  currentAccountId,
  useAccountStore,
} from "./accountStore";

const heldRecords = () => useAccountStore.getState().otherRecords;

/** How many sessions belong to other accounts that are deleted, or that aren't. */
export function countOtherRecords({ otherRecords }, { isDeleted }) {
  return (otherRecords?.accounts ?? [])
    .filter((account) => account.isDeleted === isDeleted)
    .reduce((sum, { count }) => sum + count, 0);
}

function keep(accountId, otherRecords) {
  return changeAccount((account) =>
    account.accountId === accountId ? { otherRecords } : {},
  );
}

// A phone can't tell an account that was deleted elsewhere from one that was signed out.
async function checkAccount(account) {
  if (account.isDeleted) return account;
  const { userId } = account;
  try {
    const params = { userId };
    const { exists } = await callApi("GET /accounts/:userId", { params });
    if (exists) return account;
  } catch (error) {
    ignoreApiError(error);
    return account;
  }
  await markAllUnsynced(userId);
  return { ...account, isDeleted: true };
}

/** Counts them afresh, and has the member told. Never rejects. */
export async function reviewOtherRecords() {
  const accountId = currentAccountId();
  if (!accountId) return;
  try {
    const others = [...(await countSessionsByAccount())]
      .filter(([userId]) => userId && userId !== accountId)
      .map(([userId, count]) => ({ userId, count, isDeleted: false }));
    const accounts = await Promise.all(others.map(checkAccount));
    await keep(accountId, { accounts, isSeen: false });
  } catch (error) {
    console.warn(error);
  }
}

/** Finds out whether any of their accounts has been deleted since. */
export async function recheckOtherRecords() {
  const [accountId, held] = [currentAccountId(), heldRecords()];
  if (!held) return reviewOtherRecords();
  const accounts = await Promise.all(held.accounts.map(checkAccount));
  if (accounts.some((account, index) => account !== held.accounts[index]))
    await keep(accountId, { accounts, isSeen: false });
}

export function markOtherRecordsSeen() {
  return changeAccount(({ otherRecords }) => ({
    otherRecords: otherRecords && { ...otherRecords, isSeen: true },
  }));
}

/** Gives the deleted accounts' sessions to the signed-in one. */
export async function adoptDeletedRecords() {
  const accountId = currentAccountId();
  const { accounts } = heldRecords();
  const isLeft = (userId) =>
    accounts.some((account) => account.isDeleted && account.userId === userId);
  // The next sync adopts sessions that have no account.
  await rewriteSessions((session) =>
    isLeft(session.userId)
      ? { ...session, userId: null, syncedAt: null }
      : session,
  );
  await keep(accountId, {
    accounts: accounts.filter(({ isDeleted }) => !isDeleted),
    isSeen: true,
  });
}
