import { StyleSheet, View } from "react-native";

import { SHEETS } from "../../assets/pictures/sheets";
import { CORNERS } from "../../constants/corners";
import { FIRE_FRAME, VIGNETTE } from "../../constants/meadow";
import { placedAt } from "../../utils/world/layout";
import LoneSprite from "../shared/pictures/LoneSprite";
import PictureBox from "../shared/pictures/PictureBox";
import SheetFrames from "../shared/pictures/SheetFrames";

/** The campfire among pines by night, lighting more of them at each level. */
export default function FireVignettePicture({ level, size = 120 }) {
  return (
    <PictureBox size={size} across={VIGNETTE.width}>
      {(pixel) => (
        <View style={styles.frame}>
          <SheetFrames sheet={SHEETS.vignettes} pixel={pixel} first={level} />
          <LoneSprite
            sheet={SHEETS.fire}
            pixel={pixel}
            first={level * FIRE_FRAME.count}
            isHeld={level === 0}
            style={placedAt(
              -VIGNETTE.left - FIRE_FRAME.width / 2,
              -VIGNETTE.top - FIRE_FRAME.baseY,
              pixel,
            )}
          />
        </View>
      )}
    </PictureBox>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNERS.card, overflow: "hidden" },
});
