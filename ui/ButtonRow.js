import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";

/** Buttons side by side, or one above another when their words need the room. If it `isEven`, a pair shares the width equally. */
export default function ButtonRow({ isEven, children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.place, isEven && styles.even]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  place: { flexGrow: 1, maxWidth: "100%" },
  even: { minWidth: "47%" },
});
