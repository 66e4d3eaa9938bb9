import * as v from "valibot";

import { TimeZoneSchema } from "../input/fields.js";
import { cleanText } from "../input/text.js";
import { ProfileFieldsSchema } from "./profile.js";

/** At least `min` characters, and no more bytes than bcrypt reads. */
export const PASSWORD_LIMITS = { min: 8, mostBytes: 72 };
const NOT_AN_EMAIL = "Enter an email address, such as fox@example.com";

export const EmailSchema = v.pipe(
  v.string(NOT_AN_EMAIL),
  v.transform((text) => cleanText(text.normalize("NFKC")).toLowerCase()),
  v.check(
    (email) => email.length <= 254 && /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email),
    NOT_AN_EMAIL,
  ),
);

const PasswordSchema = v.pipe(
  v.string("Password must be text"),
  v.normalize("NFC"),
  v.nonEmpty("Enter your password"),
  v.maxBytes(
    PASSWORD_LIMITS.mostBytes,
    "Password is too long: 72 bytes at most, which is 72 plain letters or 24 Japanese ones",
  ),
);

const NewPasswordSchema = v.pipe(
  PasswordSchema,
  v.minLength(
    PASSWORD_LIMITS.min,
    `Password needs at least ${PASSWORD_LIMITS.min} characters`,
  ),
);

export const CredentialsSchema = v.object({
  email: EmailSchema,
  password: PasswordSchema,
});

export const RegistrationSchema = v.object({
  email: EmailSchema,
  password: NewPasswordSchema,
  profile: v.nullish(
    v.partial(v.object(ProfileFieldsSchema.entries, "Must be an object")),
    {},
  ),
  timeZone: v.nullish(TimeZoneSchema, "UTC"),
});

/** What the app asks of someone who makes an account. A blank name means `defaultName`. */
export function newAccountSchema(defaultName) {
  const { displayName, animal } = ProfileFieldsSchema.entries;
  return v.object({
    displayName: v.pipe(
      v.string(),
      v.transform((typed) => cleanText(typed) || defaultName),
      displayName,
    ),
    animal,
    email: EmailSchema,
    password: NewPasswordSchema,
  });
}

export const PasswordChangeSchema = v.object({
  currentPassword: PasswordSchema,
  newPassword: NewPasswordSchema,
});

const CHANGE_MESSAGES = {
  joined: "You joined a camp",
  left: "You left your camp",
  banned: "The owner has removed you from the camp",
  camp_closed: "The camp has closed",
  camp_edited: "The camp's settings have changed",
  profile_edited: "Your profile has changed",
  blocks_changed: "Your blocked list has changed",
  owner_right_changed: "Your owner right has changed",
  suspended: "This account is suspended",
  signed_out: "You have been signed out",
};
export const ACCOUNT_CHANGE_REASONS = Object.keys(CHANGE_MESSAGES);

/** The `account:changed` message for a reason, and the camp that it concerns. */
export function accountChange(reason, campId = null) {
  return { reason, message: CHANGE_MESSAGES[reason], campId };
}
