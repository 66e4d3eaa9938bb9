import { CLEARING } from "../../constants/meadow";
import { TOUCH_TARGET } from "../../constants/spacing";

const NARROWEST_VIEW = 130;
const SHORTEST_STAGE = CLEARING.bottom - CLEARING.top + 3;
const SMALLEST_PIXEL = 1.5;

// From the bottom of the clearing to the top of the sun's lowest arc.
const SHORTEST_SCENE = CLEARING.bottom + 124;

// Of any room to spare, the rest goes to the lake and the mountains.
const SPARE_ROOM_BELOW = { share: 0.15, most: 4 };

/** The most points, up to `points`, that make whole device pixels; one pixel at least. */
export function wholePixels(points, deviceScale) {
  return Math.max(1, Math.floor(points * deviceScale + 1e-6)) / deviceScale;
}

/**
 * Fits the clearing between what covers the top and bottom of a screen. `pixel`
 * and the fire's `origin` are in points; the rest is in art pixels from the fire.
 */
export function fitWorld({ width, height, stage, deviceScale }) {
  const headerBottom = stage.headerTop + TOUCH_TARGET;
  const stageHeight = height - stage.top - stage.bottom;
  const largest = Math.min(
    width / NARROWEST_VIEW,
    stageHeight / SHORTEST_STAGE,
    (height - headerBottom - stage.bottom) / SHORTEST_SCENE,
  );
  const pixel = wholePixels(Math.max(SMALLEST_PIXEL, largest), deviceScale);
  const spare = Math.max(0, stageHeight / pixel - SHORTEST_STAGE);
  const below =
    CLEARING.bottom +
    Math.min(SPARE_ROOM_BELOW.most, spare * SPARE_ROOM_BELOW.share);
  const origin = {
    x: wholePixels(width / 2, deviceScale),
    y: wholePixels(height - stage.bottom - below * pixel, deviceScale),
  };
  return {
    pixel,
    origin,
    halfWidth: Math.ceil(width / 2 / pixel),
    top: -Math.ceil(origin.y / pixel),
    bottom: Math.ceil((height - origin.y) / pixel),
    stageTop: Math.ceil((stage.top - origin.y) / pixel),
    underHeader: Math.ceil((headerBottom - origin.y) / pixel),
    dialRadius: stage.dial.size / 2 / pixel,
    dialX: (stage.dial.x - width / 2) / pixel,
    hasClearFoot: stage.shape !== "tall",
  };
}

/** The indexes of the strips, each `width` wide with strip 0 centred on 0, that meet a span. */
export function stripsBetween(left, right, width) {
  const [first, last] = [left, right].map((x) => Math.floor(x / width + 0.5));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The style that puts a view's corner at an art pixel. */
export function placedAt(x, y, pixel) {
  return { position: "absolute", left: x * pixel, top: y * pixel };
}

/** The zIndex of something that stands at `y`: nearer things are in front. */
export function depthAt(y) {
  return Math.round(y) - CLEARING.top;
}
