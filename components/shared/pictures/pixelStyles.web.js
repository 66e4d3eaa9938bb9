/** A picture fills its box exactly, and a browser goes through every clip on every frame. */
export const CRISP = {
  imageRendering: "pixelated",
  userSelect: "none",
  overflow: "visible",
};

/** A browser scrolls a "hidden" box to show whatever takes the focus, but not a clipped one. */
export const CLIPPED = { overflow: "clip" };

/** Painted once, and then only laid over the rest. */
export const OWN_LAYER = { willChange: "transform, opacity" };

/** The top of a pulse. A browser sorts its layers again each time that one turns opaque. */
export const FULL_OPACITY = 0.99;
