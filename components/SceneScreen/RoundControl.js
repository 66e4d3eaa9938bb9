import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { PIXEL_SIZES } from "../../constants/typography";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import Glass from "./pixels/Glass";
import { Glyph } from "./pixels/shapes";

const ROOMY = 76;
const CRAMPED = 65;

/** `fill` makes it the bright main control. A small one shows its `shortWord`. */
export default function RoundControl({
  label,
  word = label,
  shortWord = word,
  icon,
  size,
  fill,
  ...props
}) {
  const plainColor = props.isDisabled ? COLORS.spent : COLORS.text;
  const color = fill ? COLORS.textOnBright : plainColor;
  const shown = size < ROOMY ? shortWord : word;
  return (
    <Touchable
      label={label}
      meaning={label}
      secondTap="ignored"
      style={[styles.control, { width: size, height: size }]}
      {...props}
    >
      <Glass
        height={size}
        color={fill}
        rim={fill ? COLORS.textOnBright : COLORS.faintRim}
      />
      <Glyph name={icon} cell={size < ROOMY ? 2 : 3} color={color} />
      <Words
        kind="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={(shown.length > 8 || size < CRAMPED) && styles.smallWord}
      >
        {shown}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: "center",
    gap: SPACING.hair,
    justifyContent: "center",
    opacity: 1,
  },
  smallWord: { fontSize: PIXEL_SIZES.small },
});
