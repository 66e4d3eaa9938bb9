import { ANIMALS } from "../../rules/profile";
import PictureBox from "./PictureBox";
import SheetFrames from "./SheetFrames";

/** One animal's frame from a sheet that has a frame for each. */
export default function AnimalPicture({ sheet, animal, size }) {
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
