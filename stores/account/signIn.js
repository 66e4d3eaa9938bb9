import { readToken, writeToken } from "../../device/token";
import { ACCOUNT } from "../../rules/storage/storedData";
import { request } from "../../services/api";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { takeAccountProfile, useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { finish, currentSession } from "../timer/timerStore";
import { forgetAccount } from "./accountAccess";
import { changeAccount } from "./accountStore";
import { adoptFromDeletedAccounts } from "./formerAccounts";
import {
  accountProfileIn,
  profileFieldsOf,
  refreshMember,
} from "./memberStore";
import { dismissNotice } from "./noticeStore";

async function enter(reply, { email, isNew }) {
  const { token, profile } = reply;
  await writeToken(token);
  dismissNotice();
  // More time on another account's session would count for nobody who can see it.
  if ((currentSession()?.userId ?? profile.id) !== profile.id) finish();
  takeAccountProfile(accountProfileIn(reply), {
    createdAt: Date.parse(profile.createdAt),
    isNew,
  });
  changeAccount(() => ({ ...ACCOUNT.defaults, accountId: profile.id, email }));
  adoptFromDeletedAccounts();
  await refreshMember().catch(ignoreApiError);
}

/** Signs in, and takes the account's profile and goal. Throws an ApiError if refused. */
export async function signIn({ email, password }) {
  await enter(
    await callApi("POST /auth/login", { body: { email, password } }),
    { email },
  );
}

/** Makes an account with this phone's profile and goal. Throws an ApiError if refused. */
export async function createAccount({ email, password }) {
  const profile = profileFieldsOf(useProfileStore.getState());
  const body = { email, password, profile, timeZone: readClock().timeZone };
  await enter(await callApi("POST /auth/register", { body }), {
    email,
    isNew: true,
  });
}

/** Signs out at once, offline too, and revokes the token if the server can be reached. */
export async function signOut() {
  const token = await readToken().catch(() => null);
  await forgetAccount();
  if (token) request("POST /auth/logout", { token }).catch(ignoreApiError);
}
