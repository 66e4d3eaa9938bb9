import { requireMaySpark } from "../../rules/firewood/sparks.js";
import { toIsoTime } from "../../rules/time/units.js";
import { publicName } from "../accounts/users.js";
import { createTurns } from "../live/turns.js";
import { newId } from "../newId.js";
import { findSparkable, listUntoldSparks } from "./sparks.js";

const inTurn = createTurns();

// Sparks come in crowds and nobody waits for them, so they are written one
// at a time, and every other request that has arrived goes first.
function writeInTurn({ write }, work) {
  // A turn would only log a refusal.
  return new Promise((resolve, reject) =>
    inTurn(() => write(work, { isAside: true }).then(resolve, reject)),
  );
}

async function getSparkable(trx, { user, params }) {
  const footprint = await findSparkable(trx, params.id, user.id);
  requireMaySpark({ footprint, status: footprint?.status, userId: user.id });
  return footprint;
}

// Gives the change to announce, if the author's untold sparks are different now.
async function setTakenBack(trx, { user, params }, footprint, isTakenBack) {
  const changed = await trx
    .updateTable("sparks")
    .set({ isTakenBack })
    .where("footprintId", "=", params.id)
    .where("senderId", "=", user.id)
    .where("isTakenBack", "!=", isTakenBack)
    .returning("isTold")
    .executeTakeFirst();
  if (!changed || changed.isTold || footprint.isParted) return null;
  return { kind: "untoldSparks", userId: footprint.userId };
}

async function storeSpark(trx, call, footprint) {
  const { user, params, now } = call;
  const { userId: authorId, campId, date, comment, isParted } = footprint;
  const stored = {
    id: newId(),
    footprintId: params.id,
    createdAt: toIsoTime(now()),
  };
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto("sparks")
    // Across a block it is kept, so that it seems to its sender like any other, and is never told.
    .values({ ...stored, senderId: user.id, authorId, isTold: +isParted })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return setTakenBack(trx, call, footprint, 0);
  if (isParted) return null;
  const sender = {
    userId: user.id,
    displayName: publicName(user),
    animal: user.animal,
    scarf: user.scarf,
  };
  const spark = { ...stored, ...sender, campId, date, comment };
  return { kind: "spark", userId: authorId, spark };
}

async function changeSpark(call, { isSparked }) {
  const store = isSparked ? storeSpark : takeSparkBack;
  const change = await writeInTurn(call, async (trx) =>
    store(trx, call, await getSparkable(trx, call)),
  );
  const { live, user, params } = call;
  const own = { userId: user.id, footprintId: params.id, isSparked };
  await live.announce({ kind: "ownSpark", ...own });
  if (change) await live.announce(change);
  return {};
}

function takeSparkBack(trx, call, footprint) {
  return setTakenBack(trx, call, footprint, 1);
}

async function readUntold({ db, user }) {
  return { sparks: await listUntoldSparks(db, user.id) };
}

async function markTold(call) {
  const { user, body, live } = call;
  if (body.ids.length === 0) return {};
  const { numUpdatedRows } = await writeInTurn(call, (trx) =>
    trx
      .updateTable("sparks")
      .set({ isTold: 1 })
      .where("id", "in", body.ids)
      .where("authorId", "=", user.id)
      .where("isTold", "=", 0)
      .executeTakeFirst(),
  );
  if (numUpdatedRows > 0)
    await live.announce({ kind: "untoldSparks", userId: user.id });
  return {};
}

export const sparkRoutes = {
  "PUT /firewood/:id/spark": (call) => changeSpark(call, { isSparked: true }),
  "DELETE /firewood/:id/spark": (call) =>
    changeSpark(call, { isSparked: false }),
  "GET /me/sparks": readUntold,
  "POST /me/sparks/told": markTold,
};
