import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";
import Words from "./Words";

export default function HeadedSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Words kind="heading">{title}</Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.medium },
});
