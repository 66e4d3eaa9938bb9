// What the live side does by the clock, with no request to prompt it.
import { FRESH_FOR } from "../../rules/presence/presence.js";
import { dateAt } from "../../rules/time/calendar.js";
import { findCampIdsToRecount, recountCampById } from "../camps/recount.js";
import { chunksOf } from "../database/chunks.js";
import { isOurs } from "./people.js";
import { announceFire, refreshCamps } from "./refreshCamps.js";
import { isNew, refreshPeople, refreshTraces } from "./refreshPeople.js";

// Those for whom a change is unlikely are read again in one review of so many, in case word of it was lost.
const REVIEWS_PER_SECOND_LOOK = 8;

/** Whether a review reads a person again. The server that they lately checked in on does that for all. */
function isDueForReview(person, { round, at, mayHaveChanged }) {
  const { id, room, checkIn, account, sockets } = person;
  const hasTurn = (id.charCodeAt(0) + round) % REVIEWS_PER_SECOND_LOOK === 0;
  if (isOurs(person))
    return mayHaveChanged || hasTurn || !account || [...sockets].some(isNew);
  if (!room) return false;
  return hasTurn || !checkIn || checkIn.checkedInAt + FRESH_FOR <= at;
}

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
  await reviewWhere(live, signal, () => true);
}

/** Catches what no one announced: a moderator's SQL, or a message lost between servers. */
export async function review(live, signal, round) {
  const mayHaveChanged = await live.mayHaveOutsideWrites();
  const at = live.now();
  return reviewWhere(live, signal, (person) =>
    isDueForReview(person, { round, at, mayHaveChanged }),
  );
}

async function reviewWhere(live, signal, isDue) {
  const { db, people, rooms, inTurn, now } = live;
  await inTurn(people.forgetDesertedCamps);
  const due = [...people.byId.values()].filter(isDue);
  for (const userIds of chunksOf(due.map(({ id }) => id)))
    await inTurn(() => refreshPeople(live, userIds));
  for (const campIds of chunksOf([...rooms.byCampId.keys()]))
    await inTurn(() => refreshCamps(live, campIds));
  for (const campId of await findCampIdsToRecount(db, now())) {
    if (signal.aborted) return;
    await recountCampById(live, campId);
    await inTurn(() => refreshCamps(live, [campId]));
  }
}
