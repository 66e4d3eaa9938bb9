/** Two taps within this many milliseconds are meant as one. */
export const DOUBLE_TAP = 300;
