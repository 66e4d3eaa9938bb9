// A member whom the camp saw working leaves a trace when they go, until the camp's
// day ends. `seenDate` is the camp's date on which they were last seen so.

export const NEVER_SEEN = "";

/** All that a trace tells of a member's card. */
export function traceCardOf({ displayName, animal, scarf }) {
  return { displayName, animal, scarf };
}

/** Whether a member who appears this way may leave a trace. One who may not loses theirs for good. */
export function leavesTraces(appearMode) {
  return appearMode !== "never";
}

/**
 * The traces, as an object by userId with the `state` "gone", after one `presence:list` message.
 * `members` are those present before it, whose cards the server needn't send again.
 */
export function foldTraces(traces, message, members) {
  const folded = message.isFull ? {} : { ...traces };
  const ended = [
    ...(message.gone ?? []),
    ...(message.members ?? []).map(({ userId }) => userId),
  ].filter((userId) => folded[userId]);
  if (!message.isFull && !message.traces && ended.length === 0) return traces;
  for (const userId of ended) delete folded[userId];
  for (const { userId, ...sent } of message.traces ?? []) {
    const card = sent.animal ? sent : (members[userId] ?? traces[userId]);
    if (card) folded[userId] = { userId, ...traceCardOf(card), state: "gone" };
  }
  return folded;
}
