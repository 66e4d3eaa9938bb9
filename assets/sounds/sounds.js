// Written by `npm run art`.
import chime from "./chime.wav";
import restOver from "./restOver.wav";

// prettier-ignore
export const SOUNDS = { chime, restOver };
