import { memo, use } from "react";

import { COLORS } from "../../../constants/colors";
import { ArtPixel } from "./ArtPixel";
import { Rounded } from "./shapes";

function within(inset) {
  return {
    position: "absolute",
    pointerEvents: "none",
    top: inset,
    right: inset,
    bottom: inset,
    left: inset,
  };
}

/** The ground of a disc or a pill `height` high, stepped like the art. It fills its parent, and a `rim` is one pixel wide. */
function Glass({ height, color = COLORS.glass, rim }) {
  const pixel = use(ArtPixel);
  const diameter = Math.round(height / pixel);
  const rimWidth = rim ? 1 : 0;
  return (
    <>
      {rim && (
        <Rounded
          diameter={diameter}
          pixel={pixel}
          color={rim}
          style={within(0)}
        />
      )}
      <Rounded
        diameter={diameter - 2 * rimWidth}
        pixel={pixel}
        color={color}
        style={within(rimWidth * pixel)}
      />
    </>
  );
}

export default memo(Glass);
