import { useState } from "react";

import { uses24HourClock } from "../../device/clockHabit";
import { WEEK_DAYS } from "../../rules/records/periods";
import { MOST_EVENTS, sessionTime } from "../../rules/sessions/session";
import {
  readDraft,
  shownBreakPlaces,
  timesOnDate,
} from "../../rules/sessions/sessionDraft";
import { addDays } from "../../rules/time/calendar";
import { dayAt } from "../../rules/time/memberDay";
import { readTypedTime } from "../../rules/time/typedTime";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { formatSessionLength } from "../../utils/format";
import { explainProblem } from "../../utils/records/draftProblems";
import { useSessionTimes } from "./useSessionTimes";
import { useStoredMonths } from "./useStoredMonths";

const MOST_BREAKS = MOST_EVENTS / 2 - 2;
const PAST_ZERO = "That passes its zero, so saving finishes it.";
const UNREAD = "Couldn’t read the sessions around that day. Try again.";

const notYet = (text) => ({
  value: text ?? "",
  isMissing: false,
  placeholder: "Not yet",
});

/**
 * A session's times while they are being typed: the props of each field, and a `preview`.
 * `check()` gives the times, or shows what is wrong. A new session comes `blank`, with its first typing.
 */
export function useSessionDraft(session, blank) {
  const now = useClockStore((clock) => clock.now);
  const { clock, range } = useSessionTimes(session);
  const [uses24Hours] = useState(uses24HourClock);
  // Whatever is untouched follows the session, which may still be running.
  const [typed, setTyped] = useState(blank ?? {});
  // A half-typed time isn't a mistake yet, so it gets only a hint until it is checked.
  const [isChecked, setIsChecked] = useState(false);
  function change(fields) {
    setTyped({ ...typed, ...fields });
    setIsChecked(false);
  }

  const mayRunOn = useHistoryStore(
    (history) => selectCurrentSession(history)?.id === session.id,
  );
  const hasNoEnd = mayRunOn && !typed.end?.trim();
  const present = timesOnDate(session, typed.date, now);
  const presentDate = dayAt(present.start, session);
  const around = useStoredMonths(
    addDays(presentDate, -1),
    addDays(presentDate, WEEK_DAYS + 1),
  );
  // Another device may take a break away meanwhile.
  const rows =
    typed.breaks?.filter(
      ({ place }) => place === undefined || present.breaks[place],
    ) ?? shownBreakPlaces(present).map((place) => ({ place }));
  const isUnderWay = (place) => hasNoEnd && present.breaks[place]?.to === null;
  const timesIn = (text) =>
    text === undefined ? null : readTypedTime(text, { uses24Hours });
  function readRow({ place, from, to }) {
    if (place === undefined && !(from + to).trim()) return {};
    const isOpen = isUnderWay(place) && !to?.trim();
    return { place, from: timesIn(from), to: isOpen ? null : timesIn(to) };
  }
  const read = readDraft(
    session,
    {
      ...typed,
      start: timesIn(typed.start),
      end: hasNoEnd ? null : timesIn(typed.end),
      breaks: rows.map(readRow),
    },
    {
      others: around.sessions.filter(({ id }) => id !== session.id),
      now,
      isNew: Boolean(blank),
      mayRunOn,
    },
  );
  const problem = explainProblem(read, { clock, now });
  const errorIn = (field) => isChecked && read.field === field && problem;
  const date = dayAt(read.start ?? present.start, session);
  const endDate = typed.endDate ?? dayAt(read.end ?? present.end, session);
  const today = dayAt(sessionTime(session, now), session);

  function timeField(name) {
    return {
      value: typed[name] ?? clock(present[name]),
      isMissing: typed[name] === "",
      error: errorIn(name),
      onChangeText: (text) => change({ [name]: text }),
    };
  }

  function breakFields(row, index) {
    const was = present.breaks[row.place];
    const edge = (name) => ({
      value: row[name] ?? clock(Math.min(was?.[name] ?? Infinity, present.end)),
      isMissing: row[name] === "",
      error: errorIn(index),
      onChangeText: (text) =>
        change({
          breaks: rows.map((one) =>
            one === row ? { ...row, [name]: text } : one,
          ),
        }),
    });
    const remove = () => change({ breaks: rows.filter((one) => one !== row) });
    const to = { ...edge("to"), ...(isUnderWay(row.place) && notYet(row.to)) };
    const from = { ...edge("from"), autoFocus: row.place === undefined };
    return { from, to, remove };
  }

  function check() {
    setIsChecked(true);
    if (around.hasFailed) around.retry();
    const { start, end, breaks } = read;
    return problem || !around.isInMemory ? null : { start, end, breaks };
  }

  function preview() {
    if (!around.isInMemory)
      return around.hasFailed ? UNREAD : "Reading that day’s sessions…";
    if (problem) return !isChecked && problem;
    const outcome = `${range(read.start, read.end)}: ${formatSessionLength(read.focus)} of focus`;
    return hasNoEnd && read.end ? `${outcome}. ${PAST_ZERO}` : outcome;
  }

  const stepDate = (days) => () =>
    change({
      date: addDays(date, days),
      endDate: typed.endDate && addDays(endDate, days),
    });
  const stepEndDate = (days) => () =>
    change({ endDate: addDays(endDate, days) });
  const mayEndLater =
    Boolean(typed.endDate) ||
    read.problem === "beforeStart" ||
    (Boolean(read.end) && endDate !== date) ||
    dayAt(present.end, session) !== presentDate;
  return {
    day: !mayRunOn && {
      date,
      onEarlier: stepDate(-1),
      onLater: date < today ? stepDate(1) : undefined,
    },
    endDay: mayEndLater &&
      !hasNoEnd && {
        date: endDate,
        onEarlier: endDate > date ? stepEndDate(-1) : undefined,
        onLater: endDate < today ? stepEndDate(1) : undefined,
      },
    start: timeField("start"),
    end: { ...timeField("end"), ...(mayRunOn && notYet(typed.end)) },
    breaks: rows.map(breakFields),
    addBreak:
      rows.length < MOST_BREAKS &&
      (() => change({ breaks: [...rows, { from: "", to: "" }] })),
    mayRunOn,
    isTouched: Object.keys(typed).length > 0,
    preview: preview(),
    check,
  };
}
