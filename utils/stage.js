import { CHIP_HEIGHT, SPACING, TOUCH_TARGET } from "../constants/spacing";
import { clamp } from "../rules/input/clamp";

/** In less room than this, as in a much zoomed browser, the Scene scrolls. */
export const SMALLEST_STAGE = { width: 300, height: 320 };

const SHORTEST_TALL = 500;
const NARROWEST_WIDE = 600;
const CONTROLS = { main: 84, side: 68, gap: SPACING.section };
const SMALL_CONTROLS = { main: 64, side: 52, gap: SPACING.hair };

/** The width of the three controls in their row. */
export function rowWidth({ main, side, gap }) {
  return main + 2 * (side + gap);
}

/** The dial over the camp, and the controls under it. */
function tallStage({ width, height }, insets) {
  const free = height - insets.top - insets.bottom;
  const isRoomy = free >= 640;
  const size = clamp(Math.min(width * 0.56, free * 0.255), 132, 260);
  const headerTop = insets.top + (isRoomy ? SPACING.small : SPACING.tight);
  const dialTop =
    headerTop + TOUCH_TARGET + (isRoomy ? SPACING.section : SPACING.tight);
  const controlsBottom =
    insets.bottom + (isRoomy ? SPACING.section : SPACING.small);
  return {
    shape: "tall",
    headerTop,
    dial: { x: width / 2, top: dialTop, size },
    controls: {
      ...CONTROLS,
      x: width / 2,
      top: height - controlsBottom - CONTROLS.main,
    },
    top: dialTop + size,
    bottom: controlsBottom + CONTROLS.main + TOUCH_TARGET - SPACING.small,
  };
}

/** The dial between the header's two ends, and the controls to its right. */
function wideStage({ width, height }, insets) {
  const headerTop = insets.top + SPACING.tight;
  const size = clamp((height - insets.top - insets.bottom) * 0.385, 132, 180);
  const top = headerTop + size + CHIP_HEIGHT;
  const sizes = {
    ...(width >= 760 && top - headerTop >= 176 ? CONTROLS : SMALL_CONTROLS),
    gap: SPACING.small,
  };
  return {
    shape: "wide",
    headerTop,
    dial: { x: width / 2, top: headerTop, size },
    controls: {
      ...sizes,
      x: width - insets.right - SPACING.large - rowWidth(sizes) / 2,
      top: top - SPACING.hair - sizes.main,
    },
    top,
    bottom: insets.bottom,
  };
}

/** The dial and the controls side by side, under the header. */
function smallStage({ width, height }, insets) {
  const headerTop = insets.top + SPACING.tight;
  const dialTop = headerTop + TOUCH_TARGET + SPACING.hair;
  const across = width - insets.left - insets.right - rowWidth(SMALL_CONTROLS);
  const size = clamp(
    Math.min((height - insets.top - insets.bottom) * 0.365, across - 24),
    116,
    180,
  );
  const margin = (across - size) / 3;
  const top = dialTop + size;
  return {
    shape: "small",
    headerTop,
    dial: { x: insets.left + margin + size / 2, top: dialTop, size },
    controls: {
      ...SMALL_CONTROLS,
      x: width - insets.right - margin - rowWidth(SMALL_CONTROLS) / 2,
      top: top - SPACING.hair - SMALL_CONTROLS.main,
    },
    top,
    // At this scale the front row's name tags hang a little below the clearing.
    bottom: insets.bottom + SPACING.hair,
  };
}

/**
 * How the Scene shares out a window: where the `dial` and the `controls` go
 * (`x` is their middle), and the points at the `top` and `bottom` that the fire
 * and the animals must keep clear of. A full camp fills the window's width, so
 * a short window gives it the whole foot and puts the controls in the sky.
 */
export function stageFor(size, insets) {
  const edges = { left: 0, right: 0, ...insets };
  if (size.height - edges.top - edges.bottom >= SHORTEST_TALL)
    return tallStage(size, edges);
  return size.width - edges.left - edges.right >= NARROWEST_WIDE
    ? wideStage(size, edges)
    : smallStage(size, edges);
}
