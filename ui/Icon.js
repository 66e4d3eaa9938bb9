// The package's own component would put its font loader on the way to the first frame.
import { StyleSheet, Text } from "react-native";

import { COLORS } from "../constants/colors";
import { ICON_FONT } from "../constants/typography";
import { textLine } from "../utils/textLine";
// The font's whole table would add 13 kB of unused icons to the first download.
import GLYPHS from "./iconCodes.json";

/** An Ionicon as decoration: its neighbour or its button carries the name. */
export default function Icon({ name, size = 22, color = COLORS.text }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.icon,
        textLine({ fontFamily: ICON_FONT, fontSize: size, height: size }),
        { color, width: size },
      ]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, includeFontPadding: false },
});
