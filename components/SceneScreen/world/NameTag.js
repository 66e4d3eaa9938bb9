import { StyleSheet, Text, View } from "react-native";

import { SHEETS } from "../../../assets/scene/sheets";
import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { PIXEL_FONT } from "../../../constants/typography";
import { clamp, placedAt } from "../../../utils/world/layout";
import { MY_TAG_WIDTH, TAG_WIDTH } from "../../../utils/world/view";
import SheetFrames from "../../shared/pictures/SheetFrames";

/** A name under an animal's feet. Yours is bright and starred, and has more room. */
export default function NameTag({ name, isMine, pixel }) {
  const fontSize = clamp(Math.round(pixel * 5), 13, 24);
  const width = isMine ? MY_TAG_WIDTH : TAG_WIDTH;
  const starPixel = Math.ceil(pixel) / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        placedAt(-width / 2, 1, pixel),
        { width: width * pixel },
      ]}
    >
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
          style={[styles.name, isMine && styles.myName, { fontSize }]}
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
  row: { alignItems: "center", pointerEvents: "none" },
  tag: {
    maxWidth: "100%",
    borderRadius: SPACING.hair,
    backgroundColor: COLORS.glass,
  },
  myTag: { backgroundColor: COLORS.fire },
  name: { fontFamily: PIXEL_FONT, color: COLORS.text, textAlign: "center" },
  myName: { color: COLORS.textOnBright },
});
