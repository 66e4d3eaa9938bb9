import { readToken, writeToken } from "../../device/token";
import { ROUTES } from "../../rules/api/routes";
import { ACCOUNT } from "../../rules/storage/storedData";
import { ApiError, request } from "../../services/api";
import { changeAccount, useAccountStore } from "../account/accountStore";
import { noteSuspension, showNotice } from "../account/noticeStore";
import { noteReachable, useConnectionStore } from "./connectionStore";

export function currentAccountId() {
  return useAccountStore.getState().accountId;
}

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

/**
 * Calls a route as the signed-in member, with { params, query, body }. Throws
 * an ApiError, also when the account changed while the answer was on its way.
 */
export async function callApi(route, options) {
  const accountId = currentAccountId();
  if (!useConnectionStore.getState().isNetworkUp) throw new ApiError();
  const needsToken = accountId && ROUTES[route].access !== "open";
  try {
    const token = needsToken
      ? await readToken().catch(() => Promise.reject(new ApiError()))
      : null;
    const reply = await request(route, { ...options, token });
    noteReachable(true);
    const endsAccount = ROUTES[route].access === "evenSuspended";
    if (!needsToken || endsAccount || accountId === currentAccountId())
      return reply;
  } catch (error) {
    noteReachable(error.code !== "offline");
    if (accountId === currentAccountId())
      heedRefusal({ error: error.code, message: error.message });
    throw error;
  }
  throw new ApiError({ error: "signed_out", message: "Please sign in" });
}

/** For work in the background, which the next catch-up repeats: only a bug is worth a word. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) console.warn(error);
}
