import { useState } from "react";

import { useTimeOfDay } from "../../hooks/shared/useTimeOfDay";
import { focusTimeWithEnd, startOf } from "../../rules/sessions/session";
import {
  endChoices,
  reasonToAskForEnd,
} from "../../rules/sessions/sessionClock";
import { dateAt, wallClockAt } from "../../rules/time/calendar";
import { MINUTE, wholeMinutes } from "../../rules/time/units";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { carryOn, finishAt } from "../../stores/timer/timerStore";
import Button from "../../ui/Button";
import Dialog from "../../ui/Dialog";
import Words from "../../ui/Words";
import { formatHoursAndMinutes } from "../../utils/format";
import MinutesField from "../shared/forms/MinutesField";

function Question({ session, reason }) {
  const timeOfDay = useTimeOfDay();
  const [{ suggested, latest }] = useState(() =>
    endChoices(session, useClockStore.getState().now),
  );
  const [endAt, setEndAt] = useState(suggested);
  const [hasProblem, setHasProblem] = useState(false);
  const start = startOf(session);
  const { timeZone } = session;

  function moment(instant) {
    const isOtherDay =
      dateAt(instant, timeZone) !== useClockStore.getState().today;
    const day = isOtherDay
      ? wallClockAt(instant, timeZone).format(" [on] ddd D MMM")
      : "";
    return timeOfDay(instant, timeZone) + day;
  }

  function focusUntil(instant) {
    return formatHoursAndMinutes(
      wholeMinutes(focusTimeWithEnd(session, instant)),
    );
  }

  const isTooLong = reason === "tooLong";
  return (
    <Dialog
      icon="time"
      tone="fire"
      title="When did this session end?"
      message={
        isTooLong
          ? `It began at ${moment(start)}, over 12 hours ago. Trim it to when you stopped, or confirm all ${focusUntil(latest)}.`
          : `It began at ${moment(start)}, and the phone’s clock has been set back since.`
      }
      buttons={[
        isTooLong ? (
          <Button
            key="all"
            label="Confirm all"
            onPress={() => finishAt(latest)}
          />
        ) : (
          <Button key="on" label="Keep going" onPress={carryOn} />
        ),
        <Button
          key="trim"
          label={isTooLong ? "Trim" : "Confirm end"}
          look="main"
          isDisabled={hasProblem}
          onPress={() => finishAt(endAt)}
        />,
      ]}
    >
      <MinutesField
        label="Length"
        value={wholeMinutes(endAt - start)}
        limits={{ min: 0, max: wholeMinutes(latest - start) }}
        step={5}
        onChange={(minutes) => setEndAt(start + minutes * MINUTE)}
        onProblemChange={setHasProblem}
      />
      <Words
        isCentered
      >{`Ends at ${moment(endAt)}\n${focusUntil(endAt)} of focus`}</Words>
    </Dialog>
  );
}

/** Asks for the end of a session that was forgotten, or whose clock was set back. */
export default function SessionEndDialog() {
  const session = useHistoryStore(selectCurrentSession);
  const reason = useClockStore(
    ({ now }) => session && reasonToAskForEnd(session, now),
  );
  return reason ? (
    <Question key={session.id + reason} session={session} reason={reason} />
  ) : null;
}
