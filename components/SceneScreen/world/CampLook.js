import { StyleSheet, Text, View } from "react-native";

import {
  CAMP_TREES,
  NAME_BOARD,
  TENT,
  TENT_CLOTHS,
} from "../../../constants/campLook";
import { COLORS } from "../../../constants/colors";
import { PIXEL_FONT } from "../../../constants/typography";
import { campLookOf } from "../../../utils/world/campSeed";
import { placedAt } from "../../../utils/world/layout";
import PixelImage from "../../shared/pictures/PixelImage";
import SheetFrames from "../../shared/pictures/SheetFrames";
import { landSheet } from "./landSheet";

const LONGEST_LARGE_NAME = 14;

// The header says the name too, in full and at the reader's size.
function CampName({ name, pixel }) {
  const { left, top, width, height } = NAME_BOARD.face;
  const fontSize = pixel * (name.length > LONGEST_LARGE_NAME ? 5 : 6);
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        placedAt(left, top, pixel),
        { width: width * pixel, height: height * pixel },
      ]}
    >
      <Text
        testID="name-board"
        allowFontScaling={false}
        numberOfLines={1}
        selectable={false}
        style={[styles.name, { fontSize, lineHeight: height * pixel }]}
      >
        {name}
      </Text>
    </View>
  );
}

/** The trees, name board and tent that are this camp's own. */
export default function CampLook({
  campSeed,
  campName,
  lighting,
  pixel,
  fadeMs,
}) {
  const { cloth, trees } = campLookOf(campSeed);
  const tents = { sheet: landSheet("tents", lighting), pixel, fadeMs };
  return (
    <>
      <PixelImage
        sheet={landSheet(trees, lighting)}
        pixel={pixel}
        x={CAMP_TREES.box.left}
        y={CAMP_TREES.box.top}
        fadeMs={fadeMs}
      />
      {Boolean(campName) && (
        <>
          <SheetFrames
            {...tents}
            first={TENT_CLOTHS.length}
            style={placedAt(NAME_BOARD.box.left, NAME_BOARD.box.top, pixel)}
          />
          <CampName name={campName} pixel={pixel} />
        </>
      )}
      <SheetFrames
        {...tents}
        first={cloth}
        style={placedAt(TENT.box.left, TENT.box.top, pixel)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: "center", pointerEvents: "none" },
  name: { fontFamily: PIXEL_FONT, color: COLORS.text, textAlign: "center" },
});
