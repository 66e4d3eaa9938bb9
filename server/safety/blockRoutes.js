import { requireMayBlock } from "../../rules/safety/blocks.js";
import { requireSomeoneElse } from "../../rules/safety/targets.js";
import { toIsoTime } from "../../rules/time/units.js";
import { getMember, lockUser } from "../accounts/users.js";
import { countRows } from "../database/queries.js";
import { isBlocking, listBlocked, selectBlocks } from "./blocks.js";

async function listBlocks({ db, user }) {
  return { blocks: await listBlocked(db, user.id) };
}

async function block(call) {
  const [blockerId, blockedId] = [call.user.id, call.body.userId];
  requireSomeoneElse(blockerId, blockedId);
  await call.write(async (trx) => {
    await lockUser(trx, blockerId);
    await getMember(trx, blockedId);
    if (await isBlocking(trx, blockerId, blockedId)) return;
    requireMayBlock(await countRows(selectBlocks(trx, blockerId)));
    await trx
      .insertInto("blocks")
      .values({ blockerId, blockedId, createdAt: toIsoTime(call.now()) })
      .execute();
  });
  await call.live.announce({ kind: "account", userId: blockerId });
  return listBlocks(call);
}

async function unblock(call) {
  const { user, params, write, live } = call;
  await write((trx) =>
    trx
      .deleteFrom("blocks")
      .where("blockerId", "=", user.id)
      .where("blockedId", "=", params.userId)
      .execute(),
  );
  await live.announce({ kind: "account", userId: user.id });
  return listBlocks(call);
}

export const blockRoutes = {
  "GET /blocks": listBlocks,
  "POST /blocks": block,
  "DELETE /blocks/:userId": unblock,
};
