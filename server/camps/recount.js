import { sql } from "kysely";

import { isAbandoned } from "../../rules/camps/camp.js";
import { fireLevelOf } from "../../rules/firewood/fire.js";
import { addDays, dateAt, nextMidnight } from "../../rules/time/calendar.js";
import { DAY } from "../../rules/time/units.js";
import { chunksOf } from "../database/chunks.js";
import { countRows, upsert } from "../database/queries.js";
import { lockCamp, removeCamp, updateCamp } from "./camps.js";
import { selectMemberships } from "./memberships.js";

const MOST_RECOUNTS_AT_ONCE = 500;

function countMembersWithLog(trx, campId, date) {
  const logged = trx
    .selectFrom("firewood")
    .innerJoin("users", "users.id", "firewood.userId")
    .select("firewood.userId")
    .where("firewood.campId", "=", campId)
    .where("campDate", "=", date)
    .where("isHidden", "=", 0)
    .where("isSuspended", "=", 0);
  return countRows(
    selectMemberships(trx, campId, "active").where("userId", "in", logged),
  );
}

/**
 * Counts a locked camp's members and logs afresh, and gives the camp back.
 * `isListStale` tells its members that footprints went or came back.
 */
export async function recountCamp(
  trx,
  camp,
  now,
  { isListStale = false } = {},
) {
  const campId = camp.id;
  const date = dateAt(now, camp.timeZone);
  const counts = {
    memberCount: await countRows(selectMemberships(trx, campId, "active")),
    logCount: await countMembersWithLog(trx, campId, date),
  };
  if (isAbandoned({ ...camp, ...counts })) {
    await removeCamp(trx, camp);
    return { ...camp, ...counts, fireEndsAt: 0 };
  }
  if (counts.logCount > 0 || camp.fireEndsAt > now) {
    await upsert(trx, "fires", ["campId", "date"], { campId, date, ...counts });
  }
  return updateCamp(trx, camp, {
    ...counts,
    fireLevel: fireLevelOf(counts),
    fireEndsAt: counts.logCount > 0 ? nextMidnight(now, camp.timeZone) : 0,
    listRevision: camp.listRevision + Number(isListStale),
    needsRecount: 0,
  });
}

/** The camps that a moderator's change has touched, then some whose fire has gone out. */
export async function findCampIdsToRecount(db, now) {
  const ids = db.selectFrom("camps").select("id");
  // Literals, so that the partial indexes apply.
  const marked = await ids
    .where("needsRecount", "=", sql.lit(1))
    .where("isDeleted", "=", 0)
    .execute();
  const burntOut = await ids
    .where("fireEndsAt", ">", sql.lit(0))
    .where("fireEndsAt", "<=", now)
    .limit(MOST_RECOUNTS_AT_ONCE)
    .execute();
  return [...marked, ...burntOut].map(({ id }) => id);
}

/** Marks for a recount each camp lit today whose fire doesn't end tonight, as a wrong clock leaves it. */
export async function markMistimedFires({ db, write, now }) {
  const at = now();
  const suspects = await db
    .selectFrom("camps")
    .select(["id", "timeZone", "lastLitDate"])
    .where("lastLitDate", ">=", addDays(dateAt(at, "UTC"), -1))
    .where((camp) =>
      camp.or([camp("fireEndsAt", "=", 0), camp("fireEndsAt", ">", at + DAY)]),
    )
    .execute();
  const mistimedIds = suspects
    .filter(({ lastLitDate, timeZone }) => lastLitDate >= dateAt(at, timeZone))
    .map(({ id }) => id);
  for (const ids of chunksOf(mistimedIds)) {
    await write((trx) =>
      trx
        .updateTable("camps")
        .set({ needsRecount: 1 })
        .where("id", "in", ids)
        .execute(),
    );
  }
}

export function recountCampById({ write, now }, id) {
  return write(async (trx) => {
    const camp = await lockCamp(trx, id);
    if (camp) await recountCamp(trx, camp, now());
  });
}
