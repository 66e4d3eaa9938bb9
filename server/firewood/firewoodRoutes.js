import { Refusal } from "../../rules/api/refusals.js";
import { requireMember } from "../../rules/camps/camp.js";
import { describeLastNight, fireLevelOf } from "../../rules/firewood/fire.js";
import { decideLog } from "../../rules/firewood/firewood.js";
import { withLogCounted } from "../../rules/growth/growth.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { addDays, dateAt } from "../../rules/time/calendar.js";
import { dayAt } from "../../rules/time/memberDay.js";
import { toIsoTime } from "../../rules/time/units.js";
import { lockUser, publicName, updateUser } from "../accounts/users.js";
import {
  describeFire,
  findCampOf,
  findCampOfLog,
  lockCamp,
  updateCamp,
} from "../camps/camps.js";
import { findStatus } from "../camps/memberships.js";
import { recountCamp } from "../camps/recount.js";
import { findStanding } from "../camps/standing.js";
import { countRows } from "../database/queries.js";
import { newId } from "../newId.js";
import { findSessionsTouching } from "../sessions/sessions.js";
import {
  findNeighbouringDate,
  findOwnFootprint,
  listFootprints,
  listOwnDates,
  listOwnFootprints,
} from "./footprints.js";

async function lockOwnCamp(trx, userId) {
  const found = await findCampOf(trx, userId);
  const camp = found && (await lockCamp(trx, found.id));
  // A ban may have come while this waited for the lock.
  if (!camp || (await findStatus(trx, camp.id, userId)) !== "active")
    throw new Refusal("no_camp");
  return camp;
}

async function isFirstLog(trx, { id, lastLitDate }, campDate) {
  if (campDate >= lastLitDate) return campDate > lastLitDate;
  // A later date is lit already, by a clock that has since been set back.
  const logs = trx
    .selectFrom("firewood")
    .where("campId", "=", id)
    .where("campDate", "=", campDate);
  return (await countRows(logs)) === 0;
}

async function storeLog(
  trx,
  user,
  { comment, id = null, sentAt, runningIds, ...body },
  clock,
) {
  const camp = await lockOwnCamp(trx, user.id);
  const now = clock();
  const timeZone = body.timeZone ?? user.timeZone;
  const calendar = { timeZone, dayEndHour: body.dayEndHour };
  const sessions = await findSessionsTouching(
    trx,
    user.id,
    dayAt(now, calendar),
  );
  const { goalMinutes, lastLogDate } = user;
  const footprint = {
    ...decideLog({
      sessions,
      goalMinutes,
      lastLogDate,
      ...calendar,
      sentAt,
      runningIds,
      now,
    }),
    id: newId(),
    campId: camp.id,
    userId: user.id,
    campDate: dateAt(now, camp.timeZone),
    displayName: publicName(user),
    animal: user.animal,
    comment,
    createdAt: toIsoTime(now),
  };
  const isNewNight = await isFirstLog(trx, camp, footprint.campDate);
  await trx
    .insertInto("firewood")
    .values({ ...footprint, requestId: id })
    .execute();
  await updateUser(trx, user.id, { lastLogDate: footprint.date, timeZone });
  const counts = withLogCounted(camp, footprint.campDate, isNewNight);
  const grown = await updateCamp(trx, camp, counts);
  return { footprint, camp: await recountCamp(trx, grown, now), isNew: true };
}

async function addFirewood({ user: { id: userId }, body, write, live, now }) {
  requireKindWords(body);
  const { footprint, camp, isNew } = await write(async (trx) => {
    const user = await lockUser(trx, userId);
    const earlier = await findOwnFootprint(trx, userId, "requestId", body.id);
    const log = earlier
      ? { footprint: earlier, camp: await findCampOfLog(trx, earlier) }
      : await storeLog(trx, user, body, now);
    return { ...log, footprint: { ...log.footprint, scarf: user.scarf } };
  });
  if (isNew) await live.announce({ kind: "footprint", footprint });
  return { footprint, ...describeFire(camp, now()) };
}

async function findPastFire(db, campId, date) {
  const counts = await db
    .selectFrom("fires")
    .select(["logCount", "memberCount"])
    .where("campId", "=", campId)
    .where("date", "=", date)
    .executeTakeFirst();
  return counts
    ? { ...counts, fireLevel: fireLevelOf(counts) }
    : { logCount: 0, fireLevel: 0 };
}

async function findLastNight(db, view, today) {
  const date = addDays(today, -1);
  const { fireLevel } = await findPastFire(db, view.campId, date);
  const footprints = await listFootprints(db, view, date);
  return describeLastNight({ date, fireLevel, footprints });
}

async function readFootprints(call) {
  const { db, user, query, now } = call;
  const standing = await findStanding(call);
  requireMember(standing);
  const view = { campId: standing.camp.id, viewerId: user.id };
  const fire = describeFire(standing.camp, now());
  const date = query.date || fire.fireDate;
  return {
    date,
    ...fire,
    ...(date === fire.fireDate
      ? {}
      : await findPastFire(db, view.campId, date)),
    footprints: await listFootprints(db, view, date),
    earlierDate: await findNeighbouringDate(db, view, "<", date),
    laterDate: await findNeighbouringDate(db, view, ">", date),
    myDates: await listOwnDates(db, view),
    lastNight: query.include && (await findLastNight(db, view, fire.fireDate)),
  };
}

export const firewoodRoutes = {
  "POST /firewood": addFirewood,
  "GET /camps/:id/footprints": readFootprints,
  "GET /me/footprints": ({ db, user, query }) =>
    listOwnFootprints(db, user.id, query.cursor),
};
