import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Words from "./Words";

function StripButton({ kind, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.action, style]}>
      <Words
        kind={kind}
        color={COLORS.textOnBright}
        maxFontSizeMultiplier={1.4}
      >
        {props.label}
      </Words>
    </Touchable>
  );
}

/** A pale bar of news, with an optional `action` and `dismissal`, each { label, onPress }. */
export default function Strip({ icon, action, dismissal, children }) {
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={16} color={COLORS.textOnBright} />
      <Words
        kind="small"
        color={COLORS.textOnBright}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {children}
      </Words>
      {action && <StripButton kind="strong" {...action} />}
      {dismissal && (
        <StripButton kind="small" style={styles.dismissal} {...dismissal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: "center",
    backgroundColor: COLORS.strip,
    borderRadius: CORNERS.control,
    flexDirection: "row",
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
  },
  text: { flex: 1, paddingVertical: SPACING.tight },
  dismissal: { marginLeft: SPACING.tight },
  action: { alignItems: "center", justifyContent: "center" },
});
