// How the Firewood sheet and the fire above it share a window.
import { CLEARING } from "../constants/meadow";

const SHARE_OF_WINDOW = 0.31;
// The heading, the line and its button.
const SHORTEST_SHEET = 232;
// With a footprint or two under those.
const ROOMY_SHEET = 400;
const SHORTEST_VIEW = 56;
const ROOM_FOR_BUBBLE = 60;
// In art pixels: the hearth, and the names of those who sit beside it.
const GROUND_BELOW_FIRE = 21;

/**
 * The `sheetHeight` that leaves the fire in view, and `foot`, the lowest point
 * of the Scene that stays above the sheet. Null in a window too short for both.
 */
export function fireViewIn({ size, insets, layout }) {
  const free = size.height - insets.top;
  const shared = free - insets.bottom;
  // Where the art is large, the usual share would cut off the log's bubble.
  const withBubble =
    (GROUND_BELOW_FIRE - CLEARING.top) * layout.pixel + ROOM_FOR_BUBBLE;
  const view = Math.max(
    Math.min(free * SHARE_OF_WINDOW, shared - SHORTEST_SHEET),
    Math.min(withBubble, shared - ROOMY_SHEET),
  );
  if (view < SHORTEST_VIEW) return null;
  return {
    sheetHeight: Math.round(free - view),
    foot:
      layout.origin.y + Math.min(GROUND_BELOW_FIRE * layout.pixel, view / 4),
  };
}
