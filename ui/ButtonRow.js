import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";

/** Two buttons side by side, or one above another when their words need the room. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.place}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  place: { flexGrow: 1, maxWidth: "100%", minWidth: "47%" },
});
