import { GOAL_LIMITS } from "../../rules/account/profile";
import {
  keepScreenAwake,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import {
  editProfile,
  useProfileStore,
} from "../../stores/settings/profileStore";
import HeadedSection from "../../ui/HeadedSection";
import SwitchRow from "../../ui/SwitchRow";
import Words from "../../ui/Words";
import MinutesField from "../shared/forms/MinutesField";
import DayEndField from "./DayEndField";

export default function FocusSection() {
  const goal = useProfileStore(({ goalMinutes }) => goalMinutes);
  const isAwake = usePreferencesStore(
    ({ keepsScreenAwake }) => keepsScreenAwake,
  );
  return (
    <HeadedSection title="Focus">
      <MinutesField
        label="Daily goal"
        value={goal}
        limits={GOAL_LIMITS}
        step={5}
        waitsForBlur
        onChange={(goalMinutes) => editProfile({ goalMinutes })}
      />
      <Words kind="small">
        Night falls when you reach it. Past days keep the goal that they had.
      </Words>
      <DayEndField />
      <SwitchRow
        label="Keep the screen awake"
        detail="While a session runs"
        value={isAwake}
        onChange={keepScreenAwake}
      />
    </HeadedSection>
  );
}
