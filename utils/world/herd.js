import { HEARTH } from "../../constants/meadow";
import { SPOTS } from "./spots";
import { farAway, isAt, walkOn } from "./walking";

// Time enough for one animal to walk its own length before the next comes in behind it.
const ENTRANCE_MS = 1200;
const POSE_MS = 150_000;
const FIRE_WATCHING_DISTANCE = 100;
const STOKING_PLACE = { x: HEARTH.radiusX + 4, y: 10 };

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
  const poses = member.isCheering ? ["cheer"] : POSES[member.state];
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

export function stokingPlaceFor(spot) {
  return { x: Math.sign(spot.x) * STOKING_PLACE.x, y: STOKING_PLACE.y };
}

export function createHerd() {
  return { walkers: new Map(), entrancesOpenAt: {}, wakesAt: Infinity };
}

/** Moves each member's animal on towards its seat, or the fire if it is `bearerId`'s, and the rest away. */
export function advanceHerd(
  earlier,
  { members, seats, bearerId, view, isStill },
  now,
) {
  const walkers = new Map();
  const entrancesOpenAt = { ...earlier.entrancesOpenAt };
  const wakings = [];

  // Each end of each lane lets one animal into view at a time.
  function inTurn(known, walker) {
    const from = walker.leg?.from;
    if (!from || walker.leg === known.leg || from.x === known.x) return walker;
    const entrance = `${from.x < view.left ? "left" : "right"} ${from.y}`;
    if (entrancesOpenAt[entrance] > now) {
      wakings.push(entrancesOpenAt[entrance]);
      return withChanges(known, { leg: null });
    }
    entrancesOpenAt[entrance] = now + ENTRANCE_MS;
    return walker;
  }

  function newcomerAt(spot, key) {
    const place = earlier.walkers.size === 0 ? spot : farAway(spot, view);
    return { ...place, leg: null, facing: 1, temper: temperOf(key) };
  }

  for (const member of members.filter(({ key }) => seats.has(key))) {
    const spot = SPOTS[seats.get(member.key)];
    const known = withChanges(
      earlier.walkers.get(member.key) ?? newcomerAt(spot, member.key),
      { member, isLeaving: false },
    );
    const isBearer = member.userId === bearerId && !isStill;
    const walker = isBearer
      ? walkOn(known, stokingPlaceFor(spot), { view, now, pace: "carrying" })
      : inTurn(
          known,
          walkOn(known, spot, { view, now, isStill, pace: "strolling" }),
        );
    const look = walker.leg
      ? { pose: isBearer ? "carry" : "walk" }
      : { ...restingLook(walker, now), ...(isBearer && { pose: "idle" }) };
    walkers.set(
      member.key,
      withChanges(walker, {
        ...look,
        isSettled: !walker.leg && isAt(walker, spot),
      }),
    );
  }

  for (const [key, known] of earlier.walkers) {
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

  walkers.forEach(({ leg }) => leg && wakings.push(leg.endsAt));
  return { walkers, entrancesOpenAt, wakesAt: Math.min(...wakings) };
}
