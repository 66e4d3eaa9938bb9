import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";

import { frameAt } from "../../../utils/world/movement";
import { frameGrid } from "../../../utils/world/sheetCuts";
import { shifted } from "../../../utils/world/shifted";
import { useBeat } from "./Beat";
import Moving from "./Moving";
import PixelImage from "./PixelImage";

/**
 * Plays frames of a sheet, by default a whole row, by sliding it behind a window.
 * `isBlink` shows the second of two only now and then, `playsOnce` stops on the
 * last, `isHeld` stays on the first, and `lead`, from 0 to 1, keeps sprites out of step.
 * Whatever is `behind` the sheet slides with it.
 */
function Sprite({
  sheet,
  pixel,
  first = 0,
  frames = sheet.width / sheet.frameWidth,
  beatsPerFrame = 1,
  lead = 0,
  isBlink = false,
  playsOnce = false,
  isHeld = false,
  fadeMs,
  behind,
  style,
}) {
  const { frameWidth, frameHeight } = sheet;
  const { columns, across, down } = frameGrid(sheet);
  const { beat, evenBeat, readBeat } = useBeat();
  const [firstBeat] = useState(playsOnce ? readBeat : 0);
  const ownBeat = beatsPerFrame === 1 || playsOnce ? beat : evenBeat;
  const followed = isHeld ? null : ownBeat;

  const sliding = useAnimatedStyle(() => {
    const play = { frames, beatsPerFrame, lead, isBlink, playsOnce };
    const frame =
      first + (followed ? frameAt(followed.get() - firstBeat, play) : 0);
    return shifted(
      -(frame % columns) * across,
      -Math.floor(frame / columns) * down,
      pixel,
    );
  });

  const size = { width: frameWidth * pixel, height: frameHeight * pixel };
  return (
    <View style={[styles.window, size, style]}>
      <Moving isHeld={isHeld} style={sliding}>
        {behind}
        <PixelImage sheet={sheet} pixel={pixel} fadeMs={fadeMs} />
      </Moving>
    </View>
  );
}

export default memo(Sprite);

const styles = StyleSheet.create({
  window: { overflow: "hidden", pointerEvents: "none" },
});
