import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import Touchable from "./Touchable";
import Words from "./Words";

/** A label on the left and a switch on the right. The whole row is the switch. */
export default function SwitchRow({
  label,
  detail,
  value,
  isDisabled,
  onChange,
}) {
  // In a browser, only buttons take Space by themselves.
  function toggleOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      secondTap="counts"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      onKeyDown={toggleOnSpace}
      style={styles.row}
    >
      <View style={styles.words}>
        <Words>{label}</Words>
        {Boolean(detail) && <Words kind="small">{detail}</Words>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: SPACING.medium },
  words: { flex: 1 },
  track: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.round,
    padding: SPACING.tight,
    width: 50,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: COLORS.focus },
  thumb: {
    backgroundColor: COLORS.quietText,
    borderRadius: CORNERS.round,
    height: 22,
    width: 22,
  },
  thumbOn: { backgroundColor: COLORS.textOnBright },
});
