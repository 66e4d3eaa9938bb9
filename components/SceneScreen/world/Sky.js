import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { FAR_SHORE, SKY_GLOW } from "../../../constants/meadow";
import { LIGHTS } from "../../../constants/sky";
import { isWet } from "../../../rules/outdoors/wildlife";
import { placedAt, stripsBetween } from "../../../utils/world/layout";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import Looping from "./Looping";
import { appearing, easing, fadeMs, LIGHT_CHANGE_MS } from "./motion";
import Strips from "./Strips";

const FALL = [
  { at: 0, opacity: 0 },
  { at: 0.975, opacity: 0 },
  { at: 0.985, x: 16, y: 8 },
  { at: 1, x: 40, y: 20, opacity: 0 },
];

function ShootingStar({ layout: { pixel, halfWidth, top } }) {
  return (
    <Looping
      path={FALL}
      isQuick
      ms={45_000}
      lead={0.8}
      pixel={pixel}
      style={placedAt(Math.round(halfWidth * 0.2), top + 14, pixel)}
    >
      <SheetFrames sheet={SHEETS.shootingStar} pixel={pixel} />
    </Looping>
  );
}

function Stars({ layout, isStill }) {
  const { pixel, halfWidth, top } = layout;
  const { frameWidth } = SHEETS.stars;
  return (
    <Animated.View style={appearing(LIGHT_CHANGE_MS * 2, isStill)}>
      {stripsBetween(-halfWidth, halfWidth, frameWidth).map((index) => (
        <Sprite
          key={index}
          sheet={SHEETS.stars}
          pixel={pixel}
          beatsPerFrame={10}
          lead={Math.abs(index) * 0.3}
          style={placedAt((index - 0.5) * frameWidth, top, pixel)}
        />
      ))}
      <ShootingStar layout={layout} />
    </Animated.View>
  );
}

/** The sky's colours, its stars and the glow on the horizon. */
function Sky({ layout, light, weather, isStill }) {
  const { pixel, halfWidth, top } = layout;
  return (
    <>
      <Animated.View
        style={[
          placedAt(-halfWidth - 1, top, pixel),
          {
            width: (halfWidth + 1) * 2 * pixel,
            height: (FAR_SHORE - top) * pixel,
            backgroundColor: LIGHTS[light].sky,
          },
          easing("backgroundColor", isStill),
        ]}
      >
        {Object.entries(LIGHTS).map(([name, { zenith, sky }]) => (
          <Animated.View
            key={name}
            style={[
              StyleSheet.absoluteFill,
              { opacity: Number(name === light) },
              easing("opacity", isStill),
            ]}
          >
            <LinearGradient
              colors={[zenith, sky]}
              locations={[0, 0.6]}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ))}
      </Animated.View>
      {light === "night" && !isWet(weather) && (
        <Stars layout={layout} isStill={isStill} />
      )}
      <Strips
        sheet={SHEETS[`glow-${light}`]}
        left={-halfWidth}
        right={halfWidth}
        y={SKY_GLOW.top}
        pixel={pixel}
        fadeMs={fadeMs(isStill)}
      />
    </>
  );
}

export default memo(Sky);
