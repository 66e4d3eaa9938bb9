import { readToken } from "../../device/token";
import { ROUTES } from "../../rules/api/routes";
import { ApiError, request } from "../../services/api";
import { heedRefusal } from "../account/accountAccess";
import { currentAccountId } from "../account/accountStore";
import { noteReachable, useConnectionStore } from "./connectionStore";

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
