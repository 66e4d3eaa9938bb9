// The one path by which a change to an account reaches its sockets and its camp,
// whether it was made here, on another server or by a moderator: read the
// account again, and act on what differs.
import isEqual from "fast-deep-equal";

import { accountChange } from "../../rules/account/account.js";
import {
  CARD_FIELDS,
  PROFILE_FIELD_NAMES,
} from "../../rules/account/profile.js";
import { leavesTraces, NEVER_SEEN } from "../../rules/presence/traces.js";
import { publicCard } from "../accounts/users.js";
import { describeFire, findCamp, findCamps } from "../camps/camps.js";
import { findStatus } from "../camps/memberships.js";
import { findValidTokens, loadAccounts } from "./loadAccounts.js";
import { isOurs, NO_ONE } from "./people.js";
import { send } from "./rooms.js";
import { loadSeenAccounts } from "./seenDates.js";

const CARD_COLUMNS = [
  ...Object.keys(CARD_FIELDS),
  "isNameHidden",
  "isBioHidden",
];
const RIGHT_FIELDS = ["expiresAt", "isRefunded"];

export const isNew = ({ data }) => !data.isAdmitted;
const awaitsMarks = (socket) => isNew(socket) && socket.data.wantsMarks;

export function differ(before, after, fields) {
  return fields.some((field) => before?.[field] !== after[field]);
}

function dismiss(socket, reason) {
  send(socket, "account:changed", accountChange(reason));
  socket.disconnect(true);
}

async function findCampChange(db, { id, account: before }, after) {
  if (!before || !after || before.campId === after.campId) return null;
  if (after.campId) return accountChange("joined", after.campId);
  const { campId } = before;
  if (!(await findCamp(db, campId)))
    return accountChange("camp_closed", campId);
  const isBanned = (await findStatus(db, campId, id)) === "banned";
  return accountChange(isBanned ? "banned" : "left", campId);
}

/** Gives the sockets that now need their camp's whole list. */
function applyAccount(
  { people, rooms, roster, now, shareChange },
  person,
  { account, camp, campChange, sockets, marks },
) {
  const before = person.account;
  const haveBlocksChanged = !isEqual(before?.blockedIds, account.blockedIds);
  const notices = [
    campChange,
    differ(before, account, PROFILE_FIELD_NAMES) &&
      accountChange("profile_edited"),
    differ(before, account, RIGHT_FIELDS) &&
      accountChange("owner_right_changed"),
    haveBlocksChanged && accountChange("blocks_changed"),
  ].filter(Boolean);
  const hasMoved = person.room?.camp.id !== camp?.id;

  // An unchanged account keeps its objects, which spares the garbage collector.
  if (
    !before ||
    notices.length > 0 ||
    differ(before, account, ["timeZone", ...CARD_COLUMNS])
  ) {
    // The other servers leave it to us to notice a moderator's change.
    if (before && isOurs(person))
      shareChange({ kind: "account", userId: person.id });
    if (differ(before, account, CARD_COLUMNS))
      person.card = publicCard(account);
    people.setAccount(person, account);
    person.blockedIds =
      account.blockedIds.length > 0 ? new Set(account.blockedIds) : NO_ONE;
  }
  if (hasMoved) {
    roster.hide(person);
    rooms.leave(person);
    if (camp) rooms.enter(person, camp, describeFire(camp, now()));
  }
  // The date that this server has noted may not be stored yet.
  if (!leavesTraces(account.appearMode)) person.seenDate = NEVER_SEEN;
  else if (hasMoved || account.seenDate > person.seenDate)
    person.seenDate = account.seenDate;
  roster.update(person);

  const needingList = sockets.filter(
    (socket) => isNew(socket) || hasMoved || haveBlocksChanged,
  );
  for (const socket of sockets) {
    if (!isNew(socket))
      notices.forEach((notice) => send(socket, "account:changed", notice));
    else if (awaitsMarks(socket) && marks)
      send(socket, "connection:marks", marks);
    socket.data.isAdmitted = true;
  }
  return needingList;
}

function loadNewcomersMarks({ loadMarks }, entries, { accounts, camps }) {
  const pairs = entries
    .filter(({ sockets }) => sockets.some(awaitsMarks))
    .map(({ person: { id } }) => [id, camps.get(accounts.get(id)?.campId)]);
  return loadMarks(new Map(pairs));
}

/** The accounts' camps that have a room here or need one, as a Map by id. */
async function loadCamps({ db, rooms, people }, accounts) {
  const ids = new Set();
  for (const { id, campId } of accounts.values()) {
    const person = people.byId.get(id);
    if (rooms.byCampId.has(campId) || (campId && person && isOurs(person)))
      ids.add(campId);
  }
  const known = [...ids]
    .map((id) => rooms.byCampId.get(id)?.camp)
    .filter(Boolean);
  const loaded = await findCamps(
    db,
    [...ids].filter((id) => !rooms.byCampId.has(id)),
  );
  return new Map([...known, ...loaded].map((camp) => [camp.id, camp]));
}

/** Meets the members of some camps who came before this server had a room for them. */
export async function refreshTraces(live, camps) {
  for (const account of await loadSeenAccounts(live, camps)) {
    const camp = camps.find(({ id }) => id === account.campId);
    if (!camp || account.isSuspended) continue;
    const person = live.people.meet(account.id);
    if (!person.account || (!person.room && person.sockets.size === 0))
      applyAccount(live, person, { account, camp, sockets: [] });
  }
}

export async function refreshPeople(live, userIds) {
  const { db, people, rooms } = live;
  // A socket that connects from here on has a refresh of its own coming.
  const entries = userIds
    .map((id) => people.byId.get(id))
    .filter(Boolean)
    .map((person) => ({ person, sockets: [...person.sockets] }));
  if (entries.length === 0) return;

  const accounts = await loadAccounts(
    db,
    entries.map(({ person }) => person.id),
  );
  const hashes = entries.flatMap(({ sockets }) =>
    sockets.map(({ data }) => data.tokenHash),
  );
  const validTokens = await findValidTokens(db, hashes);
  const camps = await loadCamps(live, accounts);
  for (const entry of entries) {
    entry.campChange = await findCampChange(
      db,
      entry.person,
      accounts.get(entry.person.id),
    );
  }
  const newCamps = [...camps.values()].filter(
    ({ id }) => !rooms.byCampId.has(id),
  );
  const marks = await loadNewcomersMarks(live, entries, { accounts, camps });
  await refreshTraces(live, newCamps);

  const newcomers = [];
  for (const { person, sockets, campChange } of entries) {
    if (people.byId.get(person.id) !== person) continue;
    const account = accounts.get(person.id);
    if (!account || account.isSuspended) {
      if (isOurs(person))
        live.shareChange({ kind: "account", userId: person.id });
      for (const socket of person.sockets)
        dismiss(socket, account ? "suspended" : "signed_out");
      people.forget(person);
      continue;
    }
    for (const socket of sockets) {
      if (!validTokens.has(socket.data.tokenHash))
        dismiss(socket, "signed_out");
    }
    const needingList = applyAccount(live, person, {
      account,
      campChange,
      marks: marks.get(person.id),
      camp: camps.get(account.campId),
      sockets: sockets.filter(({ connected }) => connected),
    });
    for (const socket of needingList) newcomers.push({ socket, person });
  }
  live.roster.admit(newcomers);
}
