// Finding, joining and running camps. Each function throws an ApiError if refused.
import { newId } from "../../device/ids";
import { useAccountStore } from "../account/accountStore";
import { refreshMember, setCamp, useMemberStore } from "../account/memberStore";
import { dismissNotice, showNotice } from "../account/noticeStore";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { readClock } from "../timer/clockStore";

function isCurrentCamp(id) {
  return useAccountStore.getState().camp?.id === id;
}

function changeOwnedCamps(edit) {
  useMemberStore.setState(({ ownedCamps }) => ({
    ownedCamps: edit(ownedCamps),
  }));
}

// A change also moves counts, and a refusal may mean that a right has lapsed or a camp has gone.
async function changeCamp(route, id, body) {
  try {
    return (await callApi(route, { params: id ? { id } : {}, body })).camp;
  } finally {
    refreshMember().catch(ignoreApiError);
  }
}

function enter(camp) {
  dismissNotice();
  setCamp(camp);
}

async function manage(route, id, body) {
  const camp = await changeCamp(route, id, body);
  changeOwnedCamps((camps) =>
    camps.map((owned) => (owned.id === id ? camp : owned)),
  );
  if (isCurrentCamp(id)) setCamp(camp);
}

export function searchCamps(q, cursor) {
  return callApi("GET /camps", { query: { q, cursor } });
}

export async function joinCamp(id) {
  enter(await changeCamp("POST /camps/:id/join", id));
}

export async function joinByInvite({ inviteCode }) {
  enter(await changeCamp("POST /camps/join", null, { inviteCode }));
}

export async function leaveCamp(id) {
  await changeCamp("POST /camps/:id/leave", id);
  if (isCurrentCamp(id)) setCamp(null);
}

function changesTo(camp, fields) {
  return Object.entries(fields).filter(([name, value]) => value !== camp[name]);
}

/** Gives a function that creates one camp, however often it is retried, and joins it. Its days are in this phone's zone. */
export function campCreator() {
  const id = newId();
  return (fields) => createCamp(id, fields);
}

async function createCamp(id, fields) {
  const { timeZone } = readClock();
  const camp = await changeCamp("POST /camps", null, {
    ...fields,
    id,
    timeZone,
  });
  enter(camp);
  // The form may have been edited since a try whose reply was lost.
  if (changesTo(camp, fields).length > 0) await editCamp(camp, fields);
  showNotice({ message: "Your camp is ready.", newCampId: camp.id });
}

/** Sends only what differs, so text that a moderator has masked isn't saved over the real one. */
export function editCamp(camp, fields) {
  const changes = Object.fromEntries(changesTo(camp, fields));
  return manage("PATCH /camps/:id", camp.id, changes);
}

export function replaceInviteCode(id) {
  return manage("POST /camps/:id/invite-code", id);
}

export function banMember(id, userId) {
  return manage("POST /camps/:id/ban", id, { userId });
}

export function unbanMember(id, userId) {
  return manage("POST /camps/:id/unban", id, { userId });
}

export async function closeCamp(id) {
  await changeCamp("DELETE /camps/:id", id);
  changeOwnedCamps((camps) => camps.filter((owned) => owned.id !== id));
  if (isCurrentCamp(id)) setCamp(null);
}

export function fetchMembers(id) {
  return callApi("GET /camps/:id/members", { params: { id } });
}
