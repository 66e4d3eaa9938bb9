import { MOST_OWN_DATES } from "../../rules/firewood/firewood.js";
import {
  OWN_FOOTPRINTS_PER_PAGE,
  pageOfOwnFootprints,
} from "../../rules/firewood/sparks.js";
import { publicName } from "../accounts/users.js";
import { publicCampName } from "../camps/camps.js";
import { selectMemberships } from "../camps/memberships.js";
import { compileOnce } from "../database/compileOnce.js";
import { selectBlocks } from "../safety/blocks.js";
import { isSparkedBy, listSparksOn } from "./sparks.js";

// Members come and go, so one day can hold more footprints than the camp has seats.
const MOST_FOOTPRINTS_A_DAY = 1000;

function selectVisible(db, { campId, viewerId }) {
  return db
    .selectFrom("firewood")
    .innerJoin("users", "users.id", "firewood.userId")
    .where("firewood.campId", "=", campId)
    .where("isHidden", "=", 0)
    .where("isSuspended", "=", 0)
    .where(
      "firewood.userId",
      "not in",
      selectBlocks(db, viewerId).select("blockedId"),
    )
    .where(
      "firewood.userId",
      "not in",
      selectMemberships(db, campId, "banned").select("userId"),
    );
}

const readDay = compileOnce((db, campId, viewerId, date) =>
  selectVisible(db, { campId, viewerId })
    .selectAll("firewood")
    .select(["isNameHidden", "scarf"])
    .select((eb) => isSparkedBy(eb, viewerId).as("isSparked"))
    .where("campDate", "=", date)
    .orderBy("firewood.createdAt", "desc")
    .limit(MOST_FOOTPRINTS_A_DAY),
);

/** The footprints that a viewer sees on one of a camp's dates, newest first. */
export async function listFootprints(db, { campId, viewerId }, date) {
  const rows = await readDay(db, campId, viewerId, date);
  return rows.map(({ isSparked, ...row }) => ({
    ...row,
    displayName: publicName(row),
    ...(isSparked ? { isSparked: true } : {}),
  }));
}

const compileNeighbour = (side, order) =>
  compileOnce((db, campId, viewerId, date) =>
    selectVisible(db, { campId, viewerId })
      .select("campDate")
      .where("campDate", side, date)
      .orderBy("campDate", order)
      .limit(1),
  );
const READ_NEIGHBOUR = {
  "<": compileNeighbour("<", "desc"),
  ">": compileNeighbour(">", "asc"),
};

/** The nearest date before ("<") or after (">") a date on which a viewer sees footprints. */
export async function findNeighbouringDate(
  db,
  { campId, viewerId },
  side,
  date,
) {
  const [row] = await READ_NEIGHBOUR[side](db, campId, viewerId, date);
  return row?.campDate ?? null;
}

export async function hasFootprint(db, { userId, ...view }) {
  const row = await selectVisible(db, view)
    .select("firewood.id")
    .where("firewood.userId", "=", userId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(row);
}

const readOwnDates = compileOnce((db, campId, viewerId) =>
  db
    .selectFrom("firewood")
    .select("campDate")
    .distinct()
    .where("userId", "=", viewerId)
    .where("campId", "=", campId)
    .orderBy("campDate", "desc")
    .limit(MOST_OWN_DATES),
);

export async function listOwnDates(db, { campId, viewerId }) {
  const rows = await readOwnDates(db, campId, viewerId);
  return rows.map(({ campDate }) => campDate);
}

/** A page of a member's footprints from every camp, dated before any `cursor`, with their sparks. */
export async function listOwnFootprints(db, userId, cursor) {
  const own = db
    .selectFrom("firewood")
    .innerJoin("camps", "camps.id", "campId")
    .innerJoin("users", "users.id", "userId")
    .selectAll("firewood")
    .select(["camps.name", "scarf", "camps.isHidden as isCampHidden"])
    .where("userId", "=", userId)
    .orderBy("date", "desc")
    .limit(OWN_FOOTPRINTS_PER_PAGE + 1);
  const page = pageOfOwnFootprints(
    await (cursor ? own.where("date", "<", cursor) : own).execute(),
  );
  const sparks = await listSparksOn(
    db,
    page.footprints.map(({ id }) => id),
  );
  const footprints = page.footprints.map((row) => ({
    ...row,
    campName: publicCampName({ name: row.name, isHidden: row.isCampHidden }),
    sparks: sparks.filter(({ footprintId }) => footprintId === row.id),
  }));
  return { ...page, footprints };
}

/** A member's own footprint with this "date" or "requestId", or null. */
export async function findOwnFootprint(db, userId, column, value) {
  if (!value) return null;
  const row = await db
    .selectFrom("firewood")
    .innerJoin("users", "users.id", "userId")
    .selectAll("firewood")
    .select("scarf")
    .where("userId", "=", userId)
    .where(column, "=", value)
    .executeTakeFirst();
  return row ?? null;
}
