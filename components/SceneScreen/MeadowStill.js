import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GROUND_COLORS, SHEETS as STILLS } from "../../assets/stills/sheets";
import { FAR_SHORE } from "../../constants/meadow";
import { LIGHTS, lightAt } from "../../constants/sky";
import { STILL } from "../../constants/still";
import { useSeason } from "../../hooks/SceneScreen/useSeason";
import { useSky } from "../../hooks/SceneScreen/useSky";
import { fitWorld } from "../../utils/world/layout";
import { StillPicture, gradientStyle } from "./StillPicture";

// Long enough for the World to have faded in over it.
const LINGER_MS = 3000;

function Picture({ size, stage }) {
  const { isKnown, ...time } = useSky();
  const season = useSeason();
  const { scale: deviceScale } = useWindowDimensions();
  // Until today is read, it can't be told whether night has fallen.
  if (!isKnown) return null;
  const light = lightAt(time);
  const { zenith, sky } = LIGHTS[light];
  const { pixel, origin } = fitWorld({ ...size, stage, deviceScale });
  return (
    <View
      aria-hidden
      style={[styles.ground, { backgroundColor: GROUND_COLORS[season][light] }]}
    >
      <View
        style={[
          { height: origin.y + FAR_SHORE * pixel },
          gradientStyle(`linear-gradient(${zenith}, ${sky} 60%)`),
        ]}
      />
      <StillPicture
        source={STILLS[`${season}-meadow-${light}`].source}
        style={{
          position: "absolute",
          left: origin.x + STILL.left * pixel,
          top: origin.y + STILL.top * pixel,
          width: STILL.width * pixel,
          height: STILL.height * pixel,
        }}
      />
    </View>
  );
}

/** The empty meadow, exactly where the World will draw it. It leaves once it `isCovered` by the World, and returns if that breaks. */
export default function MeadowStill({ isCovered, ...props }) {
  const [hasLeft, setHasLeft] = useState(false);
  if (hasLeft && !isCovered) setHasLeft(false);

  useEffect(() => {
    if (!isCovered) return;
    const timeout = setTimeout(() => setHasLeft(true), LINGER_MS);
    return () => clearTimeout(timeout);
  }, [isCovered]);

  return !hasLeft && <Picture {...props} />;
}

const styles = StyleSheet.create({
  ground: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
