// How the Firewood sheet and the fire above it share a window.
const SHARE_OF_WINDOW = 0.31;
// The heading, the line and its button.
const SHORTEST_SHEET = 232;
const SHORTEST_VIEW = 56;
// In art pixels: the hearth, and the names of those who sit beside it.
const GROUND_BELOW_FIRE = 21;

/**
 * The `sheetHeight` that leaves the fire in view, and `foot`, the lowest point
 * of the Scene that stays above the sheet. Null in a window too short for both.
 */
export function fireViewIn({ size, insets, layout }) {
  const free = size.height - insets.top;
  const view = Math.min(
    free * SHARE_OF_WINDOW,
    free - insets.bottom - SHORTEST_SHEET,
  );
  if (view < SHORTEST_VIEW) return null;
  return {
    sheetHeight: Math.round(free - view),
    foot:
      layout.origin.y + Math.min(GROUND_BELOW_FIRE * layout.pixel, view / 4),
  };
}
