import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";

/** Rows on one panel, with a line between each and the next. */
export default function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.ruled]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    backgroundColor: COLORS.sheet,
    borderRadius: CORNERS.card,
    paddingHorizontal: SPACING.medium,
  },
  row: { paddingVertical: SPACING.tight },
  ruled: { borderTopColor: COLORS.veil, borderTopWidth: 1 },
});
