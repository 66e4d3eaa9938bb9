// The made-up camps and members of a build with stand-ins, and what they do all day.
import { ANIMALS, animalName } from "../../rules/account/profile.js";
import { CAMP_DEFAULTS } from "../../rules/camps/camp.js";
import { hasAddedLog } from "../../rules/firewood/firewood.js";
import {
  countOn,
  FRESH_FOR,
  CHECK_IN_EVERY,
  toCheckIn,
} from "../../rules/presence/presence.js";
import { dateAt } from "../../rules/time/calendar.js";
import { DAY, SECOND, toIsoTime } from "../../rules/time/units.js";
import { addSpark, findSpark } from "./sparkRoutes.js";
import {
  addAccount,
  addCamp,
  addFootprint,
  emptyTables,
  membersOf,
  moveTo,
  names,
} from "./tables.js";

// `comments` are the logs that its members add each day. The last `earlyBirds` of
// them have always worked and gone already. `lateComments` were left last night, by
// whoever had added no log that day.
const CAMPS = [
  {
    name: "Lantern Lake",
    purpose: "Quiet work of any kind",
    size: 7,
    litNights: 400,
    totalLogs: 2600,
    comments: ["Finished the hard chapter", "Slow day, but I came"],
    lateComments: ["Rough day, small win", "Last one up. Goodnight, all"],
  },
  {
    name: "Early Pines",
    purpose: "An hour before breakfast",
    size: 6,
    earlyBirds: 5,
    litNights: 34,
    totalLogs: 196,
    comments: ["Done before the kettle boiled"],
  },
  {
    name: "Owl Hours",
    purpose: "For those who work late",
    size: 4,
    litNights: 12,
    totalLogs: 28,
    comments: [],
    lateComments: ["Left the fire warm for you", "One more page, then bed"],
  },
  { name: "Essay Orchard", purpose: "Writing", size: 3, comments: [] },
  {
    name: "Pocket Clearing",
    purpose: "A pair, and so full",
    size: 2,
    memberCap: 2,
    comments: ["One more page than yesterday"],
  },
];
const WANDERER_COUNT = 2;
const BEAT = 20 * SECOND;
// What a member does on each beat. On null they are away.
const ROUTINE = [...Array(7).fill("focus"), "break", "break", "idle", null];
const GOAL_MINUTES = 60;
// How long after a visitor's log each of a camp's first members sparks it.
const SPARK_DELAYS = [6 * SECOND, 90 * SECOND];

function addActor(tables, script, now) {
  const place = tables.accounts.length;
  const animal = ANIMALS[place % ANIMALS.length];
  const fields = {
    displayName: `Demo ${animalName(animal)}`,
    animal,
    bio: "A made-up member",
    goalMinutes: GOAL_MINUTES,
    script: { ...script, place },
  };
  return addAccount(tables, fields, now);
}

/** Tables with the sample camps in them. */
export function sampleTables(now) {
  const tables = emptyTables();
  for (const {
    size,
    earlyBirds = 0,
    comments,
    lateComments = [],
    ...fields
  } of CAMPS) {
    const actors = Array.from({ length: size }, (_, index) =>
      addActor(
        tables,
        {
          comment: comments[index],
          lateComment: lateComments[index],
          sparkDelay: SPARK_DELAYS[index],
          isEarlyBird: index >= size - earlyBirds,
        },
        now,
      ),
    );
    const camp = addCamp(tables, {
      ...CAMP_DEFAULTS,
      ...fields,
      timeZone: "UTC",
      ownerId: actors[0].id,
    });
    for (const actor of actors) moveTo(tables, actor, camp.id, now);
  }
  for (let count = 0; count < WANDERER_COUNT; count++)
    addActor(tables, {}, now);
  return tables;
}

// Those without a camp join the visitor's own, so that its owner has members to manage.
function wanderIn(tables, actor, now) {
  const camp = tables.camps.find(
    (each) =>
      each.isPublic &&
      tables.accounts.some(
        ({ id, script }) => id === each.ownerId && !script,
      ) &&
      !names(each.bans, actor.id) &&
      membersOf(tables, each).length < each.memberCap,
  );
  if (camp) moveTo(tables, actor, camp.id, now);
}

function addDailyLog(tables, actor, comment, at) {
  const date = dateAt(at, actor.timeZone);
  if (!comment || hasAddedLog(actor.lastLogDate, date)) return;
  const minutesThatDay = GOAL_MINUTES + actor.script.place * 4;
  addFootprint(
    tables,
    actor,
    { date, comment, minutesThatDay, goalMinutes: GOAL_MINUTES },
    at,
  );
}

function answerVisitors(tables, actor, now) {
  const { sparkDelay } = actor.script;
  if (!sparkDelay) return;
  const dueBy = toIsoTime(now - sparkDelay);
  for (const { id } of tables.accounts.filter(({ script }) => !script)) {
    const log = tables.footprints.find(({ userId }) => userId === id);
    const isDue = log?.campId === actor.campId && log.createdAt <= dueBy;
    if (isDue && !findSpark(log, actor.id)) addSpark(tables, log, actor, now);
  }
}

function act(tables, actor, now) {
  const { place, comment, isEarlyBird } = actor.script;
  const state = ROUTINE[(Math.floor(now / BEAT) + place * 3) % ROUTINE.length];
  const minutes = (comment ? GOAL_MINUTES : 0) + place * 4;
  const today = dateAt(now, actor.timeZone);

  addDailyLog(tables, actor, comment, now);
  answerVisitors(tables, actor, now);

  if (isEarlyBird) {
    actor.seenDate = today;
    return;
  }

  const { checkIn } = actor;
  if (checkIn?.state === state && now < checkIn.checkedInAt + CHECK_IN_EVERY)
    return;
  const isSameDay =
    checkIn && dateAt(checkIn.checkedInAt, actor.timeZone) === today;
  const todayMinutes = isSameDay
    ? countOn(checkIn, Math.min(now - checkIn.checkedInAt, FRESH_FOR))
    : minutes;
  actor.checkIn = toCheckIn({ state, todayMinutes, isLeaving: !state }, now);
}

/** Has each scripted member work, rest, come, go, add their log and spark a visitor's, as the time says. */
export function playScript(tables, now) {
  const actors = tables.accounts.filter(({ script }) => script);
  // Before today's, since footprints are kept newest first.
  for (const actor of actors)
    addDailyLog(tables, actor, actor.script.lateComment, now - DAY);
  for (const actor of actors) {
    if (!actor.campId) wanderIn(tables, actor, now);
    if (actor.campId) act(tables, actor, now);
  }
}
