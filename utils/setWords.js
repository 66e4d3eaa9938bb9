/** "Session 2 of 4" while it runs, and "2 of 4 sessions done" after it. */
export function describeSet({ done, size, isFocusing }) {
  return isFocusing
    ? `Session ${done + 1} of ${size}`
    : `${done} of ${size} sessions done`;
}
