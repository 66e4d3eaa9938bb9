const BEATS_TO_A_SWAY = 56;

/**
 * How far a repeating tile has moved by a beat, in whole art pixels within its own size.
 * It goes `x` and `y` a beat, and `sway` to either side.
 */
export function scrollAt(beat, { x = 0, y = 0, sway = 0 }, { width, height }) {
  "worklet";
  const within = (distance, size) =>
    ((Math.round(distance) % size) + size) % size;
  const swing = sway * Math.sin((2 * Math.PI * beat) / BEATS_TO_A_SWAY);
  return { x: within(beat * x + swing, width), y: within(beat * y, height) };
}
