/** The part of the meadow that its still shows, in art pixels from the fire. */
export const STILL = { width: 448, height: 294, left: -224, top: -150 };
