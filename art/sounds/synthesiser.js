// Makes sounds as lists of samples from -1 to 1.
export const SAMPLE_RATE = 22050;

const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 0.3;

/** A struck bar. Each overtone has a `ratio` to the note, a `strength`, and the seconds that it `rings`. */
export const SOFT_BELL = [
  { ratio: 1, strength: 1, rings: 0.55 },
  { ratio: 2, strength: 0.2, rings: 0.3 },
  { ratio: 4.07, strength: 0.05, rings: 0.1 },
];

/** A note of some `hertz`, struck `at` a second, as a function from seconds to its level. */
export function strike(overtones, { hertz, at }) {
  return (seconds) => {
    const age = seconds - at;
    if (age < 0) return 0;
    let level = 0;
    for (const { ratio, strength, rings } of overtones) {
      const wave = Math.sin(2 * Math.PI * hertz * ratio * age);
      level += strength * wave * Math.exp(-age / rings);
    }
    return level * Math.min(1, age / ATTACK_SECONDS);
  };
}

/** The samples of several voices together, no louder than `peak`, fading out so as not to click. */
export function mix(voices, { seconds, peak }) {
  const samples = Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const level = voices.reduce((sum, voice) => sum + voice(time), 0);
    return level * Math.min(1, (seconds - time) / FADE_OUT_SECONDS);
  });
  const loudest = samples.reduce(
    (most, level) => Math.max(most, Math.abs(level)),
    0,
  );
  return samples.map((level) => (level / loudest) * peak);
}
