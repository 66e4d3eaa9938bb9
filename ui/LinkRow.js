import { StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Words from "./Words";

/** A row that leads to another page. */
export default function LinkRow({ label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Words style={styles.text}>{label}</Words>
      <Icon name="chevron-forward" size={18} color={COLORS.quietText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: SPACING.medium },
  text: { flex: 1 },
});
