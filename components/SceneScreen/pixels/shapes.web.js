// A browser can cut a stepped shape out of one element.
import { View } from "react-native";

import { cornerSteps, glyphBoxes } from "../../../utils/pixelShapes";

/** A box with round ends, `diameter` pixels high. */
export function Rounded({ diameter, pixel, color, style }) {
  const steps = cornerSteps(diameter);
  const down = [
    ...steps.flatMap(({ inset, top, bottom }) => [
      [inset, top],
      [inset, bottom],
    ]),
    [0, steps.at(-1)?.bottom ?? 0],
  ];
  const up = [...down].reverse();
  const near = (pixels) => `${pixels * pixel}px`;
  const far = (pixels) => `calc(100% - ${near(pixels)})`;
  const outline = [
    down.map(([x, y]) => `${near(x)} ${near(y)}`),
    up.map(([x, y]) => `${near(x)} ${far(y)}`),
    down.map(([x, y]) => `${far(x)} ${far(y)}`),
    up.map(([x, y]) => `${far(x)} ${near(y)}`),
  ];
  return (
    <View
      style={[
        style,
        { backgroundColor: color, clipPath: `polygon(${outline.join()})` },
      ]}
    />
  );
}

/** One of PIXEL_GLYPHS as decoration: its button carries the name. */
export function Glyph({ name, cell = 2, color }) {
  const { boxes, ...size } = glyphBoxes(name, cell);
  const path = boxes.map(
    ({ left, top, width, height }) =>
      `M${left} ${top}h${width}v${height}h${-width}z`,
  );
  return (
    <View
      style={{
        ...size,
        backgroundColor: color,
        clipPath: `path("${path.join("")}")`,
      }}
    />
  );
}
