import { BREAK_LIMITS, FOCUS_LIMITS } from "../../rules/sessions/session";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import {
  changeSetup,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import Choice from "../../ui/Choice";
import Strip from "../../ui/Strip";
import Words from "../../ui/Words";
import MinutesField from "../shared/forms/MinutesField";
import Presets from "./Presets";
import SetSection from "./SetSection";

const MODE_OPTIONS = [
  { value: "remaining", label: "Remaining time" },
  { value: "countUp", label: "Count up" },
];

export default function TimerSetup() {
  const { mode, focusMinutes, breakMinutes } = usePreferencesStore(
    ({ setup }) => setup,
  );
  const hasSession = useHistoryStore((history) =>
    Boolean(selectCurrentSession(history)),
  );
  return (
    <>
      {hasSession && (
        <Strip icon="information-circle">
          New lengths apply from the next session that you start.
        </Strip>
      )}
      <Presets />
      <Choice
        label="Timer mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(chosen) => changeSetup({ mode: chosen })}
      />
      {mode === "remaining" ? (
        <MinutesField
          label="Focus"
          value={focusMinutes}
          limits={FOCUS_LIMITS}
          onChange={(minutes) => changeSetup({ focusMinutes: minutes })}
        />
      ) : (
        <Words kind="small">
          The timer counts up from zero until you finish.
        </Words>
      )}
      <MinutesField
        label="Break"
        value={breakMinutes}
        limits={BREAK_LIMITS}
        onChange={(minutes) => changeSetup({ breakMinutes: minutes })}
      />
      <SetSection />
    </>
  );
}
