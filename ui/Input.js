import { use } from "react";
import { StyleSheet, TextInput } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING, TOUCH_TARGET } from "../constants/spacing";
import { TEXT_SIZES } from "../constants/typography";
import { IsInSheet } from "./IsInSheet";
import SheetInput from "./SheetInput";

/** The bare box of a field. */
export default function Input({ label, isInvalid, style, ...props }) {
  const Box = use(IsInSheet) ? SheetInput : TextInput;
  return (
    <Box
      aria-label={label}
      aria-invalid={isInvalid}
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.hintText}
      selectionColor={COLORS.focus}
      style={[
        styles.box,
        props.readOnly && styles.readOnly,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    color: COLORS.text,
    fontSize: TEXT_SIZES.body,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  readOnly: {
    backgroundColor: COLORS.clear,
    borderStyle: "dashed",
    color: COLORS.quietText,
  },
  invalid: { borderColor: COLORS.danger },
});
