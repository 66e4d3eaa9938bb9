import { Refusal } from "../../rules/api/refusals.js";
import { requireMayBlock } from "../../rules/safety/blocks.js";
import { requireMayReport } from "../../rules/safety/reports.js";
import { requireSomeoneElse } from "../../rules/safety/targets.js";
import { dateAt } from "../../rules/time/calendar.js";
import { toIsoTime } from "../../rules/time/units.js";
import {
  findCamp,
  findFootprint,
  getAccount,
  names,
  nextId,
} from "./tables.js";

function listBlocks({ tables, account }) {
  return {
    blocks: account.blocks.map((block) => ({
      ...getAccount(tables, block.userId),
      ...block,
      blockerId: account.id,
      blockedId: block.userId,
    })),
  };
}

function block(call) {
  const { tables, account, body, now } = call;
  const { id: userId } = getAccount(tables, body.userId);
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

function findReportedMember(tables, { targetType, targetId }) {
  if (targetType === "profile") return getAccount(tables, targetId).id;
  if (targetType === "camp") {
    if (!findCamp(tables, targetId)) throw new Refusal("camp_not_found");
    return null;
  }
  const footprint = findFootprint(tables, targetId);
  if (!footprint) throw new Refusal("footprint_not_found");
  return footprint.userId;
}

function report({ tables, account, body, now }) {
  const { sentReports = [] } = account;
  const earlier = sentReports.find(({ sentId }) => sentId === body.id);
  if (earlier) return { report: earlier };
  const today = dateAt(now, account.timeZone);
  const sentToday = account.reportDates.filter((date) => date === today);
  requireMayReport(sentToday.length);
  requireSomeoneElse(account.id, findReportedMember(tables, body));
  account.reportDates = [...sentToday, today];
  const filed = { id: nextId(tables), createdAt: toIsoTime(now) };
  if (body.id)
    account.sentReports = [...sentReports, { ...filed, sentId: body.id }];
  return { report: filed };
}

/** Blocks and reports. With no moderator to read them, reports are only counted. */
export const SAFETY_ROUTES = {
  "GET /blocks": listBlocks,
  "POST /blocks": block,
  "DELETE /blocks/:userId": unblock,
  "POST /reports": report,
};
