// The breaks of a draft, as sessionDraft.js describes it.
import { clamp } from "../input/clamp.js";
import { datesIn } from "../records/periods.js";
import { dayAt } from "../time/memberDay.js";
import { MINUTE, wholeMinutes } from "../time/units.js";
import { instantsShowing } from "./sessionEnd.js";

// It keeps the seconds of the instant that it is `near`, so the focus changes by whole minutes.
function chooseEdge(times, near, { start, end }, session) {
  const [at] = datesIn({
    firstDate: dayAt(start, session),
    lastDate: dayAt(end, session),
  })
    .flatMap((date) =>
      times.flatMap((time) => instantsShowing(date, time, session)),
    )
    .filter((one) => wholeMinutes(one) >= wholeMinutes(start) && one <= end)
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near));
  return at && clamp(at + (near % MINUTE), start, end);
}

function readBreak({ was, ...typed }, { start, end, isOpen }, session) {
  if (!typed.from && !typed.to) return was;
  if (typed.from?.length === 0 || typed.to?.length === 0)
    return { problem: "notATime" };
  const from = typed.from
    ? chooseEdge(typed.from, was?.from ?? start, { start, end }, session)
    : was.from;
  const to = typed.to
    ? chooseEdge(typed.to, was?.to ?? from ?? start, { start, end }, session)
    : (was.to ?? end);
  if (!from || !to) return { problem: "outsideSession" };
  if (isOpen && !typed.to && was.to === null) return { from, to: null };
  return to > from ? { from, to } : { problem: "emptyBreak" };
}

function overlap(first, second) {
  return (
    first.from < (second.to ?? Infinity) && second.from < (first.to ?? Infinity)
  );
}

/**
 * The `breaks` that a draft's come to within a `span`, in order, or else a
 * `problem` and the `index` of its break. The `cutOff` ones stay where they have room.
 */
export function readBreaks(drafts, { span, cutOff }, session) {
  const breaks = [];
  for (const [index, draft] of drafts.entries()) {
    if (!draft.was && !draft.from && !draft.to) continue;
    const { problem, ...read } = readBreak(draft, span, session);
    if (problem) return { problem, index };
    if (breaks.some((other) => overlap(read, other)))
      return { problem: "inOtherBreak", index };
    breaks.push(read);
  }
  const kept = cutOff.filter(
    (one) => !breaks.some((other) => overlap(one, other)),
  );
  return {
    breaks: [...breaks, ...kept].sort(
      (a, b) => a.from - b.from || a.to - (b.to ?? Infinity),
    ),
  };
}
