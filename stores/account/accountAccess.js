// Losing the use of the account: by signing out, or by the server's word.
import { newcomerProfile } from "../../rules/account/profile";
import { ACCOUNT } from "../../rules/storage/storedData";
import { request } from "../../services/api";
import { ignoreApiError } from "../api/ignoreApiError";
import { changeStoredProfile, useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { changeAccount, currentAccountId } from "./accountStore";
import { noteSuspension, showNotice, useNoticeStore } from "./noticeStore";
import { retireToken, revokeRetiredTokens } from "./retiredTokens";

/** Takes the token out of use, and has it revoked as soon as the server can be reached. */
export async function discardToken() {
  // A token left behind is never sent, and the next launch discards it.
  await retireToken().catch(() => {});
  revokeRetiredTokens().catch(ignoreApiError);
}

// The next account made on this phone would be published with them.
function forgetNameAndBio() {
  const { animal } = useProfileStore.getState();
  const { displayName, bio } = newcomerProfile(Math.random, animal);
  const fields = { displayName, bio };
  changeStoredProfile(({ unsentFields }) => ({
    ...fields,
    signedOutAt: readClock().now,
    unsentFields: unsentFields.filter((name) => !(name in fields)),
  }));
}

/** Signs out on this phone. Records stay, and the name and bio leave with the account. */
export async function forgetAccount() {
  if (currentAccountId()) forgetNameAndBio();
  changeAccount(() => ({ ...ACCOUNT.defaults, wasSignedIn: true }));
  await discardToken();
}

async function tellOfSuspension(refusal) {
  if (useNoticeStore.getState().isSuspended) return;
  const message = `${refusal}. Your timer and records still work. Contact whoever runs this server`;
  noteSuspension(`${message}.`);
  const { notice } = useNoticeStore.getState();
  const { operatorContact } = await request("GET /server-info");
  if (operatorContact && notice === useNoticeStore.getState().notice)
    showNotice({ message: `${message}: ${operatorContact}` });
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
    tellOfSuspension(message).catch(ignoreApiError);
  }
}
