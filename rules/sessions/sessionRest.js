// A finished session's `rest` is the last tap on Rest or Skip that followed it,
// as { at, minutes }, so that every device shows the same. A skip has no minutes.

/** The session followed by a rest of some minutes from `now`. Its other fields rank in a merge as they did. */
export function withRest(session, minutes, now) {
  const at = Math.max(now, (session.rest?.at ?? 0) + 1);
  return { ...session, rest: { at, minutes } };
}

/** Whether two versions agree on their rest. */
export function hasSameRest(first, second) {
  return (
    first.rest?.at === second.rest?.at &&
    first.rest?.minutes === second.rest?.minutes
  );
}

/** { rest } of whichever version's was tapped later, or nothing if neither has one. */
export function laterRest(first, second) {
  const [rest] = [first.rest, second.rest]
    .filter(Boolean)
    .sort((one, other) => other.at - one.at || other.minutes - one.minutes);
  return rest && { rest };
}

/** A reply's sessions with the rests that were `sent`. An older server keeps none, and would be sent them for ever. */
export function withSentRests(heard, sent) {
  const rests = new Map(sent.map(({ id, rest }) => [id, rest]));
  return heard.map((session) =>
    !session.rest && rests.get(session.id)
      ? { ...session, rest: rests.get(session.id) }
      : session,
  );
}
