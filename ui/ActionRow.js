import { useId } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING, TOUCH_TARGET } from "../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Words from "./Words";

/** A row to tap: an `icon`, a `label` over its `detail`, and `children` at its end. */
export default function ActionRow({
  icon,
  label,
  detail,
  isDangerous,
  isBusy,
  isDisabled,
  children,
  ...props
}) {
  // A row that can't be used is quieter, but its words still have to be read.
  const color = isDisabled ? COLORS.quietText : isDangerous && COLORS.danger;
  const accent = color || COLORS.focus;
  const detailId = useId();
  return (
    <View style={styles.row}>
      {/* Inside a button, the detail would be lost to a browser's screen reader. */}
      <Touchable
        label={label}
        aria-describedby={detail ? detailId : undefined}
        isDisabled={isDisabled || isBusy}
        aria-busy={isBusy}
        style={[StyleSheet.absoluteFill, styles.button]}
        {...props}
      >
        {({ pressed }) => pressed && <View style={styles.pressed} />}
      </Touchable>
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          icon && <Icon name={icon} size={20} color={accent} />
        )}
        <View style={styles.words}>
          <Words aria-hidden color={color}>
            {label}
          </Words>
          {Boolean(detail) && (
            <Words kind="small" id={detailId}>
              {detail}
            </Words>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.small },
  button: { borderRadius: CORNERS.control },
  pressed: {
    backgroundColor: COLORS.veil,
    borderRadius: CORNERS.control,
    flex: 1,
    pointerEvents: "none",
  },
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.medium,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.small,
    pointerEvents: "none",
  },
  words: { flex: 1, paddingVertical: SPACING.tight },
});
