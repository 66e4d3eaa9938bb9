import { mix, SOFT_BELL, strike } from "./synthesiser.js";

const RISING_CHORD = [523.25, 659.26, 783.99];
const SECONDS_BETWEEN_NOTES = 0.2;

function chime() {
  const notes = RISING_CHORD.map((hertz, index) =>
    strike(SOFT_BELL, { hertz, at: index * SECONDS_BETWEEN_NOTES }),
  );
  return mix(notes, { seconds: 2.4, peak: 0.5 });
}

/** Every sound by name, as a function that makes its samples. */
export const SOUNDS = { chime };
