// Gives the logs that were added under a clock set ahead their true times and dates.
import { dateAt } from "../../rules/time/calendar.js";
import { dayAt } from "../../rules/time/memberDay.js";
import { toIsoTime } from "../../rules/time/units.js";
import { lockUser, updateUser } from "../accounts/users.js";
import { lockCamp, updateCamp } from "../camps/camps.js";
import { recountCamp } from "../camps/recount.js";
import { countRows, upsert } from "../database/queries.js";

const logsWith = (trx, column, value) =>
  trx.selectFrom("firewood").where(column, "=", value);

async function hasLogOn(logs, column, date) {
  return (await countRows(logs.where(column, "=", date))) > 0;
}

async function lastDateOf(logs, column) {
  const { last } = await logs
    .select(({ fn }) => fn.max(column).as("last"))
    .executeTakeFirst();
  return last;
}

async function recountFire(trx, { id: campId, memberCount }, date) {
  const logCount = await countRows(
    logsWith(trx, "campId", campId)
      .where("campDate", "=", date)
      .where("isHidden", "=", 0),
  );
  const fire = { campId, date, logCount, memberCount };
  await upsert(trx, "fires", ["campId", "date"], fire);
}

async function redateLog(trx, log, step, now) {
  const user = await lockUser(trx, log.userId);
  const camp = await lockCamp(trx, log.campId);
  const at = Math.min(Date.parse(log.createdAt) + step, now);
  const date = dayAt(at, user);
  const ofMember = logsWith(trx, "userId", user.id);
  // A day has room for one log, and a second isn't thrown away.
  if (date !== log.date && (await hasLogOn(ofMember, "date", date))) return;

  const campDate = camp ? dateAt(at, camp.timeZone) : date;
  const ofCamp = logsWith(trx, "campId", log.campId);
  const wasLit = await hasLogOn(ofCamp, "campDate", campDate);
  const { numUpdatedRows } = await trx
    .updateTable("firewood")
    .set({ date, campDate, createdAt: toIsoTime(at) })
    .where("id", "=", log.id)
    // Another server on the same clock may have been first.
    .where("createdAt", "=", log.createdAt)
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  const lastLogDate = await lastDateOf(ofMember, "date");
  await updateUser(trx, user.id, { lastLogDate });
  if (!camp) return;

  const staysLit = await hasLogOn(ofCamp, "campDate", log.campDate);
  const counted = await updateCamp(trx, camp, {
    litNights: camp.litNights + Number(!wasLit) - Number(!staysLit),
    lastLitDate: await lastDateOf(ofCamp, "campDate"),
  });
  for (const day of [log.campDate, campDate]) await recountFire(trx, camp, day);
  await recountCamp(trx, counted, now, { isListStale: true });
}

/** Moves each log that lies in the future by the `step` that brought the clock back. */
export async function redateLogs({ db, write, now }, step) {
  const logs = await db
    .selectFrom("firewood")
    .innerJoin("users", "users.id", "firewood.userId")
    .selectAll("firewood")
    .where("users.isDeleted", "=", 0)
    .where("firewood.createdAt", ">", toIsoTime(now()))
    .orderBy("firewood.createdAt")
    .execute();
  for (const log of logs)
    await write((trx) => redateLog(trx, log, step, now()));
}
