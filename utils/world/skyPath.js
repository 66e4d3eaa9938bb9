import { clamp } from "../../rules/input/clamp";

const ORB_RADIUS = 8;
const HORIZON = -101;

// A quick crossing, since the dial hides the middle of the sky.
const CROSSING = { from: 0.46, to: 0.54 };

/** The sun's arc lies around the dial, or beside one that stands to the left. */
function spanOf({ halfWidth, dialX, dialRadius }) {
  const edge = halfWidth - ORB_RADIUS - 2;
  if (dialX < 0) {
    const start = dialX + dialRadius + ORB_RADIUS;
    const widest = (edge - start) / 2;
    return { middle: start + widest, widest, nearest: widest * 0.1 };
  }
  const widest = Math.min(edge, dialRadius * 2.4);
  const nearest = clamp(dialRadius + 6, widest * 0.5, widest);
  return { middle: 0, widest, nearest };
}

/** Where the sun is, in art pixels: up the left of the dial, over it, and down the right. */
export function sunPlace(dayProgress, layout) {
  const { middle, widest, nearest } = spanOf(layout);
  const highest = layout.underHeader + ORB_RADIUS + 3;

  const progress = clamp(dayProgress, 0, 1);
  const climb = Math.min(1, Math.min(progress, 1 - progress) / CROSSING.from);
  const side = clamp((progress - 0.5) / (CROSSING.to - 0.5), -1, 1);
  return {
    x: Math.round(middle + side * (widest - (widest - nearest) * climb ** 2)),
    y: Math.round(HORIZON + (highest - HORIZON) * climb ** 0.9),
  };
}

export function moonPlace(layout) {
  return sunPlace(0.3, layout);
}
