// Losing the use of the account: by signing out, or by the server's word.
import { writeToken } from "../../device/token";
import { ACCOUNT } from "../../rules/storage/storedData";
import { changeAccount, currentAccountId } from "./accountStore";
import { noteSuspension, showNotice } from "./noticeStore";

/** Signs out on this phone only. Records stay. */
export async function forgetAccount() {
  changeAccount(() => ACCOUNT.defaults);
  // A token left behind is never sent, and the next launch removes it.
  await writeToken(null).catch(() => {});
}

/** Acts on a refusal that concerns the whole account. */
export function heedRefusal({ error, message }) {
  if (!currentAccountId()) return;
  if (error === "signed_out") {
    forgetAccount();
    showNotice({
      message: "You were signed out. Your records are still here.",
      asksForSignIn: true,
    });
  }
  if (error === "suspended") {
    changeAccount(() => ({ camp: null }));
    noteSuspension(`${message}. Your timer and records still work.`);
  }
}
