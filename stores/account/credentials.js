// Changing the password, and ending the account.
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { eraseLocalData } from "../backup/eraseLocalData";
import { syncChanges } from "../sessions/syncStore";
import { forgetAccount } from "./accountAccess";
import { currentAccountId } from "./accountStore";
import { releaseSessions } from "./formerAccounts";
import { dismissNotice } from "./noticeStore";

const MAY_BE_DELETED =
  "You are signed out, so the account may be deleted already. Try signing in to check. Your records are still on this phone.";

/** Also signs the account's other devices out. */
export function changePassword(body) {
  return callApi("POST /me/password", { body });
}

/** Removes the account from the server. This phone's records stay, unless it `erasesLocalData`. */
export async function deleteAccount({ accountId, erasesLocalData }) {
  try {
    await callApi("DELETE /me");
  } catch (error) {
    if (currentAccountId()) throw error;
    // A deletion whose reply was lost looks just like a sign-out.
    throw new Error(MAY_BE_DELETED);
  }
  await forgetAccount();
  // The socket may have heard first, and taken it for an unasked sign-out.
  dismissNotice();
  // A merge keeps whichever version has an account, so none may be under way.
  await syncChanges().catch(ignoreApiError);
  await releaseSessions(accountId);
  if (erasesLocalData) await eraseLocalData();
}
