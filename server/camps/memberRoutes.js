import { Refusal } from "../../rules/api/refusals.js";
import { requireMaySee, requireMember } from "../../rules/camps/camp.js";
import { getMember, lockUser, publicCard } from "../accounts/users.js";
import { hasFootprint } from "../firewood/footprints.js";
import { isBlocking } from "../safety/blocks.js";
import { describeCamp, findCamp, findCampByCode, lockCamp } from "./camps.js";
import { weighGuess } from "./codeGuesses.js";
import { enterCamp } from "./enterCamp.js";
import { clearStatus, findStatus } from "./memberships.js";
import { recountCamp } from "./recount.js";
import { searchCamps } from "./searchCamps.js";
import { findStanding } from "./standing.js";

function withWorkingCount(live, described) {
  return Object.assign(described, {
    workingCount: live.countWorking(described.id),
  });
}

async function search({ db, pool, user, query, live, now }) {
  const at = now();
  const viewerId = user?.id;
  const page = await searchCamps(db, {
    ...query,
    viewerId,
    now: at,
    isPostgres: Boolean(pool),
  });
  return {
    ...page,
    camps: page.camps.map((camp) =>
      withWorkingCount(live, describeCamp(camp, viewerId, at)),
    ),
  };
}

async function readCamp(call) {
  const standing = await findStanding(call);
  requireMaySee(standing);
  const camp = describeCamp(standing.camp, call.user.id, call.now());
  return { camp: withWorkingCount(call.live, camp) };
}

async function join({ user, params, body, write, live, now }) {
  const userId = user.id;
  const { camp, campIds } = await write(async (trx) => {
    await lockUser(trx, userId);
    return enterCamp(trx, {
      campId: params.id,
      userId,
      inviteCode: body.inviteCode,
      now,
    });
  });
  await live.announce({ kind: "membership", userId, campIds });
  return { camp: describeCamp(camp, userId, now()) };
}

async function joinById(call) {
  const code = call.body.inviteCode;
  const camp = code && (await findCamp(call.db, call.params.id));
  // A public camp takes any code, and so tells nothing of its own.
  if (camp && !camp.isPublic)
    await weighGuess(call, { code, isRight: code === camp.inviteCode });
  return join(call);
}

async function joinByCode(call) {
  const code = call.body.inviteCode;
  const camp = await findCampByCode(call.db, code);
  await weighGuess(call, { code, isRight: Boolean(camp) });
  if (!camp) throw new Refusal("unknown_invite_code", { field: "inviteCode" });
  return join({ ...call, params: { id: camp.id } });
}

async function leave({ user, params, write, live, now }) {
  const userId = user.id;
  const left = await write(async (trx) => {
    await lockUser(trx, userId);
    const camp = await lockCamp(trx, params.id);
    if (!camp) throw new Refusal("camp_not_found");
    const wasMember = await clearStatus(trx, {
      campId: camp.id,
      userId,
      status: "active",
    });
    return wasMember ? recountCamp(trx, camp, now()) : null;
  });
  if (left)
    await live.announce({ kind: "membership", userId, campIds: [left.id] });
  return { camp: describeCamp(left, userId, now()) };
}

async function readMember(call) {
  const { db, user, live } = call;
  const { id: campId, userId } = call.params;
  requireMember(await findStanding(call));
  const member = await getMember(db, userId);
  const isKnownHere =
    (await findStatus(db, campId, userId)) === "active" ||
    (await hasFootprint(db, { campId, userId, viewerId: user.id }));
  if (
    !isKnownHere ||
    member.isSuspended ||
    (await isBlocking(db, user.id, userId))
  ) {
    throw new Refusal("member_not_found");
  }
  return {
    member: {
      userId,
      ...publicCard(member),
      ...live.presenceOf(campId, member),
    },
  };
}

export const memberRoutes = {
  "GET /camps": search,
  "GET /camps/:id": readCamp,
  "POST /camps/join": joinByCode,
  "POST /camps/:id/join": joinById,
  "POST /camps/:id/leave": leave,
  "GET /camps/:id/members/:userId": readMember,
};
