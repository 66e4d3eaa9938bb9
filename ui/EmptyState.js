import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";
import IconTile from "./IconTile";
import Words from "./Words";

/** Says why there is nothing here; `children` say what to do next. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} />
      <Words kind="strong" isCentered>
        {title}
      </Words>
      {Boolean(message) && (
        <Words kind="small" isCentered>
          {message}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.large,
  },
});
