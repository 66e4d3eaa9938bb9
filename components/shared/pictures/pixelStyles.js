/** Phones have no nearest-pixel scaling, and are given enlarged sheets instead. */
export const CRISP = {};

export const CLIPPED = { overflow: "hidden" };

export const OWN_LAYER = {};

export const FULL_OPACITY = 1;
