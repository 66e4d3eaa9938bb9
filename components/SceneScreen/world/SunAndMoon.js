import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { moonPlace, sunPlace } from "../../../utils/world/skyPath";
import SheetFrames from "../../shared/pictures/SheetFrames";
import { easing, shifted } from "./motion";

const FRAMES = { highSun: 0, lowSun: 1, moon: 2 };
const SETTING_DISTANCE = 24;

function Orb({ frame, place: { x, y }, isUp, pixel, isStill }) {
  const radius = SHEETS.orbs.frameWidth / 2;
  return (
    <Animated.View
      style={[
        styles.orb,
        { opacity: Number(isUp) },
        shifted(x - radius, y - radius + (isUp ? 0 : SETTING_DISTANCE), pixel),
        easing(["opacity", "transform"], isStill),
      ]}
    >
      <SheetFrames sheet={SHEETS.orbs} pixel={pixel} first={frame} />
    </Animated.View>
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

const styles = StyleSheet.create({
  orb: { position: "absolute" },
});
