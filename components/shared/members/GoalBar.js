import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";

/** A row of `count` blocks, lit as far as `share`. The words beside it say the same. */
export default function GoalBar({ share, color, count = 20 }) {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.block,
            (index + 1) / count <= share && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: SPACING.hair },
  block: { backgroundColor: COLORS.unlit, flex: 1, height: SPACING.small },
});
