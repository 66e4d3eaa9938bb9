import { clamp } from "./layout";

const HEADER_POINTS = 52;
const DIAL_POINTS = 230;
const ORB_RADIUS = 8;
const HORIZON = -101;

// A quick crossing, since the dial hides the middle of the sky.
const CROSSING = { from: 0.46, to: 0.54 };

/** Where the sun is, in art pixels: up the left of the dial, over it, and down the right. */
export function sunPlace(dayProgress, { pixel, halfWidth, top, stageTop }) {
  const dialRadius = DIAL_POINTS / 2 / pixel;
  const widest = Math.min(halfWidth - ORB_RADIUS - 2, dialRadius * 2.4);
  const nearest = Math.min(widest, Math.max(dialRadius + 2, widest * 0.5));
  const underHeader = Math.max(
    top + HEADER_POINTS / pixel,
    stageTop - dialRadius * 2 - 4,
  );
  const highest = Math.min(HORIZON - 10, underHeader + ORB_RADIUS + 4);

  const progress = clamp(dayProgress, 0, 1);
  const climb = Math.min(1, Math.min(progress, 1 - progress) / CROSSING.from);
  const side = clamp((progress - 0.5) / (CROSSING.to - 0.5), -1, 1);
  return {
    x: Math.round(side * (widest - (widest - nearest) * climb ** 2)),
    y: Math.round(HORIZON + (highest - HORIZON) * climb ** 0.9),
  };
}

export function moonPlace(layout) {
  return sunPlace(0.3, layout);
}
