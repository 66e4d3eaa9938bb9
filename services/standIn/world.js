// All that the stand-in knows, as plain data, and the ways to look it up.
// Imports in this folder end in .js, because the contract suite runs it in Node.
import { dateAt } from "../../rules/calendar.js";
import { isAbandoned, newInviteCode } from "../../rules/camp.js";
import { fireLevelOf } from "../../rules/fire.js";
import { newcomerProfile } from "../../rules/profile.js";
import { Refusal } from "../../rules/refusals.js";
import { LONGEST_SESSION, startOf } from "../../rules/session.js";
import { DAY, toIsoTime } from "../../rules/time.js";

const MOST_KEPT_FOOTPRINTS = 1000;

/** A world with nobody in it. */
export function emptyWorld() {
  return { lastId: 0, accounts: [], camps: [], footprints: [], receipts: [] };
}

/** The world without its oldest history, so that it fits in one stored text. */
export function worthKeeping(world, now) {
  const isRecent = (session) => startOf(session) > now - LONGEST_SESSION - DAY;
  return {
    ...world,
    accounts: world.accounts.map((account) => ({
      ...account,
      sessions: account.sessions.filter(isRecent),
    })),
    footprints: world.footprints.slice(0, MOST_KEPT_FOOTPRINTS),
  };
}

/** An id that this world hasn't used. */
export function nextId(world) {
  return `demo-${++world.lastId}`;
}

/** An invite code. It guards nothing real, so it needn't be hard to guess. */
export function makeInviteCode() {
  return newInviteCode((limit) => Math.floor(Math.random() * limit));
}

/** Adds an account with any profile `fields`, and gives it. */
export function addAccount(world, fields, now) {
  const account = {
    ...newcomerProfile(Math.random),
    id: nextId(world),
    createdAt: toIsoTime(now),
    timeZone: "UTC",
    pastGoals: [],
    campId: null,
    right: null,
    lastLogDate: null,
    blocks: [],
    reportDates: [],
    sessions: [],
    sessionVersion: 0,
    ...fields,
  };
  world.accounts.push(account);
  return account;
}

/** Adds a camp without members, and gives it. */
export function addCamp(world, fields) {
  const camp = {
    ...fields,
    id: nextId(world),
    inviteCode: makeInviteCode(),
    bans: [],
  };
  world.camps.push(camp);
  return camp;
}

/** Adds the footprint of a `log`: what decideLog gives, with a comment. */
export function addFootprint(world, account, log, now) {
  const { id: userId, campId, displayName, animal } = account;
  const footprint = {
    ...log,
    ...{ id: nextId(world), userId, campId, displayName, animal },
    campDate: dateAt(now, findCamp(world, campId).timeZone),
    createdAt: toIsoTime(now),
  };
  world.footprints.unshift(footprint);
  account.lastLogDate = log.date;
  return footprint;
}

/** The account with this id, or a thrown refusal. */
export function getAccount(world, id) {
  const account = world.accounts.find((each) => each.id === id);
  if (!account) throw new Refusal("member_not_found");
  return account;
}

/** The camp with this id, if there is one. */
export function findCamp(world, id) {
  return world.camps.find((camp) => camp.id === id);
}

/** The accounts that are in a camp. */
export function membersOf(world, camp) {
  return world.accounts.filter(({ campId }) => campId === camp.id);
}

/** Whether a camp's `bans`, or an account's `blocks`, name a member. */
export function names(list, id) {
  return list.some(({ userId }) => userId === id);
}

/** Removes the camps that `shouldGo`, with their footprints, and sends their members home. */
export function removeCamps(world, shouldGo) {
  world.camps = world.camps.filter((camp) => !shouldGo(camp));
  const isLeft = ({ campId }) => Boolean(findCamp(world, campId));
  world.footprints = world.footprints.filter(isLeft);
  for (const account of world.accounts) {
    if (!isLeft(account)) account.campId = null;
  }
}

/** Puts an account in a camp, or in none. An ownerless camp ends with its last member. */
export function moveTo(world, account, campId, now) {
  if (account.campId !== campId) account.joinedAt = toIsoTime(now);
  account.campId = campId;
  removeCamps(world, (camp) =>
    isAbandoned({ ...camp, memberCount: membersOf(world, camp).length }),
  );
}

/** A camp's fire: today's, or an earlier date's as its present members made it. */
export function fireOf(world, camp, now, date) {
  const fireDate = dateAt(now, camp.timeZone);
  const logs = world.footprints.filter(
    (log) => log.campId === camp.id && log.campDate === (date ?? fireDate),
  );
  const members = membersOf(world, camp);
  const counts = {
    memberCount: members.length,
    logCount: members.filter(({ id }) => names(logs, id)).length,
  };
  return { ...counts, fireDate, fireLevel: fireLevelOf(counts) };
}

/** A camp as the caller may see it, or null for none. */
export function viewCamp({ world, account, now }, camp) {
  if (!camp) return null;
  const isOwner = camp.ownerId === account?.id;
  return {
    ...camp,
    ...fireOf(world, camp, now),
    inviteCode: isOwner ? camp.inviteCode : undefined,
  };
}

/** A camp and the caller's place in it, as the decisions of rules/camp take them. */
export function standingIn({ world, account, now }, campId) {
  const camp = findCamp(world, campId);
  const isBanned = camp && names(camp.bans, account.id);
  return {
    camp: camp && { ...camp, ...fireOf(world, camp, now) },
    status: isBanned ? "banned" : account.campId === campId && "active",
    userId: account.id,
    right: account.right,
    now,
  };
}

/** The footprints in a camp that the caller sees, newest first. */
export function visibleFootprints({ world, account }, camp) {
  return world.footprints.filter(
    ({ campId, userId }) =>
      campId === camp.id &&
      !names(camp.bans, userId) &&
      !names(account.blocks, userId),
  );
}
