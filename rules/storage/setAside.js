// Text that this version can't use is kept under "set-aside/<document>/<id>".
import { GROWTH } from "./growthDocument.js";
import { IMPORTS } from "./importsDocument.js";
import { CAMP_LOGS_PREFIX } from "./logNames.js";
import {
  ACCOUNT,
  MEADOW,
  OUTBOX,
  PREFERENCES,
  PROFILE,
  SHELF_PREFIX,
  shelfDocument,
  STORAGE_VERSION,
  TIMER,
} from "./storedData.js";

export const SET_ASIDE_PREFIX = "set-aside/";
const STANDBY = "standby-";

/** The name for a set-aside copy of a document. */
export function setAsideName(documentName, id) {
  return `${SET_ASIDE_PREFIX}${documentName}/${id}`;
}

/** Where this version saves a document while a newer version's text is in its place. */
export function standbyName(documentName) {
  return setAsideName(documentName, STANDBY + STORAGE_VERSION);
}

/** Whether a set-aside name is the standby of any version. */
export function isStandby(name) {
  return name.includes(`/${STANDBY}`);
}

/** The name of the document that a set-aside text came from. */
export function originOf(name) {
  return name.slice(SET_ASIDE_PREFIX.length, name.lastIndexOf("/"));
}

/** The document of a name, or undefined if this version has none. */
export function documentNamed(name) {
  if (name.startsWith(SHELF_PREFIX))
    return shelfDocument(name.slice(SHELF_PREFIX.length));
  return [
    PROFILE,
    PREFERENCES,
    TIMER,
    ACCOUNT,
    MEADOW,
    OUTBOX,
    GROWTH,
    IMPORTS,
  ].find((document) => document.name === name);
}

/** Whether a set-aside text may travel in a backup. The account's holds an email address. */
export function belongsInBackup({ name }) {
  if (originOf(name).startsWith(CAMP_LOGS_PREFIX)) return false;
  return ![ACCOUNT, TIMER, MEADOW, OUTBOX, GROWTH, IMPORTS].some(
    (document) => document.name === originOf(name),
  );
}
