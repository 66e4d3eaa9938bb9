import { cardOf } from "../../rules/account/profile.js";
import { Refusal } from "../../rules/api/refusals.js";
import { requireMember } from "../../rules/camps/camp.js";
import { describeLastNight } from "../../rules/firewood/fire.js";
import { decideLog, MOST_OWN_DATES } from "../../rules/firewood/firewood.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import {
  isShown,
  presenceOfCheckIn,
  toCheckIn,
} from "../../rules/presence/presence.js";
import { addDays } from "../../rules/time/calendar.js";
import { withOwnSpark } from "./sparkRoutes.js";
import {
  addFootprint,
  findCampOfLog,
  fireOf,
  getAccount,
  names,
  standingIn,
  visibleFootprints,
} from "./tables.js";

/** A member's card, whose `state` and `todayMinutes` are null unless they are in the camp's roster. */
export function memberCard(member, campId, now) {
  const { id, checkIn } = member;
  const isThere =
    member.campId === campId && isShown(checkIn, member.appearMode, now);
  return {
    userId: id,
    ...cardOf(member),
    ...(isThere
      ? presenceOfCheckIn(checkIn, member, now)
      : { state: null, todayMinutes: null }),
  };
}

function getOwnCamp(call) {
  const standing = standingIn(call, call.params.id);
  requireMember(standing);
  return standing.camp;
}

function readMember(call) {
  const { tables, account, params, now } = call;
  const camp = getOwnCamp(call);
  const member = getAccount(tables, params.userId);
  const isKnownHere =
    member.campId === camp.id ||
    names(visibleFootprints(call, camp), member.id);
  if (!isKnownHere || names(account.blocks, member.id))
    throw new Refusal("member_not_found");
  return { member: memberCard(member, camp.id, now) };
}

function addLog({
  tables,
  account,
  body: { id, comment, timeZone, dayEndHour, sentAt, runningIds },
  now,
}) {
  if (!account.campId) throw new Refusal("no_camp");
  const zone = { timeZone: timeZone ?? account.timeZone };
  const log = decideLog({
    sentAt,
    runningIds,
    ...account,
    ...zone,
    dayEndHour,
    now,
  });
  Object.assign(account, zone);
  return addFootprint(tables, account, { ...log, comment, requestId: id }, now);
}

function addFirewood(call) {
  const { tables, account, body, now } = call;
  requireKindWords(body);
  const footprint =
    tables.footprints.find(
      ({ userId, requestId }) =>
        userId === account.id && requestId && requestId === body.id,
    ) ?? addLog(call);
  const camp = findCampOfLog(tables, footprint);
  return { footprint, ...fireOf(tables, camp, now) };
}

function newestDatesOf(footprints) {
  return [...new Set(footprints.map(({ campDate }) => campDate))];
}

function readFootprints(call) {
  const { tables, account, query, now } = call;
  const camp = getOwnCamp(call);
  const date = query.date || camp.fireDate;
  const visible = visibleFootprints(call, camp);
  const dates = newestDatesOf(visible);
  const own = visible.filter(({ userId }) => userId === account.id);
  const nightOf = (night) => ({
    date: night,
    ...fireOf(tables, camp, now, night),
    footprints: visible
      .filter(({ campDate }) => campDate === night)
      .map((log) => ({ ...log, scarf: getAccount(tables, log.userId).scarf }))
      .map((log) => withOwnSpark(log, account)),
  });
  return {
    ...nightOf(date),
    earlierDate: dates.find((other) => other < date) ?? null,
    laterDate: dates.filter((other) => other > date).at(-1) ?? null,
    myDates: newestDatesOf(own).slice(0, MOST_OWN_DATES),
    lastNight:
      query.include && describeLastNight(nightOf(addDays(camp.fireDate, -1))),
  };
}

function checkIn({ account, body, now }) {
  account.checkIn = toCheckIn(body, now);
  return {};
}

/** What members do: presence and firewood. */
export const ACTIVITY_ROUTES = {
  "GET /camps/:id/members/:userId": readMember,
  "POST /firewood": addFirewood,
  "GET /camps/:id/footprints": readFootprints,
  "PUT /presence": checkIn,
};
