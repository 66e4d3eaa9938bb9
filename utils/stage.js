import { SPACING, TOUCH_TARGET } from "../constants/spacing";

const CONTROLS_HEIGHT = 84;
/** In less room than this, as in split screen or a zoomed browser, the Scene scrolls. */
export const SMALLEST_STAGE = { width: 300, height: 500 };

/**
 * How the Scene shares out a window: the dial's size, and the points at the
 * `top` and `bottom` that the fire and the animals must keep clear of.
 */
export function stageFor({ width, height }, insets) {
  const free =
    Math.max(height, SMALLEST_STAGE.height) - insets.top - insets.bottom;
  const isShort = free < 640;
  const dialSize =
    2 *
    Math.round(Math.max(132, Math.min(width * 0.56, free * 0.255, 260)) / 2);
  const headerTop = insets.top + (isShort ? SPACING.tight : SPACING.small);
  const dialGap = isShort ? SPACING.tight : SPACING.section;
  const controlsBottom =
    insets.bottom + (isShort ? SPACING.small : SPACING.section);
  return {
    dialSize,
    headerTop,
    dialGap,
    controlsBottom,
    top: headerTop + TOUCH_TARGET + dialGap + dialSize,
    bottom: controlsBottom + CONTROLS_HEIGHT + TOUCH_TARGET - SPACING.small,
  };
}
