import { requireMayJoin } from "../../rules/camps/camp.js";
import { findCampOf, lockCamps } from "./camps.js";
import { clearStatus, findStatus, setStatus } from "./memberships.js";
import { recountCamp } from "./recount.js";

/**
 * Moves a locked account into a camp and out of its last one.
 * Gives the `camp`, and the `campIds` that changed.
 */
export async function enterCamp(trx, { campId, userId, inviteCode, now }) {
  const last = await findCampOf(trx, userId);
  const campIds = last ? [campId, last.id] : [campId];
  const camps = await lockCamps(trx, campIds);
  const camp = camps.find(({ id }) => id === campId);
  const status = await findStatus(trx, campId, userId);
  requireMayJoin({ camp, userId, status, inviteCode });
  if (status === "active") return { camp, campIds: [] };

  const left = camps.find(({ id }) => id !== campId);
  if (left) {
    await clearStatus(trx, { campId: left.id, userId, status: "active" });
    await recountCamp(trx, left, now());
  }
  await setStatus(trx, { campId, userId, status: "active", now: now() });
  return { camp: await recountCamp(trx, camp, now()), campIds };
}
