export const CRISP = { imageRendering: "pixelated", userSelect: "none" };

/** A browser scrolls a "hidden" box to show whatever takes the focus, but not a clipped one. */
export const CLIPPED = { overflow: "clip" };

/** On a layer of its own, what moves is shifted without being painted again. */
export const MOVING = { willChange: "transform, opacity" };
