// Loops that play together differ in length, so that their mix seldom repeats.
import { randomStream } from "../noise.js";
import {
  addGlide,
  addVoice,
  between,
  blend,
  echoed,
  hiss,
  silence,
  swelling,
} from "./loop.js";

const WOODS = [
  [0.067, 0.22],
  [0.131, 0.14],
  [0.223, 0.08],
  [0.359, 0.04],
];

const arch = (share) => Math.sin(Math.PI * share) ** 2;
const struck = (share) => Math.min(1, share * 14) * (1 - share) ** 4;

/** A bubble rings at a pitch that rises as it nears the surface. Most are faint. */
function bubbles(seconds, random, { count, lowest, octaves, rings }) {
  const loop = silence(seconds);
  for (let bubble = 0; bubble < count; bubble++) {
    const hertz = lowest * 2 ** (random() * octaves);
    const strength = random() ** 3 * Math.sqrt(lowest / hertz);
    const rise = 0.15 + random() * 0.5;
    addGlide(loop, {
      at: random() * seconds,
      seconds: rings / hertz,
      hertzAt: (share) => hertz * (1 + rise * share),
      strengthAt: (share) => strength * struck(share),
    });
  }
  return loop;
}

/** Bursts of noise, each about `length` seconds, up to `cluster` at a time. */
function ticks(seconds, random, { count, length, cluster = 1 }) {
  const loop = silence(seconds);
  for (let group = 0; group < count; group++) {
    let at = ((group + random() * 2) / count) * seconds;
    for (let left = random() * cluster; left > 0; left--) {
      const strength = 0.12 + random() ** 3;
      const lasts = length * (0.5 + random());
      addVoice(
        loop,
        { at, seconds: lasts },
        (age) => (random() * 2 - 1) * strength * struck(age / lasts),
      );
      at += 0.012 + random() * 0.07;
    }
  }
  return loop;
}

function stream() {
  const [seconds, random] = [9, randomStream(1)];
  const flow = between(hiss(seconds, random), 220, 1100);
  const babble = { count: 1500, lowest: 420, octaves: 2.4, rings: 42 };
  const gurgle = { count: 110, lowest: 260, octaves: 1.2, rings: 38 };
  return blend(
    [swelling(flow, { depth: 0.2, times: [2, 5, 13] }), 0.06],
    [echoed(bubbles(seconds, random, babble), WOODS), 0.13],
    [bubbles(seconds, random, gurgle), 0.05],
  );
}

function rain() {
  const [seconds, random] = [7, randomStream(2)];
  const wash = between(hiss(seconds, random), 500, 2400);
  const patter = ticks(seconds, random, { count: 900, length: 0.008 });
  const onCanvas = ticks(seconds, random, { count: 60, length: 0.03 });
  const drips = { count: 16, lowest: 1100, octaves: 1, rings: 50 };
  return blend(
    [swelling(wash, { depth: 0.1, times: [1, 3] }), 0.075],
    [between(patter, 900, 3200), 0.13],
    [between(onCanvas, 160, 520), 0.07],
    [bubbles(seconds, random, drips), 0.03],
  );
}

function fire() {
  const [seconds, random] = [11, randomStream(6)];
  const roar = between(hiss(seconds, random), 70, 260);
  const breath = between(hiss(seconds, random), 900, 2600);
  const crackle = { count: 64, length: 0.006, cluster: 4 };
  const pops = { count: 9, length: 0.028, cluster: 2 };
  return blend(
    [swelling(roar, { depth: 0.55, times: [3, 8, 19, 47] }), 0.1],
    [swelling(breath, { depth: 0.7, times: [2, 7, 29] }), 0.012],
    [between(ticks(seconds, random, crackle), 1000, 3800), 0.24],
    [between(ticks(seconds, random, pops), 300, 1100), 0.14],
  );
}

const CRICKETS = [
  { hertz: 3900, chirps: 11, pulses: 3, strength: 1 },
  { hertz: 4350, chirps: 8, pulses: 4, strength: 0.45 },
  { hertz: 2850, chirps: 13, pulses: 5, strength: 0.3 },
];

function crickets() {
  const [seconds, random] = [8, randomStream(4)];
  const loop = silence(seconds);
  for (const { hertz, chirps, pulses, strength } of CRICKETS) {
    const lead = random();
    for (let chirp = 0; chirp < chirps; chirp++) {
      const at = ((chirp + lead + random() * 0.1) / chirps) * seconds;
      const effort = strength * (0.6 + random() * 0.4);
      for (let pulse = 0; pulse < pulses; pulse++)
        addGlide(loop, {
          at: at + pulse * 0.036,
          seconds: 0.026,
          hertzAt: (share) => hertz * (1.02 - share * 0.04),
          strengthAt: (share) => effort * arch(share),
        });
    }
  }
  return blend([echoed(loop, WOODS), 0.035]);
}

// Each note is [seconds, first hertz, last hertz, the pause after it].
// prettier-ignore
const SONGS = {
  whistle: [[0.34, 3350, 3250, 0.09], [0.4, 2800, 2740, 0]],
  warble: [[0.13, 2000, 2500, 0.04], [0.1, 2700, 2250, 0.05], [0.19, 1900, 2100, 0.07], [0.08, 2500, 3100, 0.03], [0.08, 3100, 2600, 0.04], [0.22, 2300, 2900, 0]],
  trill: Array.from({ length: 9 }, (_, note) => [0.045, 4100 - note * 90, 3200 - note * 70, 0.032]),
  chips: [[0.05, 3000, 4200, 0.16], [0.05, 3100, 4300, 0]],
};

// [second, song, pitch, strength]
const CHORUS = [
  [0.9, "warble", 1, 1],
  [4.6, "chips", 1, 0.35],
  [7.1, "whistle", 1, 0.5],
  [11.8, "trill", 1, 0.4],
  [14.2, "warble", 1.12, 0.45],
  [18.4, "whistle", 0.94, 0.25],
  [19.9, "chips", 0.9, 0.5],
];

function birds() {
  const loop = silence(23);
  for (const [start, song, pitch, strength] of CHORUS) {
    let at = start;
    for (const [seconds, first, last, pause] of SONGS[song]) {
      const quaver = (share) => 28 * Math.sin(share * seconds * 210);
      addGlide(loop, {
        at,
        seconds,
        hertzAt: (share) =>
          pitch * (first + (last - first) * arch(share / 2)) + quaver(share),
        strengthAt: (share) => strength * arch(share),
      });
      at += seconds + pause;
    }
  }
  return blend([echoed(loop, WOODS), 0.085]);
}

/** Every loop by name, as a function that makes its samples. */
export const LOOPS = { stream, birds, fire, crickets, rain };
