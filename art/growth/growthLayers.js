import { piecesShown, WHEEL_CORNER } from "../../utils/world/growth.js";
import { placed } from "../still.js";
import { developPiece, layOutPieces, wheelSheet } from "./catalogue.js";
import { PIECES } from "./pieces.js";

/** What some `nights`, `logs` and `mossDays` have built, as layers to lay over the meadow's. */
export function growthLayers(look, counts) {
  const shown = piecesShown(counts);
  const layers = Object.entries(layOutPieces())
    .filter(([name]) => shown.includes(name))
    .map(([name, box]) => placed(developPiece(PIECES[name], box, look), box));
  if (shown.includes("waterwheel"))
    layers.push(placed(wheelSheet(look.light), WHEEL_CORNER));
  return layers;
}
