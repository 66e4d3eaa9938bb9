import { endOf, startOf } from "../../rules/sessions/session";

/** What to tell a member of the problem that `readDraft` found. `clock` writes a time. */
export function explainProblem(
  { problem, field, start, other },
  { clock, now },
) {
  const explanations = {
    notATime: () => `Type a time such as ${clock(now)}`,
    inFuture: () => `The ${field} can’t be in the future`,
    beforeStart: () => `The end must be after the start, at ${clock(start)}`,
    needsEnd: () => "A session of over 12 hours needs an end",
    tooLong: () => "A session can last 7 days at most",
    tooFar: () =>
      "A session can move by 7 days at most. Delete it and add another.",
    intoNext: () => `The next session starts at ${clock(startOf(other))}`,
    inOther: () =>
      endOf(other)
        ? `That overlaps the session from ${clock(startOf(other))} to ${clock(endOf(other))}`
        : `That overlaps the session running since ${clock(startOf(other))}`,
    outsideSession: () => "A break must lie within the session",
    emptyBreak: () => "A break must end after it starts",
    inOtherBreak: () => "That overlaps another break",
  };
  return explanations[problem]?.();
}
