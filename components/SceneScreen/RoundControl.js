import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import Icon from "../../ui/Icon";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

/** `fill` makes it the bright main control. */
export default function RoundControl({
  label,
  word = label,
  icon,
  size,
  fill,
  ...props
}) {
  const plainColor = props.isDisabled ? COLORS.line : COLORS.text;
  const color = fill ? COLORS.textOnBright : plainColor;
  return (
    <Touchable
      label={label}
      meaning={label}
      secondTap="ignored"
      style={[
        styles.control,
        { width: size, height: size, backgroundColor: fill ?? COLORS.glass },
      ]}
      {...props}
    >
      <Icon name={icon} size={fill ? 32 : 24} color={color} />
      <Words
        kind="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={word.length > 8 && styles.longWord}
      >
        {word}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: "center",
    borderRadius: CORNERS.round,
    justifyContent: "center",
    opacity: 1,
  },
  longWord: { fontSize: 16.5 },
});
