/** The milliseconds that some spans { from, to } cover, those that overlap counting once. */
export function timeCovered(spans) {
  let [total, countedUpTo] = [0, -Infinity];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    total += Math.max(0, to - Math.max(from, countedUpTo));
    countedUpTo = Math.max(countedUpTo, to);
  }
  return total;
}
