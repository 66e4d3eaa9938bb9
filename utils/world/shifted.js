/**
 * The style that moves a view by `x` and `y` art pixels. A new list is written on every beat, changed or
 * not, as Reanimated hands a style that has rested for a second back to React, which renders and commits it.
 */
export function shifted(x, y, pixel) {
  "worklet";
  return { transform: [{ translateX: x * pixel }, { translateY: y * pixel }] };
}
