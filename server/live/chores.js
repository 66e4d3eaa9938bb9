// What the live side does by the clock, with no request to prompt it.
import { dateAt } from "../../rules/time/calendar.js";
import { findCampIdsToRecount, recountCampById } from "../camps/recount.js";
import { chunksOf } from "../database/chunks.js";
import { announceFire, refreshCamps } from "./refreshCamps.js";
import { refreshPeople, refreshTraces } from "./refreshPeople.js";

/** Lets old check-ins run out, and puts a fire out at its camp's midnight. */
export function tick(live) {
  const { people, rooms, now } = live;
  people.expireCheckIns();
  for (const room of rooms.byCampId.values()) {
    if (room.fire.fireDate !== dateAt(now(), room.camp.timeZone))
      announceFire(live, room);
  }
}

/** Follows a time of not hearing the other servers, in which a member may have come and gone. */
export async function closeGap(live, signal) {
  const camps = [...live.rooms.byCampId.values()].map(({ camp }) => camp);
  for (const chunk of chunksOf(camps))
    await live.inTurn(() => refreshTraces(live, chunk));
  await review(live, signal);
}

/** Catches what no one announced: a moderator's SQL, or a message lost between servers. */
export async function review(live, signal) {
  const { db, people, rooms, inTurn, now } = live;
  await inTurn(people.forgetDesertedCamps);
  for (const userIds of chunksOf([...people.byId.keys()]))
    await inTurn(() => refreshPeople(live, userIds));
  for (const campIds of chunksOf([...rooms.byCampId.keys()]))
    await inTurn(() => refreshCamps(live, campIds));
  for (const campId of await findCampIdsToRecount(db, now())) {
    if (signal.aborted) return;
    await recountCampById(live, campId);
    await inTurn(() => refreshCamps(live, [campId]));
  }
}
