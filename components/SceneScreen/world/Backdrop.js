import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { hasBirds, isWet } from "../../../rules/outdoors/wildlife";
import { describeSky } from "../../../utils/world/lights";
import { withOutdoors } from "../../../utils/world/outdoorWords";
import { OWN_LAYER } from "../../shared/pictures/pixelStyles";
import Clouds from "./Clouds";
import Distance from "./Distance";
import Sky from "./Sky";
import SunAndMoon from "./SunAndMoon";
import Visitor from "./Visitor";
import { FarMist, Overcast } from "./Weather";

/** All that lies behind the meadow. Its name covers the top `height` points. */
function Backdrop({ height, dayProgress, visitor, ...scene }) {
  const {
    layout: { origin },
    light,
    weather,
  } = scene;
  return (
    <View
      accessible
      testID="sky"
      role="img"
      aria-label={withOutdoors(describeSky(light, dayProgress), {
        weather,
        visitor,
      })}
      style={{ height }}
    >
      <View style={[styles.origin, { left: origin.x, top: origin.y }]}>
        <Sky {...scene} />
        {!isWet(weather) && <Clouds {...scene} />}
        <Overcast {...scene} />
        <Visitor {...scene} visitor={visitor} place="sky" />
        {/* The sun tells the day's progress, so nothing hides it. */}
        <SunAndMoon {...scene} dayProgress={dayProgress} />
        <Distance {...scene} hasBirds={hasBirds(weather)} />
        {weather === "mist" && <FarMist {...scene} />}
        <Visitor {...scene} visitor={visitor} place="lake" />
      </View>
    </View>
  );
}

export default memo(Backdrop);

const styles = StyleSheet.create({
  // The page under it is then one flat colour, which a browser fills quickly.
  origin: { position: "absolute", pointerEvents: "none", ...OWN_LAYER },
});
