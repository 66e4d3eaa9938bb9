import { LANES } from "../../constants/meadow";
import { clamp } from "../../rules/input/clamp";
import { OBSTACLES, SPOTS } from "./spots";

// Short legs let an animal change its mind soon.
const LONGEST_LEG = 40;
const SLANT = 5;

// Nothing in the middle row is this narrow, so nothing can be in the way.
const SHORT_CUT = 24;

/** The lanes that can be reached straight from a place, the nearer first. */
export function lanesBeside({ y }) {
  if (y <= LANES.back) return [LANES.back];
  if (y >= LANES.front) return [LANES.front];
  return [LANES.back, LANES.front].sort(
    (one, other) => Math.abs(one - y) - Math.abs(other - y),
  );
}

function isInMiddleRow(place) {
  return lanesBeside(place).length === 2;
}

const MIDDLE_ROW = [
  ...OBSTACLES.map(({ x, radiusX }) => ({ x, reach: radiusX + 4 })),
  ...SPOTS.filter(isInMiddleRow).map(({ x }) => ({
    x,
    reach: 9,
  })),
];

function nearestCrossing(fromX, direction) {
  const isClear = (x) =>
    MIDDLE_ROW.every((each) => Math.abs(each.x - x) >= each.reach);
  for (let distance = 0; ; distance++) {
    const crossing = [
      fromX + distance * direction,
      fromX - distance * direction,
    ].find(isClear);
    if (crossing !== undefined) return crossing;
  }
}

/** The end of the next straight leg towards `goal`, keeping to the lanes. */
export function nextWaypoint(from, goal) {
  const across = goal.x - from.x;
  const [fromLanes, goalLanes] = [lanesBeside(from), lanesBeside(goal)];
  const alongLane = (distance) => ({
    x: from.x + clamp(distance, -LONGEST_LEG, LONGEST_LEG),
    y: from.y,
  });

  if ([from, goal].every(isInMiddleRow) && Math.abs(across) <= SHORT_CUT)
    return { x: goal.x, y: goal.y };
  if (from.y !== fromLanes[0]) {
    const lane = fromLanes.find((y) => goalLanes.includes(y)) ?? fromLanes[0];
    return { x: from.x + clamp(across, -SLANT, SLANT), y: lane };
  }
  if (!goalLanes.includes(from.y)) {
    const crossing = nearestCrossing(from.x, Math.sign(across) || 1);
    return crossing === from.x
      ? { x: from.x, y: goalLanes[0] }
      : alongLane(crossing - from.x);
  }
  if (goal.y === from.y) return alongLane(across);
  if (Math.abs(across) > SLANT)
    return alongLane(across - Math.sign(across) * SLANT);
  return { x: goal.x, y: goal.y };
}
