import { Platform, Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../constants/spacing";
import { pressOnRelease } from "./pressOnRelease";
import { useSingleTap } from "./useSingleTap";

// Browsers don't let a button be selected, and phones know nothing of pressed.
const CHOSEN_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/**
 * The base of everything tappable: it needs a label, fits a thumb and shows a press.
 *
 * `secondTap` says what becomes of the second half of a double tap. It is
 * "shielded" from whatever is there by then, "ignored" by a control that stays
 * in place, or it "counts", as on a stepper. A press is dropped if the control's
 * `meaning` changes under the finger.
 */
export default function Touchable({
  label,
  role = "button",
  isDisabled,
  isChosen,
  secondTap = "shielded",
  meaning,
  pressesOnRelease,
  onPressIn,
  onPress,
  style,
  ...props
}) {
  const handlers = useSingleTap({ secondTap, meaning, onPressIn, onPress });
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
      {...(pressesOnRelease ? pressOnRelease(handlers) : handlers)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
