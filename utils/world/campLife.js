import { HEARTH } from "../../constants/meadow";
import { advanceCeremony, createCeremony } from "./ceremony";
import { roam, seatMembers } from "./seating";
import { SPOTS } from "./spots";
import { farAway, isAt, walkOn } from "./walking";

const FIRST_ROAM_MS = 12_000;
const ROAM_MS = 6000;
const POSE_MS = 150_000;
const FIRE_WATCHING_DISTANCE = 100;
const STOKING_PLACE = { x: HEARTH.radiusX + 7, y: 4 };

const POSES = {
  focus: ["read", "write", "type"],
  break: ["tea", "nap"],
  idle: ["idle"],
};

/** A steady number from 0 up to 1 for a member, so that no two move in step. */
function temperOf(key) {
  return (
    [...key].reduce(
      (sum, letter) => (sum * 131 + letter.codePointAt(0) * 7919) % 9973,
      7,
    ) / 9973
  );
}

function restingLook({ x, member, temper }, now) {
  const poses = POSES[member.state];
  const facesFire = Math.abs(x) < FIRE_WATCHING_DISTANCE;
  return {
    pose: poses[Math.floor(now / POSE_MS + temper * 6) % poses.length],
    facing: (facesFire ? x < 0 : temper < 0.5) ? 1 : -1,
  };
}

// Keeping an unchanged walker the same object spares it a render.
function withChanges(walker, changes) {
  return Object.keys(changes).every((name) => walker[name] === changes[name])
    ? walker
    : { ...walker, ...changes };
}

function stokingPlaceFor(spot) {
  return { x: Math.sign(spot.x) * STOKING_PLACE.x, y: STOKING_PLACE.y };
}

export function createCampLife({ logs, fireLevel }, now) {
  return {
    seats: new Map(),
    walkers: new Map(),
    ceremony: createCeremony(logs),
    shownLevel: fireLevel,
    roamsAt: now + FIRST_ROAM_MS,
    wakesAt: null,
  };
}

function advanceWalkers(
  earlier,
  seats,
  current,
  { members, view, isStill },
  now,
) {
  const walkers = new Map();
  const isOpening = earlier.size === 0;

  for (const member of members.filter(({ key }) => seats.has(key))) {
    const spot = SPOTS[seats.get(member.key)];
    const isBearer =
      current?.hasBearer && current.log.userId === member.userId && !isStill;
    const known = earlier.get(member.key) ?? {
      ...(isOpening ? spot : farAway(spot, view)),
      leg: null,
      facing: 1,
      temper: temperOf(member.key),
    };
    const walker = walkOn(
      withChanges(known, { member, isLeaving: false }),
      isBearer ? stokingPlaceFor(spot) : spot,
      { view, now, isStill, pace: isBearer ? "carrying" : "strolling" },
    );
    const look = walker.leg
      ? { pose: isBearer ? "carry" : "walk" }
      : { ...restingLook(walker, now), ...(isBearer && { pose: "idle" }) };
    walkers.set(
      member.key,
      withChanges(walker, { ...look, isSettled: !walker.leg && !isBearer }),
    );
  }

  for (const [key, known] of earlier) {
    if (walkers.has(key)) continue;
    const walker = walkOn(known, farAway(known, view), {
      view,
      now,
      isStill,
      pace: "leaving",
    });
    if (walker.leg)
      walkers.set(
        key,
        withChanges(walker, {
          pose: "walk",
          isLeaving: true,
          isSettled: false,
        }),
      );
  }
  return walkers;
}

/**
 * The camp as it is `now`: who sits where, who is walking, and which log is
 * being added. It next needs advancing at `wakesAt`, or when `scene` changes.
 */
export function advanceCampLife(life, scene, now, random) {
  const { members, logs, fireLevel, isNight, view, isStill, isPaused } = scene;
  const isRoamDue = now >= life.roamsAt && !isPaused;
  const seated = seatMembers(life.seats, members, isNight);
  const seats =
    isRoamDue && !isStill && !life.ceremony.current
      ? roam(seated, members, { isNight, view, random })
      : seated;
  const roamsAt = isRoamDue ? now + ROAM_MS : life.roamsAt;

  function isOnTheWay(userId) {
    const key = members.find((member) => member.userId === userId)?.key;
    if (isStill || !seats.has(key)) return false;
    const walker = life.walkers.get(key);
    return (
      !walker ||
      walker.leg?.endsAt > now ||
      !isAt(walker, stokingPlaceFor(SPOTS[seats.get(key)]))
    );
  }

  const myUserId = members.find(({ isMe }) => isMe)?.userId;
  const ceremony = advanceCeremony(life.ceremony, {
    logs,
    myUserId,
    isOnTheWay,
    isPaused,
    now,
  });
  const walkers = advanceWalkers(
    life.walkers,
    seats,
    ceremony.current,
    scene,
    now,
  );
  const isCarried = ceremony.current?.phase === "carried";

  // A bearer who got there unseen has no leg whose end would wake the ceremony.
  const hasArrived =
    isCarried && ![...walkers.values()].some(({ pose }) => pose === "carry");
  const wakings = [
    hasArrived ? now : roamsAt,
    ceremony.current?.endsAt,
    ...[...walkers.values()].map(({ leg }) => leg?.endsAt),
  ];
  return {
    seats,
    walkers,
    ceremony,
    roamsAt,
    shownLevel: isCarried ? Math.min(life.shownLevel, fireLevel) : fireLevel,
    wakesAt: isPaused
      ? null
      : Math.min(...wakings.filter((time) => time !== undefined)),
  };
}
