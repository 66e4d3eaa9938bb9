// All that the stand-in knows, as plain data, and the ways to look it up.
// Imports in this folder end in .js, because the contract suite runs it in Node.
import { newcomerProfile } from "../../rules/account/profile.js";
import { Refusal } from "../../rules/api/refusals.js";
import { isAbandoned, newInviteCode } from "../../rules/camps/camp.js";
import { fireLevelOf } from "../../rules/firewood/fire.js";
import { withLogCounted } from "../../rules/growth/growth.js";
import { NEVER_SEEN } from "../../rules/presence/traces.js";
import { LONGEST_SESSION, startOf } from "../../rules/sessions/session.js";
import { dateAt } from "../../rules/time/calendar.js";
import { DAY, toIsoTime } from "../../rules/time/units.js";

const MOST_KEPT_FOOTPRINTS = 1000;

/** Tables with nobody in them. */
export function emptyTables() {
  return { lastId: 0, accounts: [], camps: [], footprints: [], receipts: [] };
}

/** The tables without their oldest history, so that they fit in one stored text. */
export function worthKeeping(tables, now) {
  const isRecent = (session) => startOf(session) > now - LONGEST_SESSION - DAY;
  return {
    ...tables,
    accounts: tables.accounts.map((account) => ({
      ...account,
      sessions: account.sessions.filter(isRecent),
    })),
    footprints: tables.footprints.slice(0, MOST_KEPT_FOOTPRINTS),
  };
}

/** An id that these tables haven't used. */
export function nextId(tables) {
  return `demo-${++tables.lastId}`;
}

/** An invite code. It guards nothing real, so it needn't be hard to guess. */
export function makeInviteCode() {
  return newInviteCode((limit) => Math.floor(Math.random() * limit));
}

/** Adds an account with any profile `fields`, and gives it. */
export function addAccount(tables, fields, now) {
  const account = {
    ...newcomerProfile(Math.random),
    id: nextId(tables),
    createdAt: toIsoTime(now),
    timeZone: "UTC",
    pastGoals: [],
    campId: null,
    right: null,
    lastLogDate: null,
    blocks: [],
    reportDates: [],
    sessions: [],
    sessionCount: 0,
    sessionVersion: 0,
    ...fields,
  };
  tables.accounts.push(account);
  return account;
}

/** Adds a camp without members, and gives it. */
export function addCamp(tables, fields) {
  const camp = {
    ...fields,
    id: nextId(tables),
    inviteCode: makeInviteCode(),
    bans: [],
  };
  tables.camps.push(camp);
  return camp;
}

/** Adds the footprint of a `log`: what decideLog gives, with a comment. */
export function addFootprint(tables, account, log, now) {
  const { id: userId, campId, displayName, animal, scarf } = account;
  const camp = findCamp(tables, campId);
  const footprint = {
    ...log,
    ...{ id: nextId(tables), userId, campId, displayName, animal, scarf },
    campDate: dateAt(now, camp.timeZone),
    createdAt: toIsoTime(now),
  };
  tables.footprints.unshift(footprint);
  Object.assign(camp, withLogCounted(camp, footprint.campDate));
  account.lastLogDate = log.date;
  return footprint;
}

/** The account with this id, or a thrown refusal. */
export function getAccount(tables, id) {
  const account = tables.accounts.find((each) => each.id === id);
  if (!account) throw new Refusal("member_not_found");
  return account;
}

/** The camp with this id, if there is one. */
export function findCamp(tables, id) {
  return tables.camps.find((camp) => camp.id === id);
}

/** The accounts that are in a camp. */
export function membersOf(tables, camp) {
  return tables.accounts.filter(({ campId }) => campId === camp.id);
}

/** Whether a camp's `bans`, or an account's `blocks`, name a member. */
export function names(list, id) {
  return list.some(({ userId }) => userId === id);
}

/** The camp in which a footprint was left, even if it has closed since. */
export function findCampOfLog(tables, { campId }) {
  return (
    findCamp(tables, campId) ??
    tables.closedCamps.find(({ id }) => id === campId)
  );
}

/** Closes the camps that `shouldGo`, and sends their members home. Their diaries keep their footprints. */
export function removeCamps(tables, shouldGo) {
  tables.closedCamps = [
    ...(tables.closedCamps ?? []),
    ...tables.camps.filter(shouldGo),
  ].filter(({ id }) => tables.footprints.some(({ campId }) => campId === id));
  tables.camps = tables.camps.filter((camp) => !shouldGo(camp));
  for (const account of tables.accounts) {
    if (!findCamp(tables, account.campId)) account.campId = null;
  }
}

/** The footprint with this id, unless its camp has closed. */
export function findFootprint(tables, id) {
  return tables.footprints.find(
    (log) => log.id === id && findCamp(tables, log.campId),
  );
}

/** Puts an account in a camp, or in none. An ownerless camp ends with its last member. */
export function moveTo(tables, account, campId, now) {
  if (account.campId !== campId)
    Object.assign(account, { joinedAt: toIsoTime(now), seenDate: NEVER_SEEN });
  account.campId = campId;
  removeCamps(tables, (camp) =>
    isAbandoned({ ...camp, memberCount: membersOf(tables, camp).length }),
  );
}

/** A camp's fire: today's, or an earlier date's as its present members made it. */
export function fireOf(tables, camp, now, date) {
  const fireDate = dateAt(now, camp.timeZone);
  const logs = tables.footprints.filter(
    (log) => log.campId === camp.id && log.campDate === (date ?? fireDate),
  );
  const members = membersOf(tables, camp);
  const counts = {
    memberCount: members.length,
    logCount: members.filter(({ id }) => names(logs, id)).length,
  };
  const { litNights = 0, totalLogs = 0 } = camp;
  return {
    ...counts,
    fireDate,
    fireLevel: fireLevelOf(counts),
    litNights,
    totalLogs,
  };
}

/** A camp as the caller may see it, or null for none. */
export function viewCamp({ tables, account, now }, camp) {
  if (!camp) return null;
  const isOwner = camp.ownerId === account?.id;
  return {
    ...camp,
    ...fireOf(tables, camp, now),
    inviteCode: isOwner ? camp.inviteCode : undefined,
  };
}

/** A camp and the caller's place in it, as the decisions of rules/camps/camp take them. */
export function standingIn({ tables, account, now }, campId) {
  const camp = findCamp(tables, campId);
  const isBanned = camp && names(camp.bans, account.id);
  return {
    camp: camp && { ...camp, ...fireOf(tables, camp, now) },
    status: isBanned ? "banned" : account.campId === campId && "active",
    userId: account.id,
    right: account.right,
    now,
  };
}

/** The footprints in a camp that the caller sees, newest first. */
export function visibleFootprints({ tables, account }, camp) {
  return tables.footprints.filter(
    ({ campId, userId }) =>
      campId === camp.id &&
      !names(camp.bans, userId) &&
      !names(account.blocks, userId),
  );
}
