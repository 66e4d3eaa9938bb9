import { BACKUP_MIGRATIONS } from "../storage/migrations.js";

export const BACKUP_FORMAT = "focus-camp";
export const BACKUP_VERSION = 1 + BACKUP_MIGRATIONS.length;
/** For writing and reading alike: about the longest text that JavaScript can hold. */
export const MOST_BACKUP_BYTES = 500_000_000;
/** What a decoder leaves in place of bytes that aren't UTF-8. */
export const UNDECODABLE = "\ufffd";

/** A file that can't be written or restored. Its message is the cause, in words for a member. */
export class BackupError extends Error {}
