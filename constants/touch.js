/** Two taps within this many milliseconds are meant as one. */
export const DOUBLE_TAP = 300;

/** A finger that has moved this many points is dragging, and its direction is known. */
export const DRAG_SLOP = 8;
