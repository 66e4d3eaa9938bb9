import { randomInt } from "node:crypto";

import {
  isTurningPrivate,
  newInviteCode,
  requireCapFits,
  requireMayCreate,
  requireMayManage,
  requireOwner,
} from "../../rules/camps/camp.js";
import { searchableText } from "../../rules/camps/campSearch.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { requireSomeoneElse } from "../../rules/safety/targets.js";
import { toIsoTime } from "../../rules/time/units.js";
import { getMember, lockUser, publicName } from "../accounts/users.js";
import { newId } from "../newId.js";
import { findRight } from "../rights/rights.js";
import {
  describeCamp,
  findCamp,
  findOwnedCamps,
  lockCamp,
  removeCamp,
  updateCamp,
} from "./camps.js";
import { enterCamp } from "./enterCamp.js";
import { clearStatus, selectMemberships, setStatus } from "./memberships.js";
import { recountCamp } from "./recount.js";
import { indexCamp } from "./searchIndex.js";

function toColumns({ name, purpose, description, isPublic, memberCap }) {
  const text = { name, purpose, description };
  return {
    ...text,
    searchText: searchableText(text),
    isPublic: Number(isPublic),
    memberCap,
  };
}

async function createCamp({ user, body, write, live, now }) {
  const userId = user.id;
  const { camp, campIds } = await write(async (trx) => {
    await lockUser(trx, userId);
    const owned = await findOwnedCamps(trx, userId);
    const earlier = owned.find(
      ({ requestId }) => body.id && requestId === body.id,
    );
    if (earlier) return enterCamp(trx, { campId: earlier.id, userId, now });
    requireMayCreate({
      right: await findRight(trx, userId),
      ownedCount: owned.length,
      now: now(),
    });
    requireKindWords(body);
    const created = await trx
      .insertInto("camps")
      .values({
        ...toColumns(body),
        id: newId(),
        requestId: body.id,
        ownerId: userId,
        timeZone: body.timeZone ?? user.timeZone,
        inviteCode: newInviteCode(randomInt),
        createdAt: toIsoTime(now()),
      })
      .returningAll()
      .executeTakeFirst();
    await indexCamp(trx, created);
    return enterCamp(trx, { campId: created.id, userId, now });
  });
  await live.announce({ kind: "membership", userId, campIds });
  return { camp: describeCamp(camp, userId, now()) };
}

/** A route that lets `change(trx, camp, call)` loose on the caller's own camp. */
function managing(change) {
  return async function manageCamp(call) {
    const { user, params, body, write, live, now } = call;
    const changed = await write(async (trx) => {
      const camp = await lockCamp(trx, params.id);
      requireMayManage({
        camp,
        userId: user.id,
        right: await findRight(trx, user.id),
        now: now(),
      });
      return change(trx, camp, call);
    });
    await live.announce(
      body?.userId
        ? { kind: "membership", userId: body.userId, campIds: [params.id] }
        : { kind: "camp", campId: params.id },
    );
    return { camp: describeCamp(changed, user.id, now()) };
  };
}

async function editCamp(trx, camp, { body }) {
  requireKindWords(body);
  requireCapFits(body, camp);
  const edited = await updateCamp(trx, camp, toColumns({ ...camp, ...body }));
  return isTurningPrivate(body, camp) ? replaceInviteCode(trx, edited) : edited;
}

function replaceInviteCode(trx, camp) {
  return updateCamp(trx, camp, { inviteCode: newInviteCode(randomInt) });
}

async function closeCamp(trx, camp) {
  await removeCamp(trx, camp);
  return camp;
}

async function ban(trx, camp, { user, body: { userId }, now }) {
  requireSomeoneElse(user.id, userId);
  await getMember(trx, userId);
  await setStatus(trx, {
    campId: camp.id,
    userId,
    status: "banned",
    now: now(),
  });
  return recountCamp(trx, camp, now(), { isListStale: true });
}

async function unban(trx, camp, { body: { userId }, now }) {
  const isListStale = await clearStatus(trx, {
    campId: camp.id,
    userId,
    status: "banned",
  });
  return recountCamp(trx, camp, now(), { isListStale });
}

async function listMembers({ db, user, params }) {
  requireOwner({ camp: await findCamp(db, params.id), userId: user.id });
  async function listWith(status) {
    const rows = await selectMemberships(db, params.id, status)
      .innerJoin("users", "users.id", "userId")
      .select([
        "userId",
        "displayName",
        "animal",
        "scarf",
        "isNameHidden",
        "status",
        "joinedAt",
      ])
      .orderBy("joinedAt")
      .execute();
    return rows.map((row) => ({ ...row, displayName: publicName(row) }));
  }
  return {
    members: await listWith("active"),
    banned: await listWith("banned"),
  };
}

export const ownerRoutes = {
  "POST /camps": createCamp,
  "PATCH /camps/:id": managing(editCamp),
  "DELETE /camps/:id": managing(closeCamp),
  "POST /camps/:id/invite-code": managing(replaceInviteCode),
  "POST /camps/:id/ban": managing(ban),
  "POST /camps/:id/unban": managing(unban),
  "GET /camps/:id/members": listMembers,
};
