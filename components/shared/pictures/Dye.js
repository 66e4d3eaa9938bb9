import { View } from "react-native";

import { DYE_BOXES, DYES } from "../../../assets/life/dyes";
import { placedAt } from "../../../utils/world/layout";
import { frameGrid } from "../../../utils/world/sheetCuts";

/**
 * A member's colour, laid behind some `frames` of the sheet called `name`. It
 * shows only through their scarf or blanket, which the sheet leaves clear.
 */
export default function Dye({
  name,
  sheet,
  first,
  frames = 1,
  scarf,
  light = "noon",
  pixel,
}) {
  const { columns, across, down } = frameGrid(sheet);
  return DYE_BOXES[name]
    .slice(first, first + frames)
    .flatMap((boxes, index) => {
      const left = ((first + index) % columns) * across;
      const top = Math.floor((first + index) / columns) * down;
      return boxes.map(([x, y, width, height], number) => (
        <View
          key={`${index} ${number}`}
          style={{
            ...placedAt(left + x, top + y, pixel),
            width: width * pixel,
            height: height * pixel,
            backgroundColor: DYES[light][scarf],
          }}
        />
      ));
    });
}
