import { Platform, Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../constants/spacing";

// Browsers don't let a button be selected, and phones know nothing of pressed.
const CHOSEN_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** The base of everything tappable: it needs a label, fits a thumb and shows a press. */
export default function Touchable({
  label,
  role = "button",
  isDisabled,
  isChosen,
  style,
  ...props
}) {
  if (!label) throw new Error("Everything tappable needs a label");
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...{ [CHOSEN_STATE]: isChosen }}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
