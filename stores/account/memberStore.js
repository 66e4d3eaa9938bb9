// What the server says of the signed-in member. The camp and the blocked are
// in the account store, which keeps them for use offline.
import { PROFILE_FIELD_NAMES } from "../../rules/account/profile";
import { unsentGoals } from "../../rules/goals/goalSync";
import { isoEditTimes } from "../../rules/storage/editTimes";
import { callApi } from "../api/callApi";
import { oneAtATime } from "../api/oneAtATime";
import { takeServerProfile, useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import {
  changeAccount,
  currentAccountId,
  useAccountStore,
} from "./accountStore";
import { showNotice } from "./noticeStore";
import { createPerAccountStore } from "./perAccountStores";

/** `refusedFields` maps a profile field that the server wouldn't take to { value, message }. */
export const useMemberStore = createPerAccountStore(() => ({
  isKnown: false,
  editedAt: {},
  timeZone: null,
  ownerRight: null,
  ownedCamps: [],
  lastLogDate: null,
  lastFootprint: null,
  refusedFields: {},
}));

export function profileFieldsOf(profile, names = PROFILE_FIELD_NAMES) {
  return Object.fromEntries(names.map((name) => [name, profile[name]]));
}

/** What the phone keeps of a reply that has the account's profile. */
export function accountProfileIn({ profile, pastGoals }) {
  return { ...profileFieldsOf(profile), pastGoals };
}

function datedProfileIn(reply) {
  return { ...accountProfileIn(reply), editedAt: reply.editedAt };
}

function differsFromHeld({ profile }) {
  const held = useProfileStore.getState();
  return PROFILE_FIELD_NAMES.filter(
    (name) => profile[name] !== undefined && !held.unsentFields.includes(name),
  ).some((name) => profile[name] !== held[name]);
}

/** Takes the camp that the server has just put the member in, or null. */
export function setCamp(camp) {
  changeAccount(() => ({ camp }));
}

/** Takes the server's list of blocks. */
export function setBlocked(blocked) {
  changeAccount(() => ({ blocked }));
}

/** Sends the profile fields that changed here. A refused one doesn't hold up the others. */
export const sendProfile = oneAtATime(async function send() {
  const profile = useProfileStore.getState();
  const { refusedFields, editedAt: lastHeard } = useMemberStore.getState();
  const names = profile.unsentFields.filter(
    (name) => refusedFields[name]?.value !== profile[name],
  );
  const body = { ...profileFieldsOf(profile, names), ...unsentGoals(profile) };
  if (!currentAccountId() || Object.keys(body).length === 0) return;
  try {
    const editedAt = isoEditTimes(profile, names);
    const reply = await callApi("PATCH /me", { body: { ...body, editedAt } });
    // What has been fetched meanwhile may be newer than this answer.
    const hasHeard = lastHeard !== useMemberStore.getState().editedAt;
    if (hasHeard && differsFromHeld(reply)) return send();
    takeServerProfile(datedProfileIn(reply), {
      ...profile,
      unsentFields: names,
    });
  } catch (error) {
    const field = error.details?.field;
    if (!names.includes(field)) throw error;
    const refusal = { value: profile[field], message: error.message };
    useMemberStore.setState({
      refusedFields: { ...refusedFields, [field]: refusal },
    });
    await send();
  }
});

// A ban or a closing may have happened while the app was away.
async function explainLostCamp({ id, name }) {
  const code = await callApi("GET /camps/:id", { params: { id } }).then(
    () => null,
    (error) => error.code,
  );
  if (code === "banned")
    showNotice({
      message: `You were banned from ${name}, and are back in your meadow.`,
    });
  if (code === "camp_not_found")
    showNotice({
      message: `${name} has closed, so you are back in your meadow.`,
    });
}

/** Fetches the member's profile, camp, owner right and blocks. */
export const refreshMember = oneAtATime(async function refresh() {
  if (!currentAccountId()) return;
  const before = useAccountStore.getState();
  const profileBefore = useProfileStore.getState();
  const [me, { blocks }] = await Promise.all([
    callApi("GET /me"),
    callApi("GET /blocks"),
  ]);
  // Something done here in the meantime is newer than this answer.
  if (
    before.camp !== useAccountStore.getState().camp ||
    before.blocked !== useAccountStore.getState().blocked
  ) {
    return refresh();
  }
  const { profile, pastGoals, email, camp, ...rest } = me;
  useMemberStore.setState({ ...rest, isKnown: true });
  changeAccount(() => ({ email, camp, blocked: blocks }));
  const hasProfileChanged = profileBefore !== useProfileStore.getState();
  if (!hasProfileChanged) takeServerProfile(datedProfileIn(me));
  if (before.camp && !camp) await explainLostCamp(before.camp);
  // Only asking again tells an outdated answer from another device's edit.
  if (hasProfileChanged && differsFromHeld(me)) await refresh();
});

/** Tells the server which zone the member's days are in now. */
export async function sendTimeZone() {
  const { timeZone } = readClock();
  if (timeZone === useMemberStore.getState().timeZone) return;
  await callApi("PATCH /me", { body: { timeZone } });
  useMemberStore.setState({ timeZone });
}
