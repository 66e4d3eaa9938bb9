import { writeToken } from "../../device/token";
import { scarfOf } from "../../rules/account/scarves";
import { fieldsWhere } from "../../rules/input/fieldTables";
import { CLOCK_TOLERANCE } from "../../rules/sessions/sessionSync";
import { ACCOUNT } from "../../rules/storage/storedData";
import { SECOND } from "../../rules/time/units";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { syncChanges, syncToday } from "../sessions/syncStore";
import {
  editProfile,
  takeAccountProfile,
  useProfileStore,
} from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { stopWatching } from "../timer/otherDevices";
import { currentSession, settleRunningSession } from "../timer/timerStore";
import { forgetAccount } from "./accountAccess";
import { changeAccount, currentAccountId } from "./accountStore";
import {
  accountProfileIn,
  profileFieldsOf,
  refreshMember,
  sendProfile,
} from "./memberStore";
import { reviewOtherRecords } from "./otherRecords";

const LAST_SEND_WAIT = 5 * SECOND;

async function enter(reply, { email, isNew }) {
  const { token, profile } = reply;
  await writeToken(token);
  // More time on another account's session would count for nobody who can see it.
  if ((currentSession()?.userId ?? profile.id) !== profile.id)
    settleRunningSession();
  takeAccountProfile(accountProfileIn(reply), {
    createdAt: Date.parse(profile.createdAt),
    isNew,
  });
  changeAccount(() => ({ ...ACCOUNT.defaults, accountId: profile.id, email }));
  reviewOtherRecords();
  await refreshMember().catch(ignoreApiError);
}

function logIn(credentials) {
  return callApi("POST /auth/login", { body: credentials });
}

/** Signs in, and takes the account's profile and goal. Throws an ApiError if refused. */
export async function signIn({ email, password }) {
  await enter(await logIn({ email, password }), { email });
}

/** When each email's first unanswered registration was sent. It may have made the account. */
const unansweredAt = new Map();

async function register({ email, password }, chosen) {
  const { now, timeZone } = readClock();
  const own = useProfileStore.getState();
  // The account has another id, from which another scarf would be drawn.
  const scarf = scarfOf({ ...own, userId: own.id });
  const profile = { ...profileFieldsOf(own), scarf, ...chosen };
  const body = { email, password, profile, timeZone };
  const triedAt = unansweredAt.get(email);
  try {
    const reply = await callApi("POST /auth/register", { body });
    return { reply, isNew: true };
  } catch (error) {
    if (error.code === "offline") unansweredAt.set(email, triedAt ?? now);
    if (error.code !== "email_taken" || !triedAt) throw error;
    const reply = await logIn({ email, password }).catch((refusal) => {
      throw refusal.code === "wrong_credentials" ? error : refusal;
    });
    const createdAt = Date.parse(reply.profile.createdAt);
    return { reply, isNew: createdAt >= triedAt - CLOCK_TOLERANCE };
  }
}

/**
 * Makes an account with this phone's profile and goal, and the profile fields
 * `chosen` for it. Throws an ApiError if refused, and then changes nothing here.
 */
export async function createAccount({ email, password, ...chosen }) {
  const { reply, isNew } = await register({ email, password }, chosen);
  unansweredAt.delete(email);
  await enter(reply, { email, isNew });
  // A try whose reply was lost made the account with what was chosen then.
  const changed = fieldsWhere(
    chosen,
    (value, name) => value !== reply.profile[name],
  );
  if (isNew && Object.keys(changed).length > 0) editProfile(changed);
}

// A dead link or a long history mustn't keep anybody signed in.
function sendWhatThereIsTimeFor() {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, LAST_SEND_WAIT);
    Promise.all([
      sendProfile().catch(ignoreApiError),
      syncToday().then(syncChanges).catch(ignoreApiError),
    ]).then(() => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Ends the session that this device works, tries briefly to send what is unsent, and signs out, offline too. */
export async function signOut() {
  stopWatching();
  settleRunningSession();
  if (currentAccountId()) await sendWhatThereIsTimeFor();
  await forgetAccount();
}
