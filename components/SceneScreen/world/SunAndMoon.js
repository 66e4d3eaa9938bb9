import { memo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { placedAt } from "../../../utils/world/layout";
import { shifted } from "../../../utils/world/shifted";
import { moonPlace, sunPlace } from "../../../utils/world/skyPath";
import SheetFrames from "../../shared/pictures/SheetFrames";
import { easing } from "./motion";

const FRAMES = { highSun: 0, lowSun: 1, moon: 2 };
const SETTING_DISTANCE = 24;

function Orb({ frame, place: { x, y }, isUp, pixel, isStill }) {
  const radius = SHEETS.orbs.frameWidth / 2;
  // Only rising and setting are eased. The sun's small step each minute takes one frame.
  return (
    <View style={placedAt(x - radius, y - radius, pixel)}>
      <Animated.View
        style={[
          { opacity: Number(isUp) },
          shifted(0, isUp ? 0 : SETTING_DISTANCE, pixel),
          easing(["opacity", "transform"], isStill),
        ]}
      >
        <SheetFrames sheet={SHEETS.orbs} pixel={pixel} first={frame} />
      </Animated.View>
    </View>
  );
}

function SunAndMoon({ layout, light, dayProgress, isStill }) {
  const shared = { pixel: layout.pixel, isStill };
  return (
    <>
      <Orb
        {...shared}
        frame={
          light === "dusk" || light === "night" ? FRAMES.lowSun : FRAMES.highSun
        }
        place={sunPlace(dayProgress, layout)}
        isUp={light !== "night"}
      />
      <Orb
        {...shared}
        frame={FRAMES.moon}
        place={moonPlace(layout)}
        isUp={light === "night"}
      />
    </>
  );
}

export default memo(SunAndMoon);
