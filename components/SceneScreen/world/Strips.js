import { stripsBetween } from "../../../utils/world/layout";
import PixelImage from "../../shared/pictures/PixelImage";

/**
 * A sheet repeated side by side from `left` to `right`, or each strip's own by `sheetAt(index)`.
 * A dissolve holds two sheets in memory, so only those that are `inView` have one.
 */
export default function Strips({
  sheet,
  sheetAt = () => sheet,
  left,
  right,
  inView = { left, right },
  y,
  pixel,
  fadeMs,
}) {
  const { width } = sheetAt(0);
  const shown = stripsBetween(inView.left, inView.right, width);
  return stripsBetween(left, right, width).map((index) => (
    <PixelImage
      key={index}
      sheet={sheetAt(index)}
      pixel={pixel}
      x={(index - 0.5) * width}
      y={y}
      fadeMs={shown.includes(index) ? fadeMs : 0}
    />
  ));
}
