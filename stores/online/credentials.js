// Changing the password, and ending the account.
import { listMonths, updateShelves } from "../../device/sessionArchive";
import { useHistoryStore } from "../historyStore";
import { persist, whenStored } from "../storageStore";
import {
  callApi,
  currentAccountId,
  forgetAccount,
  ignoreApiError,
} from "./callApi";
import { eraseLocalData } from "./eraseLocalData";
import { dismissNotice } from "./noticeStore";
import { syncChanges } from "./syncStore";

const MAY_BE_DELETED =
  "You are signed out, so the account may be deleted already. Try signing in to check. Your records are still on this phone.";

/** Also signs the account's other devices out. */
export function changePassword(body) {
  return callApi("POST /me/password", { body });
}

/** Leaves an account's sessions with none, and unsynced, for the next account to adopt. */
async function releaseSessions(accountId) {
  function release(session) {
    if (session.userId !== accountId) return session;
    return { ...session, userId: null, syncedAt: null };
  }
  function released(shelves) {
    return Object.fromEntries(
      Object.entries(shelves).map(([name, held]) => [name, held.map(release)]),
    );
  }
  // A merge keeps whichever version has an account, so none may be under way.
  await syncChanges().catch(ignoreApiError);
  await whenStored();
  useHistoryStore.setState(({ shelves }) => ({ shelves: released(shelves) }));
  await persist(async () => updateShelves(await listMonths(), released));
}

/** Removes the account from the server. This phone's records stay, unless it `erasesLocalData`. */
export async function deleteAccount({ accountId, erasesLocalData }) {
  try {
    await callApi("DELETE /me");
  } catch (error) {
    if (currentAccountId()) throw error;
    // A deletion whose reply was lost looks just like a sign-out.
    await releaseSessions(accountId);
    throw new Error(MAY_BE_DELETED);
  }
  await forgetAccount();
  // The socket may have heard first, and taken it for an unasked sign-out.
  dismissNotice();
  await releaseSessions(accountId);
  if (erasesLocalData) await eraseLocalData();
}
