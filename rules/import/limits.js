import { MOST_SESSIONS_PER_ACCOUNT } from "../sessions/sessionSync.js";

export const MOST_IMPORT_BYTES = 50_000_000;
export const MOST_IMPORT_ROWS = MOST_SESSIONS_PER_ACCOUNT;
export const TOO_LARGE =
  "A file can have at most 200,000 rows and 50 MB. Export fewer years at a time.";
