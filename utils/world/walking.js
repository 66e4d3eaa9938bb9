import { clamp } from "../../rules/input/clamp";
import { lanesBeside, nextWaypoint } from "./route";

/** How far past the view's edge an animal and its tag are surely hidden. */
export const OFFSTAGE = 24;

const MS_PER_PIXEL = { strolling: 46, carrying: 62, leaving: 32 };

export function isAt(place, goal) {
  return place.x === goal.x && place.y === goal.y;
}

/** A place endlessly far off, on the side of the view that `place` is nearer. */
export function farAway(place, view) {
  return {
    x: place.x < (view.left + view.right) / 2 ? -Infinity : Infinity,
    y: place.y,
  };
}

/**
 * A walker is at `x`, `y`, or on a `leg` that ends there. This gives it its next
 * leg once that one is over. Whatever nobody would see is skipped.
 */
export function walkOn(walker, goal, { view, now, isStill, pace }) {
  if (walker.leg?.endsAt > now && !isStill) return walker;
  if (isAt(walker, goal) && !walker.leg) return walker;

  const [fromX, goalX] = [walker.x, goal.x].map((x) =>
    clamp(x, view.left - OFFSTAGE, view.right + OFFSTAGE),
  );
  const isUnseen =
    fromX === goalX &&
    (fromX <= view.left - OFFSTAGE || fromX >= view.right + OFFSTAGE);
  if (isStill || isUnseen || isAt(walker, goal))
    return { ...walker, x: goal.x, y: goal.y, leg: null };

  const from = {
    x: fromX,
    y: fromX === walker.x ? walker.y : lanesBeside(goal)[0],
  };
  const to = nextWaypoint(from, {
    x: goalX,
    y: goalX === goal.x ? goal.y : lanesBeside(from)[0],
  });
  const pixels = Math.max(1, Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  const ms = pixels * MS_PER_PIXEL[pace];
  return {
    ...walker,
    ...to,
    facing: Math.sign(to.x - from.x) || walker.facing,
    leg: { from, pixels, ms, endsAt: now + ms },
  };
}
