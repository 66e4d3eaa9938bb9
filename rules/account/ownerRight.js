// A right is { userId, productId, expiresAt, isRefunded }, or null for none.
import * as v from "valibot";

import { Refusal } from "../api/refusals.js";
import { LATEST_INSTANT } from "../input/fields.js";
import { DAY, toIsoTime } from "../time/units.js";

export const PRODUCT_DAYS = { owner_1m: 30, owner_1y: 365 };
export const PRODUCT_IDS = Object.keys(PRODUCT_DAYS);

const NOT_A_TRANSACTION = "Must be 1–256 printable ASCII characters";

export const ReceiptSchema = v.object({
  store: v.literal("local", "Must be local"),
  productId: v.picklist(PRODUCT_IDS, "Must be owner_1m or owner_1y"),
  transactionId: v.pipe(
    v.string(NOT_A_TRANSACTION),
    v.regex(/^[ -~]{1,256}$/, NOT_A_TRANSACTION),
  ),
});

function statusOf({ expiresAt, isRefunded }, now) {
  if (isRefunded) return "refunded";
  return expiresAt > now ? "active" : "expired";
}

function isActive(right, now) {
  return Boolean(right) && statusOf(right, now) === "active";
}

/** Refuses unless the right is active. */
export function requireActiveRight(right, now) {
  if (!isActive(right, now)) throw new Refusal("owner_right_needed");
}

/** The right after a purchase, which runs from the later of now and its end. */
export function extendRight(right, { userId, productId, now }) {
  const from = isActive(right, now) ? right.expiresAt : now;
  const expiresAt = Math.min(
    from + PRODUCT_DAYS[productId] * DAY,
    LATEST_INSTANT,
  );
  return { userId, productId, expiresAt, isRefunded: false };
}

/** Whether a receipt still has to be counted. `seen` is its earlier use, if any. */
export function isNewReceipt(seen, userId) {
  if (seen && seen.userId !== userId) throw new Refusal("receipt_used");
  return !seen;
}

/** A right as the API gives it. */
export function describeRight(right, now) {
  if (!right) return null;
  return {
    userId: right.userId,
    productId: right.productId,
    expiresAt: toIsoTime(right.expiresAt),
    status: statusOf(right, now),
  };
}
