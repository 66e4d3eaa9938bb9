import { dateAt } from "../../rules/calendar.js";
import { Refusal } from "../../rules/refusals.js";
import {
  requireMayBlock,
  requireMayReport,
  requireSomeoneElse,
} from "../../rules/report.js";
import { toIsoTime } from "../../rules/time.js";
import { findCamp, getAccount, names, nextId } from "./world.js";

function listBlocks({ world, account }) {
  return {
    blocks: account.blocks.map((block) => ({
      ...getAccount(world, block.userId),
      ...block,
      blockerId: account.id,
      blockedId: block.userId,
    })),
  };
}

function block(call) {
  const { world, account, body, now } = call;
  const { id: userId } = getAccount(world, body.userId);
  requireSomeoneElse(account.id, userId);
  if (!names(account.blocks, userId)) {
    requireMayBlock(account.blocks.length);
    account.blocks.unshift({ userId, createdAt: toIsoTime(now) });
  }
  return listBlocks(call);
}

function unblock(call) {
  const { account, params } = call;
  account.blocks = account.blocks.filter(
    ({ userId }) => userId !== params.userId,
  );
  return listBlocks(call);
}

function findReportedMember(world, { targetType, targetId }) {
  if (targetType === "profile") return getAccount(world, targetId).id;
  if (targetType === "camp") {
    if (!findCamp(world, targetId)) throw new Refusal("camp_not_found");
    return null;
  }
  const footprint = world.footprints.find(({ id }) => id === targetId);
  if (!footprint) throw new Refusal("footprint_not_found");
  return footprint.userId;
}

function report({ world, account, body, now }) {
  const today = dateAt(now, account.timeZone);
  const sentToday = account.reportDates.filter((date) => date === today);
  requireMayReport(sentToday.length);
  requireSomeoneElse(account.id, findReportedMember(world, body));
  account.reportDates = [...sentToday, today];
  return { report: { id: nextId(world), createdAt: toIsoTime(now) } };
}

/** Blocks and reports. With no moderator to read them, reports are only counted. */
export const SAFETY_ROUTES = {
  "GET /blocks": listBlocks,
  "POST /blocks": block,
  "DELETE /blocks/:userId": unblock,
  "POST /reports": report,
};
