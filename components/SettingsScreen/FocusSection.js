import {
  keepScreenAwake,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import HeadedSection from "../../ui/HeadedSection";
import RowGroup from "../../ui/RowGroup";
import SwitchRow from "../../ui/SwitchRow";
import GoalField from "../shared/forms/GoalField";
import DayEndField from "./DayEndField";

export default function FocusSection() {
  const isAwake = usePreferencesStore(
    ({ keepsScreenAwake }) => keepsScreenAwake,
  );
  return (
    <HeadedSection title="Focus">
      <RowGroup>
        <GoalField />
        <DayEndField />
        <SwitchRow
          label="Keep the screen awake"
          detail="While a session runs"
          value={isAwake}
          onChange={keepScreenAwake}
        />
      </RowGroup>
    </HeadedSection>
  );
}
