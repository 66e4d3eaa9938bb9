import { Refusal } from "../../rules/api/refusals.js";
import {
  isTurningPrivate,
  requireCapFits,
  requireMayCreate,
  requireMayJoin,
  requireMayManage,
  requireMaySee,
  requireOwner,
} from "../../rules/camps/camp.js";
import {
  CAMPS_PER_PAGE,
  searchableText,
  searchWords,
} from "../../rules/camps/campSearch.js";
import {
  describeInvite,
  requireMayShare,
} from "../../rules/camps/invitation.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { isSeenWorking } from "../../rules/presence/presence.js";
import { requireSomeoneElse } from "../../rules/safety/targets.js";
import { toIsoTime } from "../../rules/time/units.js";
import {
  addCamp,
  findCamp,
  getAccount,
  makeInviteCode,
  membersOf,
  moveTo,
  names,
  removeCamps,
  standingIn,
  viewCamp,
} from "./tables.js";

function viewWithWorkingCount(call, camp) {
  const working = membersOf(call.tables, camp).filter(
    ({ checkIn, appearMode }) => isSeenWorking(checkIn, appearMode, call.now),
  );
  return { ...viewCamp(call, camp), workingCount: working.length };
}

function search(call) {
  const { tables, account, query } = call;
  const words = searchWords(query.q);
  const found = tables.camps
    .filter((camp) => camp.isPublic && !names(camp.bans, account?.id))
    .filter((camp) =>
      words.every((word) => searchableText(camp).includes(word)),
    )
    .map((camp, age) => ({ ...viewWithWorkingCount(call, camp), age }))
    .sort(
      (a, b) =>
        b.fireLevel - a.fireLevel ||
        b.memberCount - a.memberCount ||
        a.age - b.age,
    );
  const end = Number(query.cursor) + CAMPS_PER_PAGE;
  return {
    camps: found.slice(Number(query.cursor), end),
    nextCursor: end < found.length ? String(end) : null,
  };
}

function readCamp(call) {
  const standing = standingIn(call, call.params.id);
  requireMaySee(standing);
  return { camp: viewWithWorkingCount(call, standing.camp) };
}

function join(call, campId) {
  const { tables, account, body, now } = call;
  const standing = standingIn(call, campId);
  requireMayJoin({ ...standing, inviteCode: body.inviteCode });
  moveTo(tables, account, campId, now);
  return { camp: viewCamp(call, standing.camp) };
}

function findByCode(tables, code) {
  return tables.camps.find(({ inviteCode }) => inviteCode === code);
}

function readInviteCode(call) {
  const standing = standingIn(call, call.params.id);
  requireMayShare(standing);
  return { inviteCode: standing.camp.inviteCode };
}

function readInvite(call) {
  return describeInvite(
    viewCamp(call, findByCode(call.tables, call.params.code)),
  );
}

function joinByCode(call) {
  const camp = findByCode(call.tables, call.body.inviteCode);
  if (!camp) throw new Refusal("unknown_invite_code", { field: "inviteCode" });
  return join(call, camp.id);
}

function leave(call) {
  const { camp, status } = standingIn(call, call.params.id);
  if (!camp) throw new Refusal("camp_not_found");
  if (status !== "active") return { camp: null };
  moveTo(call.tables, call.account, null, call.now);
  return { camp: viewCamp(call, camp) };
}

function create(call) {
  const { tables, account, body, now } = call;
  const owned = tables.camps.filter(({ ownerId }) => ownerId === account.id);
  const requestId = body.id;
  const earlier =
    requestId && owned.find((camp) => camp.requestId === requestId);
  if (earlier) return join(call, earlier.id);
  requireMayCreate({ right: account.right, ownedCount: owned.length, now });
  requireKindWords(body);
  const timeZone = body.timeZone ?? account.timeZone;
  const camp = addCamp(tables, {
    ...body,
    requestId,
    timeZone,
    ownerId: account.id,
  });
  return join(call, camp.id);
}

// `change(camp, call)` may give the reply's camp, as it was.
function managing(change) {
  return function manage(call) {
    requireMayManage(standingIn(call, call.params.id));
    const camp = findCamp(call.tables, call.params.id);
    return { camp: change(camp, call) ?? viewCamp(call, camp) };
  };
}

function edit(camp, call) {
  requireKindWords(call.body);
  requireCapFits(call.body, viewCamp(call, camp));
  if (isTurningPrivate(call.body, camp)) replaceInviteCode(camp);
  Object.assign(camp, call.body);
}

function replaceInviteCode(camp) {
  camp.inviteCode = makeInviteCode();
}

function close(camp, call) {
  const asItWas = viewCamp(call, camp);
  removeCamps(call.tables, (other) => other === camp);
  return asItWas;
}

function unban(camp, { body }) {
  camp.bans = camp.bans.filter(({ userId }) => userId !== body.userId);
}

function ban(camp, { tables, account, body: { userId }, now }) {
  requireSomeoneElse(account.id, userId);
  const member = getAccount(tables, userId);
  if (member.campId === camp.id) moveTo(tables, member, null, now);
  if (!names(camp.bans, userId))
    camp.bans.push({ userId, joinedAt: toIsoTime(now) });
}

function listMembers(call) {
  const { tables, params } = call;
  const { camp, userId } = standingIn(call, params.id);
  requireOwner({ camp, userId });
  return {
    members: membersOf(tables, camp)
      .map((member) => ({ ...member, userId: member.id, status: "active" }))
      .sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt)),
    banned: camp.bans.map((entry) => ({
      ...getAccount(tables, entry.userId),
      ...entry,
      status: "banned",
    })),
  };
}

/** Finding, joining and running camps. */
export const CAMP_ROUTES = {
  "GET /camps": search,
  "POST /camps": create,
  "POST /camps/join": joinByCode,
  "GET /camps/:id": readCamp,
  "PATCH /camps/:id": managing(edit),
  "DELETE /camps/:id": managing(close),
  "GET /invites/:code": readInvite,
  "GET /camps/:id/invite-code": readInviteCode,
  "POST /camps/:id/invite-code": managing(replaceInviteCode),
  "POST /camps/:id/join": (call) => join(call, call.params.id),
  "POST /camps/:id/leave": leave,
  "GET /camps/:id/members": listMembers,
  "POST /camps/:id/ban": managing(ban),
  "POST /camps/:id/unban": managing(unban),
};
