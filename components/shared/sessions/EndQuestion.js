import { useState } from "react";

import { useTimeOfDay } from "../../../hooks/shared/useTimeOfDay";
import { focusTimeWithEnd, startOf } from "../../../rules/sessions/session";
import { endChoices } from "../../../rules/sessions/sessionClock";
import { dateAt } from "../../../rules/time/calendar";
import { formatDate } from "../../../rules/time/dateWords";
import { formatHoursAndMinutes } from "../../../rules/time/durations";
import { dayAt } from "../../../rules/time/memberDay";
import { MINUTE, wholeMinutes } from "../../../rules/time/units";
import { finishAnywhere } from "../../../stores/sessions/openElsewhere";
import { discardSession } from "../../../stores/sessions/recordsStore";
import { useClockStore } from "../../../stores/timer/clockStore";
import Button from "../../../ui/Button";
import Dialog from "../../../ui/Dialog";
import Words from "../../../ui/Words";
import MinutesField from "../forms/MinutesField";

const WORDS = {
  tooLong: {
    title: "When did this session end?",
    why: (all) =>
      `, over 12 hours ago. Trim it to when you stopped, or confirm all ${all}.`,
    keep: "Confirm all",
    end: "Trim",
  },
  clockSetBack: {
    title: "When did this session end?",
    why: () => ", and the phone’s clock has been set back since.",
    keep: "Keep going",
    end: "Confirm end",
  },
  unheard: {
    title: "Did this session run on?",
    why: (all) =>
      `, which hasn’t said that it ended. Your footprint keeps its minutes for good, so count all ${all}, or trim it to when you stopped.`,
    keep: "Count all",
    end: "Trim",
  },
};

/**
 * Asks where an open session ended, for a `reason` of WORDS, and ends it there.
 * `onKeep(latest)` is the answer that trims nothing. With `onCancel`, it can be left unanswered.
 */
export default function EndQuestion({
  session,
  reason,
  isElsewhere,
  onKeep,
  onCancel,
}) {
  const timeOfDay = useTimeOfDay();
  const { now, today } = useClockStore();
  const { suggested, latest } = endChoices(session, now);
  const start = startOf(session);
  // Discarding would also undo a real finish that the other device has yet to send.
  const min = isElsewhere ? 1 : 0;
  const [endAt, setEndAt] = useState(Math.max(suggested, start + min * MINUTE));
  const [hasProblem, setHasProblem] = useState(false);
  const { timeZone } = session;
  const words = WORDS[reason];
  const isEmpty = endAt - start < MINUTE;

  function moment(instant) {
    const day =
      dayAt(instant, session) === today
        ? ""
        : ` on ${formatDate(dateAt(instant, timeZone), "day")}`;
    return timeOfDay(instant, timeZone) + day;
  }

  function focusUntil(instant) {
    return formatHoursAndMinutes(
      wholeMinutes(focusTimeWithEnd(session, instant)),
    );
  }

  const place = isElsewhere ? " on another device" : "";
  return (
    <Dialog
      icon="time"
      tone="fire"
      title={words.title}
      message={`It began at ${moment(start)}${place}${words.why(focusUntil(latest))}`}
      onClose={onCancel}
      buttons={[
        <Button key="keep" label={words.keep} onPress={() => onKeep(latest)} />,
        <Button
          key="end"
          label={isEmpty ? "Discard" : words.end}
          look={isEmpty ? "danger" : "main"}
          isDisabled={hasProblem}
          onPress={() =>
            isEmpty ? discardSession(session) : finishAnywhere(session, endAt)
          }
        />,
        onCancel && <Button key="cancel" label="Cancel" onPress={onCancel} />,
      ].filter(Boolean)}
    >
      <MinutesField
        label="Length"
        value={wholeMinutes(endAt - start)}
        limits={{ min, max: wholeMinutes(latest - start) }}
        step={5}
        onChange={(minutes) => setEndAt(start + minutes * MINUTE)}
        onProblemChange={setHasProblem}
      />
      <Words isCentered>
        {isEmpty
          ? "With no length, the session\nis left out of your records"
          : `Ends at ${moment(endAt)}\n${focusUntil(endAt)} of focus`}
      </Words>
    </Dialog>
  );
}
