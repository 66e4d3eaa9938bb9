import { createHash } from "node:crypto";

import { Refusal } from "../../rules/api/refusals.js";
import { reportedText, requireMayReport } from "../../rules/safety/reports.js";
import { requireSomeoneElse } from "../../rules/safety/targets.js";
import { dateAt, startOfDate } from "../../rules/time/calendar.js";
import { toIsoTime } from "../../rules/time/units.js";
import { lockUser } from "../accounts/users.js";
import { countRows } from "../database/queries.js";
import { isInStandingCamp } from "../firewood/sparks.js";
import { newId } from "../newId.js";

const MOST_EARLIER_NAMES = 10;

const isStanding = (eb) => eb("isDeleted", "=", 0);

function isStandingFootprint(eb) {
  const author = eb
    .selectFrom("users")
    .select("users.id")
    .whereRef("users.id", "=", "userId")
    .where(isStanding);
  return eb.and([eb.exists(author), isInStandingCamp(eb)]);
}

// A camp outlives its owner's account, so a report of one is tied to no account.
const TARGETS = {
  profile: {
    table: "users",
    stands: isStanding,
    author: "id",
    missing: "member_not_found",
  },
  firewood: {
    table: "firewood",
    stands: isStandingFootprint,
    author: "userId",
    missing: "footprint_not_found",
  },
  camp: { table: "camps", stands: isStanding, missing: "camp_not_found" },
};

function countReportsToday(trx, { id, timeZone }, now) {
  const midnight = startOfDate(dateAt(now, timeZone), timeZone);
  return countRows(
    trx
      .selectFrom("reports")
      .where("reporterId", "=", id)
      .where("createdAt", ">=", toIsoTime(midnight)),
  );
}

// A footprint keeps the name that it was left under, which may be the one reported.
async function withEarlierNames(trx, user) {
  const rows = await trx
    .selectFrom("firewood")
    .select("displayName")
    .where("userId", "=", user.id)
    .where("displayName", "!=", user.displayName)
    .where(isInStandingCamp)
    .groupBy("displayName")
    .orderBy(({ fn }) => fn.max("date"), "desc")
    .limit(MOST_EARLIER_NAMES)
    .execute();
  const names = rows.map(({ displayName }) => `On footprints: ${displayName}`);
  return { ...user, earlierNames: names.join("\n") };
}

// The sender's own id for a report can't name anybody else's.
function reportId(reporterId, sentId) {
  if (!sentId) return newId();
  const hash = createHash("sha256").update(`${reporterId} ${sentId}`);
  return hash.digest("hex").slice(0, 20);
}

function sendReport({ user, body, write, now }) {
  const { table, stands, author, missing } = TARGETS[body.targetType];
  return write(async (trx) => {
    const reporter = await lockUser(trx, user.id);
    const id = reportId(user.id, body.id);
    const earlier = await trx
      .selectFrom("reports")
      .select(["id", "createdAt"])
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier) return { report: earlier };
    requireMayReport(await countReportsToday(trx, reporter, now()));
    const target = await trx
      .selectFrom(table)
      .selectAll()
      .where("id", "=", body.targetId)
      .where(stands)
      .executeTakeFirstOrThrow(() => new Refusal(missing));
    const targetUserId = author ? target[author] : null;
    requireSomeoneElse(user.id, targetUserId);
    const report = {
      ...body,
      id,
      reporterId: user.id,
      targetUserId,
      reportedText: reportedText(
        body.targetType,
        body.targetType === "profile"
          ? await withEarlierNames(trx, target)
          : target,
      ),
      createdAt: toIsoTime(now()),
    };
    await trx.insertInto("reports").values(report).execute();
    return { report };
  });
}

export const reportRoutes = { "POST /reports": sendReport };
