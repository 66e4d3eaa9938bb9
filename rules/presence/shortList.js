// Most `presence:list` messages only change someone's state, and the names of their fields are
// a third of them. A socket that asks gets those as [userId, state, todayMinutes] rows.

/** A `presence:list` message as rows, or as it is if it says more than they can. */
export function shortenList(message) {
  const { members, ...rest } = message;
  if (Object.keys(rest).length > 0 || members.some(({ animal }) => animal))
    return message;
  return members.map(({ userId, state, todayMinutes }) => [
    userId,
    state,
    todayMinutes,
  ]);
}

/** A socket's message in its usual form, whether or not it came as rows. */
export function lengthenList(message) {
  if (!Array.isArray(message)) return message;
  return {
    members: message.map(([userId, state, todayMinutes]) => ({
      userId,
      state,
      todayMinutes,
    })),
  };
}
