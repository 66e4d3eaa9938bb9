import { HEARTH } from "../../constants/meadow";
import { companionsOf, speakerOn } from "./company";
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

function poseOf({ member, temper }, now) {
  const poses = member.isCheering ? ["cheer"] : POSES[member.state];
  return poses[Math.floor(now / POSE_MS + temper * 6) % poses.length];
}

function facingOf({ x, temper }, companion) {
  const facesFire = Math.abs(x) < FIRE_WATCHING_DISTANCE;
  const usual = (facesFire ? x < 0 : temper < 0.5) ? 1 : -1;
  return (companion && Math.sign(companion.spot.x - x)) || usual;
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

/**
 * Moves each member's animal on towards its seat, or the fire if it is `bearerId`'s, and the rest away.
 * While a log lands, `watching` is the pose of all who aren't working.
 */
export function advanceHerd(
  earlier,
  { members, seats, bearerId, watching, view, isStill, turn },
  now,
) {
  const walkers = new Map();
  const entrancesOpenAt = { ...earlier.entrancesOpenAt };
  const wakings = [];

  function isOpenToCompany(member) {
    const walker = earlier.walkers.get(member.key);
    return (
      member.state !== "focus" &&
      seats.has(member.key) &&
      walker?.x > view.left &&
      walker.x < view.right &&
      !(walker.leg?.endsAt > now) &&
      isAt(walker, SPOTS[seats.get(member.key)]) &&
      poseOf({ ...walker, member }, now) !== "nap"
    );
  }
  const companions = companionsOf(members.filter(isOpenToCompany), seats);
  const speaker = isStill || watching ? null : speakerOn(turn, companions);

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

  // Only someone who comes while you watch is seen to walk in.
  function walkerOf({ key, wasHere }, spot) {
    const known = earlier.walkers.get(key);
    if (known && !(known.isLeaving && wasHere)) return known;
    const isSeated = wasHere || earlier.walkers.size === 0;
    const place = isSeated ? spot : farAway(spot, view);
    return { ...place, leg: null, facing: 1, temper: temperOf(key) };
  }

  function lookAtRest(walker, isBearer) {
    const { member, x } = walker;
    if (watching && (isBearer || member.state !== "focus"))
      return {
        pose: member.isCheering ? "cheer" : watching,
        facing: x < 0 ? 1 : -1,
      };
    return {
      pose: poseOf(walker, now),
      facing: facingOf(walker, companions.get(member.key)),
    };
  }

  for (const member of members.filter(({ key }) => seats.has(key))) {
    const spot = SPOTS[seats.get(member.key)];
    const known = withChanges(walkerOf(member, spot), {
      member,
      isLeaving: false,
    });
    const isBearer = member.userId === bearerId && !isStill;
    const walker = isBearer
      ? walkOn(known, stokingPlaceFor(spot), { view, now, pace: "carrying" })
      : inTurn(
          known,
          walkOn(known, spot, { view, now, isStill, pace: "strolling" }),
        );
    const look = walker.leg
      ? { pose: isBearer ? "carry" : "walk" }
      : lookAtRest(walker, isBearer);
    walkers.set(
      member.key,
      withChanges(walker, {
        ...look,
        remark: speaker?.key === member.key ? speaker.remark : null,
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
          remark: null,
          isLeaving: true,
          isSettled: false,
        }),
      );
  }

  walkers.forEach(({ leg }) => leg && wakings.push(leg.endsAt));
  return { walkers, entrancesOpenAt, wakesAt: Math.min(...wakings) };
}
