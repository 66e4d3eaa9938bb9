import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import Words from "../../ui/Words";

/** It has a heading's look, but not its role. */
export function Figure({ label, testID, children }) {
  return (
    <View style={styles.figure}>
      <Words kind="caption">{label}</Words>
      <Words
        kind="heading"
        role={undefined}
        aria-level={undefined}
        testID={testID}
      >
        {children}
      </Words>
    </View>
  );
}

export default function Figures({ children }) {
  return <View style={styles.figures}>{children}</View>;
}

const styles = StyleSheet.create({
  figures: {
    columnGap: SPACING.medium,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.small,
  },
  figure: { flexGrow: 1 },
});
