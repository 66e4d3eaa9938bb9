import { StyleSheet, View } from "react-native";

import { SPACING } from "../../../constants/spacing";
import Button from "../../../ui/Button";
import EmptyState from "../../../ui/EmptyState";
import { FAULT_WORDS } from "./faultWords";

/** An ErrorBoundary's fallback, for a page's content or for the whole app. */
export default function BrokenView({ resetErrorBoundary }) {
  return (
    <View role="alert" style={styles.view}>
      <EmptyState {...FAULT_WORDS}>
        <Button
          label="Try again"
          look="main"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, justifyContent: "center", padding: SPACING.large },
});
