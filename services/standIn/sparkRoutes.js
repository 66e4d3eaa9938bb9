// A footprint keeps its `sparks`, those taken back too, so they go when it does.
import {
  pageOfOwnFootprints,
  requireMaySpark,
  SPARKS_AT_ONCE,
} from "../../rules/firewood/sparks.js";
import { toIsoTime } from "../../rules/time/units.js";
import {
  findCampOfLog,
  findFootprint,
  getAccount,
  names,
  standingIn,
} from "./tables.js";

const sparksOn = (footprint) => footprint.sparks ?? [];

function areParted(one, other) {
  return names(one.blocks, other.id) || names(other.blocks, one.id);
}

function isBannedFrom(tables, footprint, userId) {
  return names(findCampOfLog(tables, footprint).bans, userId);
}

function ownFootprints({ tables, account }) {
  return tables.footprints.filter(({ userId }) => userId === account.id);
}

/** A member's spark on a footprint, even if they took it back. */
export function findSpark(footprint, userId) {
  return sparksOn(footprint).find((spark) => spark.userId === userId);
}

/** Adds a member's first spark on a footprint. One across a block is never told. */
export function addSpark(tables, footprint, sender, now) {
  const spark = {
    id: `${footprint.id}:${sender.id}`,
    userId: sender.id,
    createdAt: toIsoTime(now),
    isTakenBack: false,
    isTold: areParted(sender, getAccount(tables, footprint.userId)),
  };
  footprint.sparks = [...sparksOn(footprint), spark];
}

/** A footprint as a viewer gets it in a camp's list. */
export function withOwnSpark(footprint, viewer) {
  const spark = findSpark(footprint, viewer.id);
  return spark && !spark.isTakenBack
    ? { ...footprint, isSparked: true }
    : footprint;
}

function receivedOn({ tables, account }, footprint) {
  if (isBannedFrom(tables, footprint, account.id)) return [];
  return sparksOn(footprint).flatMap((spark) => {
    const sender = tables.accounts.find(({ id }) => id === spark.userId);
    if (!sender || spark.isTakenBack || areParted(sender, account)) return [];
    if (isBannedFrom(tables, footprint, sender.id)) return [];
    const { displayName, animal, scarf } = sender;
    const { id: footprintId, campId, date, comment } = footprint;
    const log = { footprintId, campId, date, comment };
    return { ...spark, ...log, displayName, animal, scarf };
  });
}

/** Every spark that was ever sent to the caller. */
export function sparksSentTo(call) {
  return ownFootprints(call).flatMap(sparksOn);
}

/** The sparks that the caller hasn't been told of, oldest first. */
export function untoldSparks(call) {
  return ownFootprints(call)
    .flatMap((footprint) => receivedOn(call, footprint))
    .filter(({ isTold }) => !isTold)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

function changeSpark(call, isTakenBack) {
  const { tables, account, params, now } = call;
  const log = findFootprint(tables, params.id);
  const footprint = log && !isBannedFrom(tables, log, log.userId) ? log : null;
  requireMaySpark({ ...standingIn(call, footprint?.campId), footprint });
  const spark = findSpark(footprint, account.id);
  if (spark) spark.isTakenBack = isTakenBack;
  else if (!isTakenBack) addSpark(tables, footprint, account, now);
  return {};
}

function markTold(call) {
  for (const spark of sparksSentTo(call))
    spark.isTold ||= call.body.ids.includes(spark.id);
  return {};
}

function readOwnFootprints(call) {
  const { cursor } = call.query;
  const page = pageOfOwnFootprints(
    ownFootprints(call).filter(({ date }) => !cursor || date < cursor),
  );
  const footprints = page.footprints.map((footprint) => ({
    ...footprint,
    scarf: call.account.scarf,
    campName: findCampOfLog(call.tables, footprint).name,
    sparks: receivedOn(call, footprint),
  }));
  return { ...page, footprints };
}

/** Sparks, and a member's own footprints with those that they got. */
export const SPARK_ROUTES = {
  "PUT /firewood/:id/spark": (call) => changeSpark(call, false),
  "DELETE /firewood/:id/spark": (call) => changeSpark(call, true),
  "GET /me/sparks": (call) => ({
    sparks: untoldSparks(call).slice(0, SPARKS_AT_ONCE),
  }),
  "POST /me/sparks/told": markTold,
  "GET /me/footprints": readOwnFootprints,
};
