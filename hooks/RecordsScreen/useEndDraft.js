import { useState } from "react";

import { uses24HourClock } from "../../device/clockHabit";
import { latestMomentOf } from "../../rules/records/records";
import {
  LONGEST_SESSION,
  sessionTime,
  startOf,
} from "../../rules/sessions/session";
import { chooseEnd } from "../../rules/sessions/sessionEnd";
import { addDays } from "../../rules/time/calendar";
import { dayAt } from "../../rules/time/memberDay";
import { readTypedTime } from "../../rules/time/typedTime";
import { findNextStart } from "../../stores/sessions/recordsStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useSessionTimes } from "./useSessionTimes";

/** A new end for a session while it is being typed: what it comes to, or what is wrong with it. */
export function useEndDraft(session) {
  const now = useClockStore((clock) => clock.now);
  const { clock } = useSessionTimes(session);
  const start = startOf(session);
  const present = latestMomentOf(session, now);
  const [uses24Hours] = useState(uses24HourClock);
  // Until it is touched, the end of a running session keeps up with the clock.
  const [typed, setTyped] = useState(null);
  const text = typed ?? clock(present);
  // Until it is chosen, the date follows the time.
  const [chosenDate, setChosenDate] = useState(null);

  const nextStart = findNextStart(session);
  const times = readTypedTime(text, { uses24Hours });
  const { endAt, problem } = chooseEnd(
    session,
    { date: chosenDate, times },
    { nextStart, now },
  );
  const date = chosenDate ?? dayAt(endAt ?? present, session);
  const explanations = {
    notATime: () => `Type a time such as ${clock(present)}`,
    beforeStart: () => `The end must be after the start, at ${clock(start)}`,
    inFuture: () => "The end can’t be in the future",
    intoNext: () => `The next session starts at ${clock(nextStart)}`,
    tooLong: () => "A session can last 7 days at most",
  };

  const latest = Math.min(sessionTime(session, now), start + LONGEST_SESSION);
  const stepBy = (days) => () => setChosenDate(addDays(date, days));
  return {
    date,
    text,
    isTouched: typed !== null || chosenDate !== null,
    endAt: problem ? null : endAt,
    problem: explanations[problem]?.(),
    type: setTyped,
    showEarlier: date > dayAt(start, session) ? stepBy(-1) : undefined,
    showLater: date < dayAt(latest, session) ? stepBy(1) : undefined,
  };
}
