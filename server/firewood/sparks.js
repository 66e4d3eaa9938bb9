// Blocks, bans and a moderator's flags are applied as sparks are read, as for
// footprints. So they hold at once on every server, and lifting one undoes it.
import { SPARKS_AT_ONCE } from "../../rules/firewood/sparks.js";
import { publicName } from "../accounts/users.js";
import { compileOnce } from "../database/compileOnce.js";

/** For a query of firewood: leaves out a closed camp's, which only its author sees. */
export function isInStandingCamp(eb) {
  const isDeleted = eb
    .selectFrom("camps")
    .select("camps.isDeleted")
    .whereRef("camps.id", "=", "firewood.campId");
  return eb(isDeleted, "=", 0);
}

function isBanned(eb, userColumn) {
  return eb.exists(
    eb
      .selectFrom("memberships as bans")
      .select("bans.userId")
      .whereRef("bans.campId", "=", "firewood.campId")
      .whereRef("bans.userId", "=", userColumn)
      .where("bans.status", "=", "banned"),
  );
}

function blocks(eb, blocker, blocked) {
  return eb.exists(
    eb
      .selectFrom("blocks")
      .select("blockerId")
      .where("blockerId", "=", blocker)
      .where("blockedId", "=", blocked),
  );
}

function eitherBlocks(eb, one, other) {
  return eb.or([blocks(eb, one, other), blocks(eb, other, one)]);
}

const readSparkable = compileOnce((db, footprintId, senderId) =>
  db
    .selectFrom("firewood")
    .innerJoin("users", "users.id", "firewood.userId")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.campId", "=", "firewood.campId")
        .on("memberships.userId", "=", senderId),
    )
    .select(["firewood.campId", "firewood.userId", "date", "comment", "status"])
    .select((eb) =>
      eitherBlocks(eb, senderId, eb.ref("firewood.userId")).as("isParted"),
    )
    .where("firewood.id", "=", footprintId)
    .where(isInStandingCamp)
    .where("isHidden", "=", 0)
    .where("isSuspended", "=", 0)
    .where((eb) => eb.not(isBanned(eb, "firewood.userId"))),
);

/** The footprint if its camp sees it, with the sender's `status` there and whether a block `isParted` the two. */
export async function findSparkable(db, footprintId, senderId) {
  const [footprint] = await readSparkable(db, footprintId, senderId);
  return footprint;
}

function selectReceived(db) {
  return db
    .selectFrom("sparks")
    .innerJoin("firewood", "firewood.id", "footprintId")
    .innerJoin("users", "users.id", "senderId")
    .select(["footprintId", "senderId as userId"])
    .select(["users.displayName", "users.animal", "scarf", "isNameHidden"])
    .where("isTakenBack", "=", 0)
    .where("isHidden", "=", 0)
    .where("isSuspended", "=", 0)
    .where((eb) =>
      eb.not(
        eb.or([
          isBanned(eb, "senderId"),
          isBanned(eb, "authorId"),
          eitherBlocks(eb, eb.ref("senderId"), eb.ref("authorId")),
        ]),
      ),
    )
    .orderBy("sparks.createdAt");
}

function withPublicNames(rows) {
  return rows.map((row) => ({ ...row, displayName: publicName(row) }));
}

/** The sparks that an author may see on some of their footprints, oldest first. */
export async function listSparksOn(db, footprintIds) {
  if (footprintIds.length === 0) return [];
  return withPublicNames(
    await selectReceived(db).where("footprintId", "in", footprintIds).execute(),
  );
}

const readUntold = compileOnce((db, authorId) =>
  selectReceived(db)
    .select(["sparks.id", "sparks.createdAt", "campId", "date", "comment"])
    .where("authorId", "=", authorId)
    .where("isTold", "=", 0)
    .limit(SPARKS_AT_ONCE),
);

/** The sparks that an author hasn't been told of, oldest first. */
export async function listUntoldSparks(db, authorId) {
  return withPublicNames(await readUntold(db, authorId));
}

/** For a query of firewood: whether the viewer has sparked each row. */
export function isSparkedBy(eb, viewerId) {
  return eb.exists(
    eb
      .selectFrom("sparks")
      .select("senderId")
      .whereRef("footprintId", "=", "firewood.id")
      .where("senderId", "=", viewerId)
      .where("isTakenBack", "=", 0),
  );
}
