// Written by `npm run art`.
import chime from "./chime.wav";

// prettier-ignore
export const SOUNDS = { chime };
