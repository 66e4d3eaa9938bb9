import { SHEETS } from "../../../assets/pictures/sheets";
import { FIRE_FRAME } from "../../../constants/meadow";
import LoneSprite from "./LoneSprite";
import PictureBox from "./PictureBox";
import SheetFrames from "./SheetFrames";

const SMALLEST_FULL_FIRE = 72;

export default function FirePicture({ level, size, isAnimated = false }) {
  const sheet = size < SMALLEST_FULL_FIRE ? SHEETS.fireBadges : SHEETS.fire;
  const Fire = isAnimated && level > 0 ? LoneSprite : SheetFrames;
  return (
    <PictureBox size={size} across={sheet.frameHeight}>
      {(pixel) => (
        <Fire sheet={sheet} pixel={pixel} first={level * FIRE_FRAME.count} />
      )}
    </PictureBox>
  );
}
