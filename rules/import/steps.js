const ITEMS_PER_STEP = 2000;

/** Calls `visit` with each item, and awaits `onProgress(fraction)` now and then, so that the screen can draw. */
export async function inSteps(items, onProgress, visit) {
  for (let from = 0; from < items.length; from += ITEMS_PER_STEP) {
    if (from > 0) await onProgress?.(from / items.length);
    for (const item of items.slice(from, from + ITEMS_PER_STEP)) visit(item);
  }
}

/** The `onProgress` of a part that takes the whole from one fraction to another. */
export function progressBetween(from, to, onProgress) {
  return (fraction) => onProgress?.(from + (to - from) * fraction);
}
