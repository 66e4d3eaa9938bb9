import { SHEETS } from "../../../assets/pictures/sheets";
import { FIRE_FRAME } from "../../../constants/meadow";
import useWantsStillness from "../../../hooks/SceneScreen/world/useWantsStillness";
import PictureBox from "./PictureBox";
import SheetFrames from "./SheetFrames";
import Sprite from "./Sprite";

const SMALLEST_FULL_FIRE = 72;

function MovingFire(cutting) {
  return (
    <Sprite
      {...cutting}
      frameMs={FIRE_FRAME.ms}
      isStill={useWantsStillness()}
    />
  );
}

export default function FirePicture({ level, size, isAnimated = false }) {
  const sheet = size < SMALLEST_FULL_FIRE ? SHEETS.fireBadges : SHEETS.fire;
  const Fire = isAnimated && level > 0 ? MovingFire : SheetFrames;
  return (
    <PictureBox size={size} across={sheet.frameHeight}>
      {(pixel) => (
        <Fire sheet={sheet} pixel={pixel} first={level * FIRE_FRAME.count} />
      )}
    </PictureBox>
  );
}
