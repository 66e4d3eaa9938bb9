// A `status` is the member's standing in a camp: "active", "banned" or none.
import * as v from "valibot";

import { requireActiveRight } from "../account/ownerRight.js";
import { Refusal } from "../api/refusals.js";
import { withPlainDigits } from "../input/digits.js";
import {
  IdSchema,
  TimeZoneSchema,
  wholeNumberSchema,
} from "../input/fields.js";
import { textSchema } from "../input/text.js";

export const CAMP_NAME_LIMITS = { min: 1, max: 30 };
export const PURPOSE_LIMITS = { max: 30 };
export const DESCRIPTION_LIMITS = { max: 200, isMultiline: true };
export const CAP_LIMITS = { min: 2, max: 200 };
export const MOST_OWNED_CAMPS = 3;
export const CAMP_DEFAULTS = {
  purpose: "",
  description: "",
  isPublic: true,
  memberCap: CAP_LIMITS.max,
};

/** The settings that an owner may change. A camp's zone is fixed at its creation. */
export const CampFieldsSchema = v.object({
  name: textSchema("Name", CAMP_NAME_LIMITS),
  purpose: textSchema("Purpose", PURPOSE_LIMITS),
  description: textSchema("Description", DESCRIPTION_LIMITS),
  isPublic: v.boolean("Must be true or false"),
  memberCap: wholeNumberSchema("Member cap", CAP_LIMITS),
});

export const CampChangeSchema = v.partial(CampFieldsSchema);

export const NewCampSchema = v.pipe(
  v.object({
    ...CampChangeSchema.entries,
    name: CampFieldsSchema.entries.name,
    timeZone: v.nullish(TimeZoneSchema),
    id: v.nullish(IdSchema),
  }),
  v.transform((fields) => ({ ...CAMP_DEFAULTS, ...fields })),
);

// No 0, 1, I, L or O, which are misread.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 10;
const HALF_CODE = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
const DASH = "[-\u2010-\u2015]";
const TOO_LONG = "This is too long for an invite code";

// An ordinary word can look like a code, so one among other text needs a lead-in or its dash.
const CODES_IN_TEXT = [
  `(?:/JOIN/|CODE:?\\s+)(${HALF_CODE}${DASH}?${HALF_CODE})\\b`,
  `\\b(${HALF_CODE}${DASH}${HALF_CODE})\\b`,
].map((pattern) => new RegExp(pattern, "g"));

const LONE_CODE = new RegExp(`^${HALF_CODE}${DASH}?${HALF_CODE}$`, "i");

/** Whether typed text has the shape of a code. Some words have it too. */
export function looksLikeCode(typed) {
  return LONE_CODE.test(withPlainDigits(typed).trim());
}

/** The code in typed or pasted text, as it is stored. */
export function readCode(typed) {
  const text = withPlainDigits(typed).toUpperCase();
  // The last, because the camp's name comes first and can hold anything.
  const found = CODES_IN_TEXT.map((pattern) =>
    [...text.matchAll(pattern)].pop(),
  ).find(Boolean);
  return (found?.[1] ?? text).replace(/[^A-Z0-9]/g, "");
}

/** Reads a code as people type it, in any case or width, or finds it in a pasted invitation or link. */
export const TypedCodeSchema = v.pipe(
  v.string("Invite code must be text"),
  v.maxLength(2000, TOO_LONG),
  v.transform(readCode),
  v.maxLength(64, TOO_LONG),
);

export const JoinSchema = v.object({ inviteCode: v.nullish(TypedCodeSchema) });

export const InviteSchema = v.object({
  inviteCode: v.pipe(TypedCodeSchema, v.nonEmpty("Enter an invite code")),
});

/** A fresh invite code. `randomBelow(n)` gives a whole number from 0 up to n. */
export function newInviteCode(randomBelow) {
  const pick = () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pick).join("");
}

/** A code as it is shown, in two halves. */
export function formatInviteCode(inviteCode) {
  const middle = CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middle)}-${inviteCode.slice(middle)}`;
}

/** Whether a change makes a camp private. It then needs a new code, as any member could have had the old one. */
export function isTurningPrivate({ isPublic }, camp) {
  return isPublic === false && Boolean(camp.isPublic);
}

/** Refuses unless this member may create one more camp. */
export function requireMayCreate({ right, ownedCount, now }) {
  requireActiveRight(right, now);
  if (ownedCount >= MOST_OWNED_CAMPS) throw new Refusal("too_many_camps");
}

/** Refuses unless this member owns the camp, which is enough to read its settings. */
export function requireOwner({ camp, userId }) {
  if (!camp) throw new Refusal("camp_not_found");
  if (camp.ownerId !== userId) throw new Refusal("not_owner");
}

/** Refuses unless this member may edit or close the camp, or ban from it. */
export function requireMayManage({ camp, userId, right, now }) {
  requireOwner({ camp, userId });
  requireActiveRight(right, now);
}

/** Refuses a change of settings that the camp's members don't fit. */
export function requireCapFits({ memberCap }, camp) {
  // An owner's return can leave a camp one over its present cap.
  if (memberCap !== camp.memberCap && memberCap < camp.memberCount) {
    throw new Refusal("cap_too_low", { field: "memberCap" });
  }
}

/** Refuses unless this member may see the camp's name and settings. */
export function requireMaySee({ camp, userId, status, inviteCode }) {
  if (!camp) throw new Refusal("camp_not_found");
  if (status === "banned") throw new Refusal("banned");
  if (status === "active" || camp.ownerId === userId) return;
  if (camp.isHidden) throw new Refusal("camp_not_found");
  if (!camp.isPublic && inviteCode !== camp.inviteCode) {
    throw new Refusal("invite_needed");
  }
}

/** Refuses unless this member may join. Its members and its owner always may, even if it is full. */
export function requireMayJoin({ camp, userId, status, inviteCode }) {
  requireMaySee({ camp, userId, status, inviteCode });
  if (status === "active" || camp.ownerId === userId) return;
  if (camp.memberCount >= camp.memberCap) {
    throw new Refusal("camp_full");
  }
}

/** Refuses unless this member is in the camp. */
export function requireMember({ camp, status }) {
  if (!camp) throw new Refusal("camp_not_found");
  if (status === "banned") throw new Refusal("banned");
  if (status !== "active") throw new Refusal("not_member");
}

/** Whether a camp has neither owner nor members, and so ends. */
export function isAbandoned({ ownerId, memberCount }) {
  return !ownerId && memberCount === 0;
}
