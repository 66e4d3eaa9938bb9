import { StyleSheet, Text, View } from "react-native";

import { SHEETS } from "../../../assets/scene/sheets";
import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { PIXEL_FONT } from "../../../constants/typography";
import { clamp } from "../../../utils/world/layout";
import { TAG_WIDTH } from "../../../utils/world/view";
import SheetFrames from "../../shared/SheetFrames";

/** A name under an animal's feet. Yours is bright, with a star. */
export default function NameTag({ name, isMine, pixel }) {
  const fontSize = clamp(pixel * 5.2, 14, 24);
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        {
          left: (-TAG_WIDTH / 2) * pixel,
          top: pixel,
          width: TAG_WIDTH * pixel,
        },
      ]}
    >
      <View style={[styles.tag, isMine && styles.myTag]}>
        {isMine && (
          <SheetFrames sheet={SHEETS.star} pixel={pixel < 3 ? 1 : 1.5} />
        )}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          selectable={false}
          style={[
            styles.name,
            isMine && styles.myName,
            { fontSize, lineHeight: Math.ceil(fontSize) },
          ]}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", alignItems: "center", pointerEvents: "none" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.hair,
    maxWidth: "100%",
    paddingHorizontal: 3,
    borderRadius: SPACING.hair,
    backgroundColor: COLORS.glass,
  },
  myTag: { backgroundColor: COLORS.fire },
  name: { flexShrink: 1, fontFamily: PIXEL_FONT, color: COLORS.text },
  myName: { color: COLORS.textOnBright },
});
