import {
  requireCapFits,
  requireMayCreate,
  requireMayJoin,
  requireMayManage,
  requireMaySee,
  requireOwner,
} from "../../rules/camp.js";
import {
  CAMPS_PER_PAGE,
  searchableText,
  searchWords,
} from "../../rules/campSearch.js";
import { Refusal } from "../../rules/refusals.js";
import { requireSomeoneElse } from "../../rules/report.js";
import { toIsoTime } from "../../rules/time.js";
import { requireKindWords } from "../../rules/wordFilter.js";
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
} from "./world.js";

function search(call) {
  const { world, account, query } = call;
  const words = searchWords(query.q);
  const found = world.camps
    .filter((camp) => camp.isPublic && !names(camp.bans, account?.id))
    .filter((camp) =>
      words.every((word) => searchableText(camp).includes(word)),
    )
    .map((camp, age) => ({ ...viewCamp(call, camp), age }))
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
  return { camp: viewCamp(call, standing.camp) };
}

function join(call, campId) {
  const { world, account, body, now } = call;
  const standing = standingIn(call, campId);
  requireMayJoin({ ...standing, inviteCode: body.inviteCode });
  moveTo(world, account, campId, now);
  return { camp: viewCamp(call, standing.camp) };
}

function joinByCode(call) {
  const camp = call.world.camps.find(
    ({ inviteCode }) => inviteCode === call.body.inviteCode,
  );
  if (!camp) throw new Refusal("unknown_invite_code", { field: "inviteCode" });
  return join(call, camp.id);
}

function leave(call) {
  const { camp, status } = standingIn(call, call.params.id);
  if (!camp) throw new Refusal("camp_not_found");
  if (status !== "active") return { camp: null };
  moveTo(call.world, call.account, null, call.now);
  return { camp: viewCamp(call, camp) };
}

function create(call) {
  const { world, account, body, now } = call;
  const owned = world.camps.filter(({ ownerId }) => ownerId === account.id);
  const requestId = body.id;
  const earlier =
    requestId && owned.find((camp) => camp.requestId === requestId);
  if (earlier) return join(call, earlier.id);
  requireMayCreate({ right: account.right, ownedCount: owned.length, now });
  requireKindWords(body);
  const timeZone = body.timeZone ?? account.timeZone;
  const camp = addCamp(world, {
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
    const camp = findCamp(call.world, call.params.id);
    return { camp: change(camp, call) ?? viewCamp(call, camp) };
  };
}

function edit(camp, call) {
  requireKindWords(call.body);
  requireCapFits(call.body, viewCamp(call, camp));
  Object.assign(camp, call.body);
}

function replaceInviteCode(camp) {
  camp.inviteCode = makeInviteCode();
}

function close(camp, call) {
  const asItWas = viewCamp(call, camp);
  removeCamps(call.world, (other) => other === camp);
  return asItWas;
}

function unban(camp, { body }) {
  camp.bans = camp.bans.filter(({ userId }) => userId !== body.userId);
}

function ban(camp, { world, account, body: { userId }, now }) {
  requireSomeoneElse(account.id, userId);
  const member = getAccount(world, userId);
  if (member.campId === camp.id) moveTo(world, member, null, now);
  if (!names(camp.bans, userId))
    camp.bans.push({ userId, joinedAt: toIsoTime(now) });
}

function listMembers(call) {
  const { world, params } = call;
  const { camp, userId } = standingIn(call, params.id);
  requireOwner({ camp, userId });
  return {
    members: membersOf(world, camp)
      .map((member) => ({ ...member, userId: member.id, status: "active" }))
      .sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt)),
    banned: camp.bans.map((entry) => ({
      ...getAccount(world, entry.userId),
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
  "POST /camps/:id/invite-code": managing(replaceInviteCode),
  "POST /camps/:id/join": (call) => join(call, call.params.id),
  "POST /camps/:id/leave": leave,
  "GET /camps/:id/members": listMembers,
  "POST /camps/:id/ban": managing(ban),
  "POST /camps/:id/unban": managing(unban),
};
