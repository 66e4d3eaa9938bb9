// Changing the password, and ending the account.
import { ApiError } from "../../services/api";
import { callApi } from "../api/callApi";
import { eraseLocalData } from "../backup/eraseLocalData";
import { markAllUnsynced } from "../sessions/syncStore";
import { forgetAccount } from "./accountAccess";
import { changeAccount, useAccountStore } from "./accountStore";
import { dismissNotice } from "./noticeStore";
import { createPerAccountStore } from "./perAccountStores";

const MAY_BE_CHANGED =
  "That isn’t your current password. An earlier change got no answer, so try the new password that you chose then.";

/** The changes of password that got no answer, and so may have been made. */
const useUnansweredStore = createPerAccountStore(() => ({ changes: [] }));

/** Gives whether `currentPassword` was right. Throws if that isn't known. */
async function tryChange(currentPassword, newPassword) {
  try {
    await callApi("POST /me/password", {
      body: { currentPassword, newPassword },
    });
    return true;
  } catch (error) {
    if (error.code === "wrong_password") return false;
    throw error;
  }
}

const noteDoubt = (isPasswordInDoubt) =>
  changeAccount(() => ({ isPasswordInDoubt }));

/** Also signs the account's other devices out. Trying again after a lost reply succeeds, after a restart too. */
export async function changePassword(body) {
  const { changes } = useUnansweredStore.getState();
  const wasInDoubt = useAccountStore.getState().isPasswordInDoubt;
  // Beforehand, since the app may be closed while it waits.
  noteDoubt(true);
  try {
    await callApi("POST /me/password", { body });
  } catch (error) {
    if (error.code === "offline")
      useUnansweredStore.setState({ changes: [...changes, body] });
    else noteDoubt(wasInDoubt);
    if (error.code !== "wrong_password" || !wasInDoubt) throw error;
    if (!(await finishUnanswered(changes, body)))
      throw Object.assign(error, { message: MAY_BE_CHANGED });
  }
  useUnansweredStore.setState({ changes: [] });
  noteDoubt(false);
}

// The password is wrong now if an unanswered change from it was made after all.
// Passwords are never stored, so after a restart only the same change can be recognised.
async function finishUnanswered(changes, { currentPassword, newPassword }) {
  if (changes.length === 0) return tryChange(newPassword, newPassword);
  const candidates = changes
    .filter((change) => change.currentPassword === currentPassword)
    .map((change) => change.newPassword);
  for (const candidate of new Set(candidates)) {
    if (await tryChange(candidate, newPassword)) return true;
  }
  return false;
}

/**
 * Removes the account from the server. Unless it `erasesLocalData`, its records
 * stay on this phone, and go to another account only if the member says so.
 */
export async function deleteAccount({ accountId, erasesLocalData }) {
  await callApi("DELETE /me");
  await forgetAccount();
  changeAccount(() => ({ wasSignedIn: false }));
  // The socket may have heard first, and taken it for an unasked sign-out.
  dismissNotice();
  if (erasesLocalData) await eraseLocalData();
  else await markAllUnsynced(accountId);
}

/** For a member who is signed out by now: a deletion whose reply was lost looks just like a sign-out. */
export function leavesDeletionInDoubt(error) {
  return error instanceof ApiError;
}
