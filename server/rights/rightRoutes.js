import { describeRight, isNewReceipt } from "../../rules/account/ownerRight.js";
import { Refusal } from "../../rules/api/refusals.js";
import { toIsoTime } from "../../rules/time/units.js";
import { lockUser } from "../accounts/users.js";
import { acceptsLocalReceipts } from "./freeRights.js";
import { findRight, grantRight } from "./rights.js";

/** Records a receipt and gives null, or gives the record of its earlier use. */
async function recordReceipt(trx, receipt) {
  const recorded = await trx
    .insertInto("receipts")
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .executeTakeFirst();
  if (recorded) return null;
  return trx
    .selectFrom("receipts")
    .select("userId")
    .where("store", "=", receipt.store)
    .where("transactionId", "=", receipt.transactionId)
    .executeTakeFirst();
}

async function redeemReceipt(call) {
  const { user, body, write, live, now } = call;
  if (!acceptsLocalReceipts(call)) throw new Refusal("local_receipts_refused");
  const userId = user.id;
  const right = await write(async (trx) => {
    await lockUser(trx, userId);
    const seen = await recordReceipt(trx, {
      ...body,
      userId,
      createdAt: toIsoTime(now()),
    });
    if (!isNewReceipt(seen, userId)) return findRight(trx, userId);
    return grantRight(trx, { userId, productId: body.productId, now: now() });
  });
  await live.announce({ kind: "account", userId });
  return { ownerRight: describeRight(right, now()) };
}

async function readRight({ db, user, now }) {
  return { ownerRight: describeRight(await findRight(db, user.id), now()) };
}

export const rightRoutes = {
  "GET /owner-rights": readRight,
  "POST /owner-rights": redeemReceipt,
};
