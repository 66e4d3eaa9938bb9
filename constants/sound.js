/** Samples a second in the ambient loops: enough for soft, far-off sounds, and small. */
export const LOOP_RATE = 12000;

export const LOOP_FADE_MS = 800;
