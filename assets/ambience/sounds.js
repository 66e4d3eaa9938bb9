// Written by `npm run art`.
import stream from "./stream.wav";
import birds from "./birds.wav";
import fire from "./fire.wav";
import crickets from "./crickets.wav";
import rain from "./rain.wav";

// prettier-ignore
export const SOUNDS = { stream, birds, fire, crickets, rain };
