import { placedAt } from "../../../utils/world/layout";
import Looping from "./Looping";

/** Carries something `width` art pixels wide across the screen at `y`, and `gap` further, again and again. */
export default function Drifter({
  layout: { pixel, halfWidth },
  width,
  y,
  gap = 0,
  msPerPixel,
  lead,
  isQuick,
  children,
}) {
  const journey = halfWidth * 2 + width + gap;
  return (
    <Looping
      path={[{ x: 0 }, { x: journey }]}
      ms={journey * msPerPixel}
      lead={lead}
      isQuick={isQuick}
      pixel={pixel}
      style={placedAt(-halfWidth - width, y, pixel)}
    >
      {children}
    </Looping>
  );
}
