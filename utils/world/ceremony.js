// Logs are shown one at a time: "carried" to the fire, then "burning" with their comment.

const COMMENT_MS = 4200;
const HURRIED_COMMENT_MS = 1800;

// In a burst, animals stay seated and comments are brief. Past that, the oldest go unshown.
const LONGEST_CALM_QUEUE = 2;
const LONGEST_QUEUE = 8;

export function createCeremony(earlierLogs) {
  return {
    seenIds: new Set(earlierLogs.map(({ id }) => id)),
    queue: [],
    current: null,
  };
}

function enqueue(ceremony, logs, myUserId) {
  const fresh = logs.filter(({ id }) => !ceremony.seenIds.has(id));
  if (fresh.length === 0) return ceremony;
  const waiting = [...ceremony.queue, ...fresh];
  return {
    ...ceremony,
    seenIds: new Set([...ceremony.seenIds, ...fresh.map(({ id }) => id)]),
    queue: [
      ...waiting.filter(({ userId }) => userId === myUserId),
      ...waiting
        .filter(({ userId }) => userId !== myUserId)
        .slice(-LONGEST_QUEUE),
    ],
  };
}

/** The ceremony as it is `now`. `isOnTheWay(userId)` tells whether that animal has yet to reach the fire. */
export function advanceCeremony(
  earlier,
  { logs, myUserId, isOnTheWay, isPaused, now },
) {
  const ceremony = enqueue(earlier, logs, myUserId);
  if (isPaused) return { ...ceremony, queue: [], current: null };

  let { queue, current } = ceremony;
  if (current?.endsAt <= now) current = null;
  if (!current && queue.length > 0) {
    const [log, ...rest] = queue;
    queue = rest;
    current = {
      log,
      phase: "carried",
      hasBearer: log.userId === myUserId || rest.length <= LONGEST_CALM_QUEUE,
    };
  }
  if (
    current?.phase === "carried" &&
    !(current.hasBearer && isOnTheWay(current.log.userId))
  ) {
    current = {
      ...current,
      phase: "burning",
      endsAt: now + (current.hasBearer ? COMMENT_MS : HURRIED_COMMENT_MS),
    };
  }
  return { ...ceremony, queue, current };
}
