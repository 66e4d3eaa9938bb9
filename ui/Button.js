import { ActivityIndicator, StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Words from "./Words";

const LOOKS = {
  main: { backgroundColor: COLORS.focus, color: COLORS.textOnBright },
  fire: { backgroundColor: COLORS.fire, color: COLORS.textOnBright },
  plain: { backgroundColor: COLORS.veil, color: COLORS.text },
  danger: { backgroundColor: COLORS.dangerCard, color: COLORS.danger },
  link: { backgroundColor: COLORS.clear, color: COLORS.focus },
};

/** `look` is main, fire, plain, danger or link. `text` shows in place of a longer `label`. */
export default function Button({
  label,
  text = label,
  icon,
  look = "plain",
  isBusy,
  isDisabled,
  style,
  ...props
}) {
  const { backgroundColor, color } = LOOKS[look];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Words kind="strong" color={color} isCentered style={styles.text}>
        {text}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: CORNERS.control,
    flexDirection: "row",
    gap: SPACING.small,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  text: { flexShrink: 1 },
});
