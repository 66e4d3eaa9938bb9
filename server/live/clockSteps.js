// A clock that is set ahead can't be told from time passing, so fires go out and
// check-ins run out. If it is then set back, this undoes what the false time did.
import { dateAt } from "../../rules/time/calendar.js";
import { MINUTE, SECOND } from "../../rules/time/units.js";
import { markMistimedFires } from "../camps/recount.js";
import { redateLogs } from "../firewood/redateLogs.js";
import { closeGap } from "./chores.js";

const SMALLEST_STEP = 5 * SECOND;
// A clock that is put right by hand may end up this far from where it was.
const SAME_CLOCK = 5 * MINUTE;

function shifted(checkIn, step) {
  // A missing time stays missing, and a leaver's `expiresAt` stays 0.
  const shift = (time) => time && time + step;
  return {
    ...checkIn,
    checkedInAt: shift(checkIn.checkedInAt),
    expiresAt: shift(checkIn.expiresAt),
    focusEndsAt: shift(checkIn.focusEndsAt),
    turns: checkIn.turns?.map((turn) => ({
      ...turn,
      from: shift(turn.from),
      until: shift(turn.until),
    })),
  };
}

function bringPeopleBack({ people, now }, step) {
  for (const person of people.byId.values()) {
    const { checkIn, room } = person;
    const today = room && dateAt(now(), room.camp.timeZone);
    if (room && person.seenDate > today) person.seenDate = today;
    const isAhead = checkIn?.checkedInAt > now();
    people.setCheckIn(person, isAhead ? shifted(checkIn, step) : checkIn);
  }
}

async function bringSeenDatesBack({ db, write, now }) {
  const at = now();
  const latest = await db
    .selectFrom("memberships")
    .innerJoin("camps", "camps.id", "campId")
    .select(["campId", "timeZone", "seenDate"])
    .distinct()
    .where("seenDate", ">=", dateAt(at, "UTC"))
    .execute();
  for (const { campId, timeZone, seenDate } of latest) {
    const today = dateAt(at, timeZone);
    if (seenDate <= today) continue;
    await write((trx) =>
      trx
        .updateTable("memberships")
        .set({ seenDate: today })
        .where("campId", "=", campId)
        .where("seenDate", "=", seenDate)
        .execute(),
    );
  }
}

/** Gives two chores: `notice`, due just before check-ins are let run out, and `repair`. */
export function watchClock(live, checkIns, signal) {
  const { people, now } = live;
  // Only a step of the clock changes this.
  const readOffset = () => now() - performance.now();
  let offset = readOffset();
  /** The check-ins from before a step ahead, by account, until they would have run out. */
  const kept = new Map();
  /** What is still to be put right. The clock may have gone back while the server was stopped. */
  const repairs = [markMistimedFires];

  /** The offsets that the clock has stepped ahead from. */
  const leftOffsets = [];

  // Any other step back may be the mistake, and the logs before it true.
  const hasReturned = () =>
    leftOffsets.some((left) => Math.abs(left - offset) < SAME_CLOCK);

  function keepCheckIns() {
    for (const [userId, checkIn] of checkIns.list()) {
      if (!kept.has(userId))
        kept.set(userId, { checkIn, endsAt: checkIn.expiresAt - offset });
    }
  }

  function dropOutdated() {
    for (const [userId, { checkIn, endsAt }] of kept) {
      const latest = people.byId.get(userId)?.checkIn ?? checkIn;
      if (latest !== checkIn || endsAt <= performance.now())
        kept.delete(userId);
    }
  }

  function notice() {
    const step = readOffset() - offset;
    dropOutdated();
    if (step > SMALLEST_STEP) {
      keepCheckIns();
      leftOffsets.push(offset);
    }
    offset += step;
    if (step > -SMALLEST_STEP) return;
    checkIns.takeNewer([...kept].map(([id, { checkIn }]) => [id, checkIn]));
    bringPeopleBack(live, step);
    if (hasReturned()) repairs.push(() => redateLogs(live, step));
    repairs.push(markMistimedFires, bringSeenDatesBack, closeGap);
  }

  async function repair() {
    while (repairs.length > 0 && !signal.aborted) {
      await repairs[0](live, signal);
      repairs.shift();
    }
  }

  return { notice, repair };
}
