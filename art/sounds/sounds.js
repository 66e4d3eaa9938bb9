import { mix, SOFT_BELL, strike } from "./synthesiser.js";

const RISING_CHORD = [523.25, 659.26, 783.99];
const FALLING_PAIR = [587.33, 440];

function rung(notes, secondsApart) {
  return notes.map((hertz, index) =>
    strike(SOFT_BELL, { hertz, at: index * secondsApart }),
  );
}

function chime() {
  return mix(rung(RISING_CHORD, 0.2), { seconds: 2.4, peak: 0.5 });
}

// Lower, falling and quieter, so that the ear tells it from a session's end.
function restOver() {
  return mix(rung(FALLING_PAIR, 0.32), { seconds: 2, peak: 0.3 });
}

/** Every sound by name, as a function that makes its samples. */
export const SOUNDS = { chime, restOver };
