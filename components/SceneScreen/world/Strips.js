import { stripsBetween } from "../../../utils/world/layout";
import PixelImage from "../../shared/pictures/PixelImage";

/** A sheet repeated side by side from `left` to `right`, or each strip's own by `sheetAt(index)`. */
export default function Strips({
  sheet,
  sheetAt = () => sheet,
  left,
  right,
  y,
  pixel,
  fadeMs,
}) {
  const { width } = sheetAt(0);
  return stripsBetween(left, right, width).map((index) => (
    <PixelImage
      key={index}
      sheet={sheetAt(index)}
      pixel={pixel}
      x={(index - 0.5) * width}
      y={y}
      fadeMs={fadeMs}
    />
  ));
}
