import { StyleSheet, Text, View } from "react-native";

import { SHEETS } from "../../../assets/scene/sheets";
import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { PIXEL_FONT } from "../../../constants/typography";
import { clamp } from "../../../rules/input/clamp";
import { placedAt } from "../../../utils/world/layout";
import SheetFrames from "../../shared/pictures/SheetFrames";

/** A name at most `width` wide. Yours is bright and starred, and a trace's is quiet. */
export default function NameTag({ name, width, isMine, isQuiet, pixel }) {
  const fontSize = clamp(Math.round(pixel * 4.7), 13, 24);
  const starPixel = Math.ceil(pixel) / 2;
  return (
    <View aria-hidden style={[styles.row, { width: width * pixel }]}>
      <View
        style={[
          styles.tag,
          { paddingHorizontal: Math.floor(pixel) },
          isMine && styles.myTag,
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          style={[
            styles.name,
            isMine && styles.myName,
            isQuiet && styles.quietName,
            { fontSize },
          ]}
        >
          {name}
        </Text>
        {isMine && (
          <SheetFrames
            sheet={SHEETS.star}
            pixel={starPixel}
            style={placedAt(-7, -5, starPixel)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", pointerEvents: "box-none" },
  tag: {
    maxWidth: "100%",
    borderRadius: SPACING.hair,
    backgroundColor: COLORS.glass,
  },
  myTag: { backgroundColor: COLORS.fire },
  name: { fontFamily: PIXEL_FONT, color: COLORS.text, textAlign: "center" },
  quietName: { color: COLORS.quietText },
  myName: { color: COLORS.textOnBright },
});
