// Where things are on a given beat. Worklets run on a phone's UI thread, and must be defined before their use.

import { clamp } from "../../rules/input/clamp";

const FRAMES_TO_A_BLINK = 12;

/** Which of its frames a sprite shows. */
export function frameAt(
  beat,
  { frames, beatsPerFrame, lead, isBlink, playsOnce },
) {
  "worklet";
  const step = Math.floor(
    beat / beatsPerFrame + lead * (FRAMES_TO_A_BLINK - 1),
  );
  if (playsOnce) return Math.min(step, frames - 1);
  return isBlink ? Number((step + 1) % FRAMES_TO_A_BLINK === 0) : step % frames;
}

/**
 * The `x`, `y` and `opacity` at `share` of the way along a path, from 0 up to 1.
 * Its stops are evenly spaced, unless each says at what share it is `at`.
 */
export function alongPath(path, share) {
  "worklet";
  const shares = path.map(({ at }, index) => at ?? index / (path.length - 1));
  const next = shares.findIndex((at) => at > share);
  const part = (share - shares[next - 1]) / (shares[next] - shares[next - 1]);
  const between = (name, usual) => {
    const from = path[next - 1][name] ?? usual;
    return from + ((path[next][name] ?? usual) - from) * part;
  };
  return {
    x: between("x", 0),
    y: between("y", 0),
    opacity: between("opacity", 1),
  };
}

/** The art pixel that a walker has reached by `now`. */
export function placeAt({ x, y, leg }, now) {
  if (!leg) return { x, y };
  const left = clamp((leg.endsAt - now) / leg.ms, 0, 1);
  return {
    x: x + Math.round((leg.from.x - x) * left),
    y: y + Math.round((leg.from.y - y) * left),
  };
}
