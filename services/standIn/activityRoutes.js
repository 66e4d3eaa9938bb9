import { requireMember } from "../../rules/camp.js";
import { decideLog, MOST_OWN_DATES } from "../../rules/firewood.js";
import {
  isShown,
  minutesOfReport,
  reportAfterSync,
  toReport,
} from "../../rules/presence.js";
import { Refusal } from "../../rules/refusals.js";
import { startOf } from "../../rules/session.js";
import { toExchangedSession } from "../../rules/sessionExchange.js";
import { isSameVersion, mergeVersions } from "../../rules/sessionMerge.js";
import {
  cursorAt,
  readUpload,
  SYNC_PAGE,
  takeBatch,
  versionOfCursor,
} from "../../rules/sessionSync.js";
import { requireKindWords } from "../../rules/wordFilter.js";
import {
  addFootprint,
  findCamp,
  fireOf,
  getAccount,
  names,
  standingIn,
  visibleFootprints,
} from "./world.js";

/** A member's card, whose `state` and `todayMinutes` are null unless they are in the camp's scene. */
export function memberCard(member, campId, now) {
  const { id, displayName, animal, bio, goalMinutes, report } = member;
  const isThere =
    member.campId === campId && isShown(report, member.appearMode, now);
  return {
    ...{ userId: id, displayName, animal, bio, goalMinutes },
    state: isThere ? report.state : null,
    todayMinutes: isThere
      ? minutesOfReport(report, member.timeZone, now)
      : null,
  };
}

function getOwnCamp(call) {
  const standing = standingIn(call, call.params.id);
  requireMember(standing);
  return standing.camp;
}

function readMember(call) {
  const { world, account, params, now } = call;
  const camp = getOwnCamp(call);
  const member = getAccount(world, params.userId);
  const isKnownHere =
    member.campId === camp.id ||
    names(visibleFootprints(call, camp), member.id);
  if (!isKnownHere || names(account.blocks, member.id))
    throw new Refusal("member_not_found");
  return { member: memberCard(member, camp.id, now) };
}

function addLog({
  world,
  account,
  body: { id, comment, timeZone, sentAt },
  now,
}) {
  if (!account.campId) throw new Refusal("no_camp");
  const zone = { timeZone: timeZone ?? account.timeZone };
  const log = decideLog({
    sentAt,
    ...account,
    ...zone,
    now,
  });
  Object.assign(account, zone);
  return addFootprint(world, account, { ...log, comment, requestId: id }, now);
}

function addFirewood(call) {
  const { world, account, body, now } = call;
  requireKindWords(body);
  const footprint =
    world.footprints.find(
      ({ userId, requestId }) =>
        userId === account.id && requestId && requestId === body.id,
    ) ?? addLog(call);
  const camp = findCamp(world, footprint.campId);
  return { footprint, ...fireOf(world, camp, now) };
}

function newestDatesOf(footprints) {
  return [...new Set(footprints.map(({ campDate }) => campDate))];
}

function readFootprints(call) {
  const { world, account, query, now } = call;
  const camp = getOwnCamp(call);
  const date = query.date || camp.fireDate;
  const visible = visibleFootprints(call, camp);
  const dates = newestDatesOf(visible);
  const own = visible.filter(({ userId }) => userId === account.id);
  return {
    date,
    ...fireOf(world, camp, now, date),
    footprints: visible.filter(({ campDate }) => campDate === date),
    earlierDate: dates.find((other) => other < date) ?? null,
    laterDate: dates.filter((other) => other > date).at(-1) ?? null,
    myDates: newestDatesOf(own).slice(0, MOST_OWN_DATES),
  };
}

function reportPresence({ account, body, now }) {
  account.report = toReport(body, now);
  return {};
}

// Sessions stay in the order of their versions. Gives the uploaded ones, merged.
function mergeUpload(account, uploaded, now) {
  const held = new Map(account.sessions.map((each) => [each.id, each]));
  for (const incoming of uploaded) {
    const before = held.get(incoming.id);
    const merged = mergeVersions(before, incoming);
    if (before && isSameVersion(before, merged)) continue;
    const version = ++account.sessionVersion;
    held.delete(merged.id);
    held.set(merged.id, { ...merged, syncedAt: now, version });
  }
  account.sessions = [...held.values()];
  return uploaded.map(({ id }) => held.get(id));
}

function endHeldReport(account, merged, now) {
  const newest = merged.find((session) =>
    account.sessions.every((other) => startOf(other) <= startOf(session)),
  );
  if (!newest) return;
  const { report, timeZone } = account;
  account.report = reportAfterSync(report, newest, { timeZone, now }) ?? report;
}

function sync({ account, body, now }) {
  const userId = account.id;
  const { accepted, rejected } = readUpload(body.sessions, { userId, now });
  const merged = mergeUpload(account, accepted, now);
  endHeldReport(account, merged, now);
  const after = versionOfCursor(userId, body.cursor);
  const others = account.sessions.filter(
    (session) => session.version > after && !merged.includes(session),
  );
  const page = takeBatch(others, SYNC_PAGE);
  const remaining = others.length - page.length;
  const version = remaining ? page.at(-1).version : account.sessionVersion;
  return {
    sessions: [...merged, ...page].map(toExchangedSession),
    cursor: cursorAt(userId, version),
    rejected,
    hasMore: remaining > 0,
    remaining,
  };
}

/** What members do: presence, sessions and firewood. */
export const ACTIVITY_ROUTES = {
  "GET /camps/:id/members/:userId": readMember,
  "POST /firewood": addFirewood,
  "GET /camps/:id/footprints": readFootprints,
  "PUT /presence": reportPresence,
  "POST /sessions/sync": sync,
};
