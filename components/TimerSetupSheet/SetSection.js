import { usePips } from "../../hooks/SceneScreen/usePips";
import { BREAK_LIMITS } from "../../rules/sessions/session";
import { SET_LIMITS } from "../../rules/timer/sets";
import {
  changeSetup,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import { restartSet, switchAutomatic } from "../../stores/timer/timerStore";
import Button from "../../ui/Button";
import HeadedSection from "../../ui/HeadedSection";
import SwitchRow from "../../ui/SwitchRow";
import Words from "../../ui/Words";
import { describeSet } from "../../utils/setWords";
import MinutesField from "../shared/forms/MinutesField";

function SetSoFar() {
  const pips = usePips();
  if (pips.done === 0) return null;
  return (
    <>
      <Words kind="small" isCentered>
        {describeSet(pips)}
      </Words>
      <Button label="Restart set" icon="refresh" onPress={() => restartSet()} />
    </>
  );
}

export default function SetSection() {
  const setup = usePreferencesStore((preferences) => preferences.setup);
  return (
    <HeadedSection title="Sets">
      <MinutesField
        label="Set"
        unit="sessions"
        isOneLine
        value={setup.setSize}
        limits={SET_LIMITS}
        onChange={(setSize) => changeSetup({ setSize })}
      />
      <MinutesField
        label="Long rest"
        unit="minutes"
        isOneLine
        value={setup.longRestMinutes}
        limits={BREAK_LIMITS}
        onChange={(longRestMinutes) => changeSetup({ longRestMinutes })}
      />
      {setup.mode === "remaining" && (
        <>
          <SwitchRow
            label="Start rests automatically"
            detail="When a session reaches zero"
            value={setup.startsRests}
            onChange={(startsRests) => switchAutomatic({ startsRests })}
          />
          <SwitchRow
            label="Start sessions automatically"
            detail="When a rest ends, until the set is done"
            value={setup.startsSessions}
            onChange={(startsSessions) => switchAutomatic({ startsSessions })}
          />
        </>
      )}
      <SetSoFar />
    </HeadedSection>
  );
}
