import { clamp } from "../rules/input/clamp.js";

const BAYER = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

export function wrap(value, period) {
  return ((value % period) + period) % period;
}

/** A repeatable number from 0 up to 1 for whole numbers. */
export function hash(x, y = 0, seed = 0) {
  let bits = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  bits = Math.imul(
    bits ^ (bits >>> 13) ^ Math.imul(seed + 1, 1442695041),
    1274126177,
  );
  bits = Math.imul(bits ^ (bits >>> 15), 2246822519);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** A repeatable stream of numbers from 0 up to 1. */
export function randomStream(seed) {
  let count = 0;
  return () => hash(count++, 7, seed);
}

/** Smooth hills from 0 to 1, about `wide` by `tall`, repeating every `period` across. */
export function noise(x, y, { wide, tall = wide, seed = 0, period = 192 }) {
  const [column, row] = [Math.floor(x / wide), Math.floor(y / tall)];
  const ease = (part) => part * part * (3 - 2 * part);
  const [across, down] = [ease(x / wide - column), ease(y / tall - row)];
  const corner = (right, below) =>
    hash(wrap(column + right, period / wide), row + below, seed);
  const edge = (below) =>
    corner(0, below) * (1 - across) + corner(1, below) * across;
  return edge(0) * (1 - down) + edge(1) * down;
}

/** Rounds `value` to flat bands that meet in an ordered dither `softness` of a band wide. */
export function ditherStep(value, x, y, softness = 0.5) {
  const threshold = (BAYER[wrap(y, 4) * 4 + wrap(x, 4)] + 0.5) / 16;
  return Math.floor(value + 0.5 + (threshold - 0.5) * softness);
}

/** The letter of `ramp` at a position from 0 to 1, held at its ends. */
export function toneOf(ramp, position) {
  return ramp[clamp(Math.floor(position * ramp.length), 0, ramp.length - 1)];
}
