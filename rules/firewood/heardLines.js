// Which lines a member has heard, as `{ since, ids }`: all left before the time
// `since`, and those of `ids`. So what is stored stays small in any camp.

/** The footprints not yet heard, oldest first, of those given newest first. Your own need no hearing. */
export function unheardLines(footprints, { since, ids }, myUserId) {
  return footprints
    .filter(
      ({ id, userId, createdAt }) =>
        userId !== myUserId && createdAt >= since && !ids.includes(id),
    )
    .reverse();
}

/** `heard` with `newIds` too. `footprints` are all that could be heard, newest first, or null if they aren't known. */
export function withHeard(heard, newIds, footprints, myUserId) {
  const more = { ...heard, ids: [...new Set([...heard.ids, ...newIds])] };
  if (!footprints?.length) return more;
  const [waiting = footprints[0]] = unheardLines(footprints, more, myUserId);
  const since = [heard.since, waiting.createdAt].sort().at(-1);
  const ids = footprints
    .filter(({ id, createdAt }) => createdAt >= since && more.ids.includes(id))
    .map(({ id }) => id);
  return { since, ids };
}
