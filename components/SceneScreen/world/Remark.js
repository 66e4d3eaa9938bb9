import { SHEETS } from "../../../assets/life/sheets";
import { REMARKS } from "../../../constants/meadow";
import { placedAt } from "../../../utils/world/layout";
import SheetFrames from "../../shared/pictures/SheetFrames";

// From the speaker's feet: beside the face, and under any name behind it.
const MOUTH = { ahead: 8, top: -21 };

export default function Remark({ remark, facing, pixel }) {
  const sheet = SHEETS[facing > 0 ? "remarks-right" : "remarks-left"];
  const x = facing > 0 ? MOUTH.ahead : -MOUTH.ahead - sheet.frameWidth;
  return (
    <SheetFrames
      sheet={sheet}
      first={REMARKS.indexOf(remark)}
      pixel={pixel}
      style={placedAt(x, MOUTH.top, pixel)}
    />
  );
}
