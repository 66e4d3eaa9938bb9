import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";

import { COLORS } from "../../constants/colors";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";

/** Stands in for the charts: while they load, if they can't, or before any session. */
export default function NoRecords({ records }) {
  const navigation = useNavigation();
  if (records.hasFailed) {
    return (
      <EmptyState
        icon="warning"
        tone="danger"
        title="Couldn’t read your records"
        message="Nothing has been changed."
      >
        <Button label="Try again" onPress={records.retry} />
      </EmptyState>
    );
  }
  if (!records.isLoaded)
    return <ActivityIndicator aria-label="Loading" color={COLORS.focus} />;
  return (
    <EmptyState
      icon="leaf"
      tone="goal"
      title="Start your first session"
      message="Your minutes will show here, and each day of focus grows the moss."
    >
      <Button
        label="Go to the timer"
        look="main"
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
