import { placedAt } from "../../../utils/world/layout";
import Sprite from "../../shared/pictures/Sprite";
import Looping from "./Looping";

// Each is [share of the way from the middle to the edge, y], among the trees and bushes.
const STARTS = [
  [-0.95, -84],
  [0.45, -78],
  [-0.55, -66],
  [-0.9, -14],
  [0.1, -56],
  [0.55, -8],
  [-0.45, 16],
];

// It swings from side to side as the breeze carries it down.
const FALL = [
  { x: 0, y: 0, opacity: 0 },
  { x: 8, y: 7 },
  { x: 3, y: 17 },
  { x: 17, y: 25 },
  { x: 11, y: 36 },
  { x: 26, y: 44 },
  { x: 21, y: 55 },
  { x: 33, y: 62 },
  { x: 34, y: 64, opacity: 0 },
];

/** A few leaves or petals. Each row of the `sheet` is one of them turning over. */
export default function Tumbling({ sheet, layout: { pixel, halfWidth } }) {
  const turns = sheet.width / sheet.frameWidth;
  const kinds = sheet.height / sheet.frameHeight;
  return STARTS.map(([across, y], index) => (
    <Looping
      key={index}
      path={FALL}
      ms={10_000 + index * 700}
      lead={0.2 + index * 0.37}
      pixel={pixel}
      style={placedAt(Math.round(across * halfWidth), y, pixel)}
    >
      <Sprite
        sheet={sheet}
        pixel={pixel}
        first={(index % kinds) * turns}
        beatsPerFrame={3}
        lead={index / STARTS.length}
      />
    </Looping>
  ));
}
