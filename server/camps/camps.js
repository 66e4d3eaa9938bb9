import { dateAt } from "../../rules/time/calendar.js";
import { compileOnce } from "../database/compileOnce.js";
import { forgetClosedCamps } from "./closedCamps.js";
import { indexCamp } from "./searchIndex.js";

const HIDDEN_TEXT = { name: "Hidden camp", purpose: "", description: "" };

const selectCamps = (db) =>
  db.selectFrom("camps").selectAll("camps").where("camps.isDeleted", "=", 0);

export function findCamps(db, ids) {
  return ids.length ? selectCamps(db).where("id", "in", ids).execute() : [];
}

const readCamp = compileOnce((db, id) => selectCamps(db).where("id", "=", id));

export async function findCamp(db, id) {
  const [camp] = await readCamp(db, id);
  return camp;
}

/** The camp in which a footprint was left, even if it has closed since. */
export function findCampOfLog(db, { campId }) {
  return db
    .selectFrom("camps")
    .selectAll()
    .where("id", "=", campId)
    .executeTakeFirst();
}

export function findCampByCode(db, inviteCode) {
  return selectCamps(db)
    .where("inviteCode", "=", inviteCode)
    .executeTakeFirst();
}

const readCampOf = compileOnce((db, userId) =>
  selectCamps(db)
    .innerJoin("memberships", "campId", "camps.id")
    .where("userId", "=", userId)
    .where("status", "=", "active"),
);

/** The camp that a member is in. */
export async function findCampOf(db, userId) {
  const [camp] = await readCampOf(db, userId);
  return camp;
}

export const findOwnedCamps = compileOnce((db, ownerId) =>
  selectCamps(db).where("ownerId", "=", ownerId).orderBy("serial"),
);

/** Locks camps, always in the same order so that two transactions can't deadlock. */
export function lockCamps(trx, ids) {
  if (ids.length === 0) return [];
  return selectCamps(trx)
    .where("id", "in", ids)
    .orderBy("serial")
    .forNoKeyUpdate()
    .execute();
}

export async function lockCamp(trx, id) {
  const [camp] = await lockCamps(trx, [id]);
  return camp;
}

/** Changes a locked camp, keeping its place in search right, and gives it back. */
export async function updateCamp(trx, camp, changes) {
  const changed = { ...camp, ...changes };
  await trx
    .updateTable("camps")
    .set(changes)
    .where("id", "=", camp.id)
    .execute();
  await indexCamp(trx, changed, camp);
  return changed;
}

/** Closes a locked camp. All that stays is what its members' diaries need. */
export async function removeCamp(trx, camp) {
  await updateCamp(trx, camp, {
    isDeleted: 1,
    isPublic: 0,
    ownerId: null,
    purpose: "",
    description: "",
    searchText: "",
    memberCount: 0,
    fireEndsAt: 0,
  });
  await trx
    .deleteFrom("memberships")
    .where("campId", "=", camp.id)
    .where("status", "=", "active")
    .execute();
  await trx.deleteFrom("fires").where("campId", "=", camp.id).execute();
  await forgetClosedCamps(trx, [camp.id]);
}

/** A camp's fire at an instant. The stored one only lasts until the camp's midnight. */
export function describeFire(camp, now) {
  const isLit = camp.fireEndsAt > now;
  return {
    fireLevel: isLit ? camp.fireLevel : 0,
    fireDate: dateAt(now, camp.timeZone),
    logCount: isLit ? camp.logCount : 0,
    memberCount: camp.memberCount,
    litNights: camp.litNights,
    totalLogs: camp.totalLogs,
  };
}

/** The name that members see. */
export function publicCampName({ name, isHidden }) {
  return isHidden ? HIDDEN_TEXT.name : name;
}

/** A camp as one viewer may see it, or null for none. */
export function describeCamp(camp, viewerId, now) {
  if (!camp) return null;
  const isOwner = Boolean(viewerId) && camp.ownerId === viewerId;
  return {
    ...camp,
    ...(camp.isHidden ? HIDDEN_TEXT : {}),
    ...describeFire(camp, now),
    isPublic: Boolean(camp.isPublic),
    isHidden: Boolean(camp.isHidden) || undefined,
    inviteCode: isOwner ? camp.inviteCode : undefined,
  };
}
