// The server's side of rules/api/marks.js. After a restart everyone needs theirs at once,
// so accounts are read together, and by themselves only for what few of them have.
import { sql } from "kysely";
import { LRUCache } from "lru-cache";

import { footprintsIn, MARK_OF } from "../../rules/api/marks.js";
import { cursorAt } from "../../rules/sessions/sessionSync.js";
import { addDays, dateAt } from "../../rules/time/calendar.js";
import { DAY, SECOND, toIsoTime } from "../../rules/time/units.js";
import { describeAccount } from "../accounts/describeAccount.js";
import { findOwnedCamps } from "../camps/camps.js";
import {
  findNeighbouringDate,
  listFootprints,
} from "../firewood/footprints.js";
import { listUntoldSparks } from "../firewood/sparks.js";
import { findRight } from "../rights/rights.js";
import { listBlocked } from "../safety/blocks.js";

// A camp's counts tell of every change to its footprints, except an author's new scarf.
const KEEP_NIGHTS_FOR = 5 * SECOND;
// Longer ago than any camp's yesterday began.
const OLDEST_SPARK = 3 * DAY;
const ANYONE = "";
const NO_NIGHTS = { mark: null, ids: new Set() };

function loadUsers(db, ids) {
  return db
    .selectFrom("users")
    .selectAll()
    .select(({ exists, selectFrom }) => {
      const own = (table, column) =>
        selectFrom(table).select(column).whereRef(column, "=", "users.id");
      const untold = own("sparks", "authorId").where("isTold", "=", sql.lit(0));
      return [
        exists(own("ownerRights", "userId")).as("hasRight"),
        exists(own("camps", "ownerId")).as("hasCamps"),
        exists(own("blocks", "blockerId")).as("hasBlocks"),
        exists(untold).as("hasSparks"),
      ];
    })
    .where("id", "in", ids)
    .execute();
}

async function loadLastFootprints(db, ids) {
  const rows = await db
    .selectFrom("users")
    .innerJoin("firewood", (join) =>
      join.onRef("userId", "=", "users.id").onRef("date", "=", "lastLogDate"),
    )
    .selectAll("firewood")
    .select("scarf")
    .where("users.id", "in", ids)
    .execute();
  return new Map(rows.map((row) => [row.userId, row]));
}

async function loadLatelySparked(db, ids, now) {
  const rows = await db
    .selectFrom("sparks")
    .select(["senderId", "footprintId"])
    .where("senderId", "in", ids)
    .where("createdAt", ">", toIsoTime(now - OLDEST_SPARK))
    .where("isTakenBack", "=", 0)
    .execute();
  const sparked = new Map(ids.map((id) => [id, []]));
  for (const row of rows) sparked.get(row.senderId).push(row.footprintId);
  return sparked;
}

async function readNights(db, view, fireDate) {
  const date = addDays(fireDate, -1);
  const reply = {
    footprints: await listFootprints(db, view, fireDate),
    lastNight: { date, footprints: await listFootprints(db, view, date) },
    earlierDate: await findNeighbouringDate(db, view, "<", fireDate),
  };
  return {
    mark: MARK_OF.footprints(reply),
    ids: new Set(footprintsIn(reply).map(({ id }) => id)),
  };
}

async function readMemberMark({ db, now }, user, known) {
  const right = user.hasRight ? await findRight(db, user.id) : null;
  const ownedCamps = user.hasCamps ? await findOwnedCamps(db, user.id) : [];
  return MARK_OF.member({
    ...describeAccount(user, { ...known, right, ownedCamps }, now()),
    blocks: user.hasBlocks ? await listBlocked(db, user.id) : [],
  });
}

/** Gives `loadMarks(camps)`, which takes a Map of accounts' ids to their camps, and gives one to their marks. */
export function createMarks({ db, now }) {
  const sharedNights = new LRUCache({ max: 1000, ttl: KEEP_NIGHTS_FOR });

  async function findNights(camp, { id, hasBlocks }) {
    if (!camp) return NO_NIGHTS;
    const today = dateAt(now(), camp.timeZone);
    const readAs = (viewerId) =>
      readNights(db, { campId: camp.id, viewerId }, today);
    if (hasBlocks) return readAs(id);
    const key = [camp.id, camp.totalLogs, camp.listRevision, today].join();
    const kept = sharedNights.get(key);
    if (kept) return kept;
    const nights = await readAs(ANYONE);
    sharedNights.set(key, nights);
    return nights;
  }

  return async function loadMarks(camps) {
    const marks = new Map();
    if (camps.size === 0) return marks;
    const ids = [...camps.keys()];
    const lastFootprints = await loadLastFootprints(db, ids);
    const sparked = await loadLatelySparked(db, ids, now());
    for (const user of await loadUsers(db, ids)) {
      const camp = camps.get(user.id);
      const nights = await findNights(camp, user);
      marks.set(user.id, {
        member: await readMemberMark({ db, now }, user, {
          camp,
          lastFootprint: lastFootprints.get(user.id) ?? null,
        }),
        sessions: cursorAt(user.id, user.sessionVersion),
        sparks: MARK_OF.sparks({
          sparks: user.hasSparks ? await listUntoldSparks(db, user.id) : [],
        }),
        footprints: nights.mark,
        sparked: MARK_OF.sparked({
          sparkedIds: sparked.get(user.id).filter((id) => nights.ids.has(id)),
        }),
      });
    }
    return marks;
  };
}
