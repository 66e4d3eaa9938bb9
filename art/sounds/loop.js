// Makes sounds that loop. Whatever runs past a loop's end goes on at its start, so the join is like any other place.
import { LOOP_RATE } from "../../constants/sound.js";

const TURN = 2 * Math.PI;

export function silence(seconds) {
  return new Float64Array(seconds * LOOP_RATE);
}

/** Adds `levelAt(age)` to a loop, from the second `at` for some `seconds`. */
export function addVoice(loop, { at, seconds }, levelAt) {
  const start = Math.round(at * LOOP_RATE);
  for (let index = 0; index < seconds * LOOP_RATE; index++)
    loop[(start + index) % loop.length] += levelAt(index / LOOP_RATE);
}

/** Adds a tone whose pitch and strength are given for each share of its length. */
export function addGlide(loop, { at, seconds, hertzAt, strengthAt }) {
  let phase = 0;
  addVoice(loop, { at, seconds }, (age) => {
    phase += (TURN * hertzAt(age / seconds)) / LOOP_RATE;
    return Math.sin(phase) * strengthAt(age / seconds);
  });
}

/** What of a loop lies below some `hertz`. The first time round only settles the filter. */
export function below(loop, hertz) {
  const share = 1 - Math.exp((-TURN * hertz) / LOOP_RATE);
  let level = 0;
  const follow = (sample) => (level += (sample - level) * share);
  loop.forEach(follow);
  return loop.map(follow);
}

export function between(loop, lowest, highest) {
  const soft = below(below(loop, highest), highest);
  const rumble = below(soft, lowest);
  return soft.map((level, index) => level - rumble[index]);
}

export function hiss(seconds, random) {
  return silence(seconds).map(() => random() * 2 - 1);
}

/** Swells and sinks by a `depth`, each of some whole numbers of `times` in a loop. */
export function swelling(loop, { depth, times }) {
  return loop.map((level, index) => {
    const turn = (TURN * index) / loop.length;
    const waves = times.map((count) => Math.sin(turn * count + count));
    return level * (1 + (depth * waves.reduce((a, b) => a + b)) / times.length);
  });
}

/** A loop with its echoes, each `[seconds, strength]`. */
export function echoed(loop, echoes) {
  const wet = loop.slice();
  for (const [seconds, strength] of echoes) {
    const delay = Math.round(seconds * LOOP_RATE);
    loop.forEach((level, index) => {
      wet[(index + delay) % loop.length] += level * strength;
    });
  }
  return wet;
}

/** The samples of several `[loop, peak]` together, each as loud as its peak. */
export function blend(...parts) {
  const together = new Array(parts[0][0].length).fill(0);
  for (const [loop, peak] of parts) {
    const loudest = loop.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
    loop.forEach((level, index) => {
      together[index] += (level / loudest) * peak;
    });
  }
  return together;
}
