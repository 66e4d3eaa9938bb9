// The made-up camps and members of a build with stand-ins, and what they do all day.
import { dateAt } from "../../rules/calendar.js";
import { CAMP_DEFAULTS } from "../../rules/camp.js";
import { hasAddedLog } from "../../rules/firewood.js";
import {
  countOn,
  FRESH_FOR,
  REPORT_EVERY,
  toReport,
} from "../../rules/presence.js";
import { ANIMALS, animalName } from "../../rules/profile.js";
import { SECOND } from "../../rules/time.js";
import {
  addAccount,
  addCamp,
  addFootprint,
  emptyWorld,
  membersOf,
  moveTo,
  names,
} from "./world.js";

// `comments` are the logs that its members add each day.
const CAMPS = [
  {
    name: "Lantern Lake",
    purpose: "Quiet work of any kind",
    size: 7,
    comments: ["Finished the hard chapter", "Slow day, but I came"],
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

function addActor(world, script, now) {
  const place = world.accounts.length;
  const animal = ANIMALS[place % ANIMALS.length];
  const fields = {
    displayName: `Demo ${animalName(animal)}`,
    animal,
    bio: "A made-up member",
    goalMinutes: GOAL_MINUTES,
    script: { ...script, place },
  };
  return addAccount(world, fields, now);
}

/** A world with the sample camps in it. */
export function sampleWorld(now) {
  const world = emptyWorld();
  for (const { size, comments, ...fields } of CAMPS) {
    const actors = Array.from({ length: size }, (_, index) =>
      addActor(world, { comment: comments[index] }, now),
    );
    const camp = addCamp(world, {
      ...CAMP_DEFAULTS,
      ...fields,
      timeZone: "UTC",
      ownerId: actors[0].id,
    });
    for (const actor of actors) moveTo(world, actor, camp.id, now);
  }
  for (let count = 0; count < WANDERER_COUNT; count++) addActor(world, {}, now);
  return world;
}

// Those without a camp join the visitor's own, so that its owner has members to manage.
function wanderIn(world, actor, now) {
  const camp = world.camps.find(
    (each) =>
      each.isPublic &&
      world.accounts.some(({ id, script }) => id === each.ownerId && !script) &&
      !names(each.bans, actor.id) &&
      membersOf(world, each).length < each.memberCap,
  );
  if (camp) moveTo(world, actor, camp.id, now);
}

function act(world, actor, now) {
  const { place, comment } = actor.script;
  const state = ROUTINE[(Math.floor(now / BEAT) + place * 3) % ROUTINE.length];
  const minutes = (comment ? GOAL_MINUTES : 0) + place * 4;
  const today = dateAt(now, actor.timeZone);

  if (comment && !hasAddedLog(actor.lastLogDate, today)) {
    const log = { date: today, comment, minutesThatDay: minutes };
    addFootprint(world, actor, { ...log, goalMinutes: GOAL_MINUTES }, now);
  }

  const { report } = actor;
  if (report?.state === state && now < report.reportedAt + REPORT_EVERY) return;
  const isSameDay =
    report && dateAt(report.reportedAt, actor.timeZone) === today;
  const todayMinutes = isSameDay
    ? countOn(report, Math.min(now - report.reportedAt, FRESH_FOR))
    : minutes;
  actor.report = toReport({ state, todayMinutes, isLeaving: !state }, now);
}

/** Has each scripted member work, rest, come, go and add their log, as the time says. */
export function playScript(world, now) {
  for (const actor of world.accounts.filter(({ script }) => script)) {
    if (!actor.campId) wanderIn(world, actor, now);
    if (actor.campId) act(world, actor, now);
  }
}
