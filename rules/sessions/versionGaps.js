// Versions follow the clock, so each upload skips some: a gap, { afterVersion, beforeVersion }.
// No cursor is ever given out in one. A phone that holds such a cursor got it
// from a history that restoring a backup has since undone.

/** How many of an account's gaps are kept apart. */
export const MOST_GAPS = 1000;

/**
 * An account's gaps, oldest first, with one more. Past MOST_GAPS the oldest reaches
 * back to the start, so a cursor too old to check counts as lost, which loses nothing.
 */
export function withGap(gaps, gap) {
  if (gaps.length < MOST_GAPS) return [...gaps, gap];
  const [oldest, ...others] = [...gaps, gap].slice(-MOST_GAPS);
  return [{ ...oldest, afterVersion: 0 }, ...others];
}

/**
 * Whether a cursor's `version` was never given out by the account as it now is.
 * `nextGap` is its first gap to end after that version, if any.
 */
export function isLostVersion(version, { sessionVersion, nextGap }) {
  return version > sessionVersion || version > nextGap?.afterVersion;
}
