import isEqual from "fast-deep-equal";

import { accountChange } from "../../rules/account/account.js";
import { describeFire, findCamps } from "../camps/camps.js";
import { differ, refreshPeople } from "./refreshPeople.js";

const SETTINGS = [
  "name",
  "purpose",
  "description",
  "isPublic",
  "memberCap",
  "inviteCode",
  "ownerId",
  "isHidden",
];

/** Tells a room of its fire, if that has changed or a `footprint` was just left. A new day ends its traces. */
export function announceFire(
  { rooms, roster, now },
  room,
  { footprint, isListStale } = {},
) {
  const fire = describeFire(room.camp, now());
  if (!footprint && !isListStale && isEqual(room.fire, fire)) return;
  if (fire.fireDate !== room.fire.fireDate) room.people.forEach(roster.update);
  room.fire = fire;
  rooms.broadcast(
    room,
    "fire:level",
    footprint ? [footprint.userId] : [],
    (blockedIds) => ({
      campId: room.camp.id,
      ...fire,
      footprint: blockedIds.has(footprint?.userId) ? undefined : footprint,
      isListStale: isListStale || undefined,
    }),
  );
}

/** Reads camps again, and tells their rooms what differs. */
export async function refreshCamps(live, campIds, footprint) {
  const { db, rooms } = live;
  const ids = campIds.filter((id) => rooms.byCampId.has(id));
  const camps = new Map(
    (await findCamps(db, ids)).map((camp) => [camp.id, camp]),
  );
  for (const id of ids) {
    const [room, camp] = [rooms.byCampId.get(id), camps.get(id)];
    if (!room) continue;
    if (!camp) {
      await refreshPeople(
        live,
        [...room.people].map((person) => person.id),
      );
      continue;
    }
    const before = room.camp;
    room.camp = camp;
    if (differ(before, camp, SETTINGS)) {
      rooms.broadcast(room, "account:changed", [], () =>
        accountChange("camp_edited", id),
      );
    }
    announceFire(live, room, {
      footprint,
      isListStale: before.listRevision !== camp.listRevision,
    });
  }
}
