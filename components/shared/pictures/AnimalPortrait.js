import { SHEETS } from "../../../assets/pictures/sheets";
import { ANIMALS } from "../../../rules/account/profile";
import Dye from "./Dye";
import PictureBox from "./PictureBox";
import SheetFrames from "./SheetFrames";

export default function AnimalPortrait({ animal, scarf, size }) {
  const frame = { sheet: SHEETS.portraits, first: ANIMALS.indexOf(animal) };
  return (
    <PictureBox size={size} across={frame.sheet.frameWidth}>
      {(pixel) => (
        <SheetFrames
          {...frame}
          pixel={pixel}
          behind={
            <Dye {...frame} name="portraits" scarf={scarf} pixel={pixel} />
          }
        />
      )}
    </PictureBox>
  );
}
