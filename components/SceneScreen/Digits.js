import { StyleSheet, Text } from "react-native";

import { COLORS } from "../../constants/colors";
import { PIXEL_FONT } from "../../constants/typography";
import { useDial } from "../../hooks/SceneScreen/useDial";
import { formatDigits } from "../../utils/format";
import { textLine } from "../../utils/textLine";

const SHARE_OF_DIAL_BY_LENGTH = { 5: 0.41, 7: 0.315 };
const SMALLEST_SHARE = 0.27;

export default function Digits({ dialSize }) {
  const text = formatDigits(useDial(({ seconds }) => seconds));
  const fontSize = Math.round(
    dialSize * (SHARE_OF_DIAL_BY_LENGTH[text.length] ?? SMALLEST_SHARE),
  );
  // They already fill the dial, so larger text would only clip them.
  return (
    <Text
      testID="timer-digits"
      role="timer"
      allowFontScaling={false}
      style={[
        styles.digits,
        textLine({
          fontFamily: PIXEL_FONT,
          fontSize,
          height: Math.round(dialSize * 0.34),
        }),
        { width: dialSize },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: {
    color: COLORS.brightText,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    textAlign: "center",
  },
});
