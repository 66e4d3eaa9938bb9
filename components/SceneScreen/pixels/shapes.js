// Stepped shapes made of plain views, so that the first frame needs no picture or library.
import { View } from "react-native";

import { cornerSteps, glyphBoxes } from "../../../utils/pixelShapes";

/** A box with round ends, `diameter` pixels high. */
export function Rounded({ diameter, pixel, color, style }) {
  const steps = cornerSteps(diameter);
  const middle = (steps.at(-1)?.bottom ?? 0) * pixel;
  const bands = steps.flatMap(({ inset, top, bottom }) =>
    ["top", "bottom"].map((edge) => ({
      [edge]: top * pixel,
      height: (bottom - top) * pixel,
      left: inset * pixel,
      right: inset * pixel,
    })),
  );
  return (
    <Boxes
      boxes={[...bands, { top: middle, bottom: middle, left: 0, right: 0 }]}
      color={color}
      style={style}
    />
  );
}

/** One of PIXEL_GLYPHS as decoration: its button carries the name. */
export function Glyph({ name, cell = 2, color }) {
  const { boxes, ...size } = glyphBoxes(name, cell);
  return <Boxes boxes={boxes} color={color} style={size} />;
}

function Boxes({ boxes, color, style }) {
  return (
    <View style={style}>
      {boxes.map((box, index) => (
        <View
          key={index}
          style={{ ...box, position: "absolute", backgroundColor: color }}
        />
      ))}
    </View>
  );
}
