import { SPOTS } from "./spots";
import { isAt, OFFSTAGE } from "./walking";

export const MOST_MOUNTED = 32;

/** An animal, from the point between its feet. */
export const ANIMAL_BOX = { x: -12, y: -23, width: 24, height: 24 };
const TAG_WIDTH = 28;
export const TAG_HEIGHT = 7;
const WIDEST_TAG = 38;

/** How wide a name may be at a place. The first spot, where you begin, has more room. */
export function tagWidthAt(place) {
  return isAt(place, SPOTS[0]) ? WIDEST_TAG : TAG_WIDTH;
}

/** The camera is reported to React in steps of this many art pixels. */
export const CAMERA_STEP = 12;

export function viewAround(cameraX, halfWidth) {
  return { left: cameraX - halfWidth, right: cameraX + halfWidth };
}

/** How far the camera may go each way and still find someone. */
export function cameraRange(seats, halfWidth) {
  const xs = [0, ...[...seats.values()].map((spot) => SPOTS[spot].x)];
  const reach = (x) => Math.max(0, x + Math.ceil(TAG_WIDTH / 2) - halfWidth);
  return { least: 0 - reach(-Math.min(...xs)), most: reach(Math.max(...xs)) };
}

function isWithin(margin, { left, right }, walker) {
  return [walker, walker.leg?.from].some(
    (place) => place && place.x >= left - margin && place.x <= right + margin,
  );
}

/** Whether a walker shows. Those waiting beyond the screen's edge needn't move. */
export function isInSight(walker, view) {
  return Boolean(walker.leg) || isWithin(ANIMAL_BOX.width / 2, view, walker);
}

/** The walkers worth mounting, in a steady order. */
export function walkersInView(walkers, view) {
  const offCenter = ({ x }) => Math.abs(x - (view.left + view.right) / 2);
  return [...walkers.values()]
    .filter((walker) => isWithin(OFFSTAGE, view, walker))
    .sort((one, other) => offCenter(one) - offCenter(other))
    .slice(0, MOST_MOUNTED)
    .sort((one, other) => (one.member.key < other.member.key ? -1 : 1));
}

/** The traces worth mounting, as a Map from each to its spot. */
export function tracesInView(traces, seats, view) {
  return new Map(
    traces
      .map((trace) => [trace, SPOTS[seats.get(trace.key)]])
      .filter(([, spot]) => spot && isWithin(OFFSTAGE, view, spot)),
  );
}

/** How many members and traces have their spot beyond each edge. */
export function countBeyond(seats, { left, right }) {
  const xs = [...seats.values()].map((spot) => SPOTS[spot].x);
  return {
    left: xs.filter((x) => x < left).length,
    right: xs.filter((x) => x > right).length,
  };
}
