import GoalField from "../components/shared/forms/GoalField";
import AppSheet from "../components/shared/navigation/AppSheet";

export default function GoalSheet() {
  return (
    <AppSheet title="Your goal">
      <GoalField />
    </AppSheet>
  );
}
