import { StyleSheet } from "react-native";
import { SPACING } from "../../../constants/spacing";
import { GOAL_LIMITS } from "../../../rules/account/profile";
import {
  editProfile,
  useProfileStore,
} from "../../../stores/settings/profileStore";
import Stack from "../../../ui/Stack";
import Words from "../../../ui/Words";
import MinutesField from "./MinutesField";

export default function GoalField() {
  const goal = useProfileStore(({ goalMinutes }) => goalMinutes);
  return (
    <Stack gap="small" style={styles.field}>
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
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.small } });
