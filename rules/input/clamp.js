/** The nearest number to `value` from `least` to `most`. If they cross, `least` wins. */
export function clamp(value, least, most) {
  return Math.max(least, Math.min(most, value));
}
