import { SHEETS } from "../../../assets/pictures/sheets";
import { ANIMALS } from "../../../rules/account/profile";
import PictureBox from "./PictureBox";
import SheetFrames from "./SheetFrames";

export default function AnimalPortrait({ animal, size }) {
  const sheet = SHEETS.portraits;
  return (
    <PictureBox size={size} across={sheet.frameWidth}>
      {(pixel) => (
        <SheetFrames
          sheet={sheet}
          pixel={pixel}
          first={ANIMALS.indexOf(animal)}
        />
      )}
    </PictureBox>
  );
}
