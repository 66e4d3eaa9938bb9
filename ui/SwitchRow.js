import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import ActionRow from "./ActionRow";

/** A label on the left and a switch on the right. The whole row is the switch. */
export default function SwitchRow({ value, onChange, ...props }) {
  // In a browser, only buttons take Space by themselves.
  function toggleOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    onChange(!value);
  }

  return (
    <ActionRow
      role="switch"
      secondTap="counts"
      aria-checked={value}
      onPress={() => onChange(!value)}
      onKeyDown={toggleOnSpace}
      {...props}
    >
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          props.isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.round,
    padding: SPACING.tight,
    width: 50,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: COLORS.focus },
  disabled: { opacity: 0.5 },
  thumb: {
    backgroundColor: COLORS.quietText,
    borderRadius: CORNERS.round,
    height: 22,
    width: 22,
  },
  thumbOn: { backgroundColor: COLORS.textOnBright },
});
