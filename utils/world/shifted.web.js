/** As text, Reanimated can tell that it hasn't changed, and writes nothing. */
export function shifted(x, y, pixel) {
  "worklet";
  return { transform: `translate(${x * pixel}px, ${y * pixel}px)` };
}
