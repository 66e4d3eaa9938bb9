import {
  MOSS_DAYS,
  stageOf,
  stepsBuiltBy,
  WOODPILE_LOGS,
} from "../../rules/growth/growth.js";

/** Where the water wheel turns, beside its house. */
export const WHEEL_CORNER = { left: -36, top: 45 };

function rockPiece(mossDays) {
  return `rock${stageOf(mossDays, MOSS_DAYS)}`;
}

/** The names of the pieces that stand in a camp or a meadow. */
export function piecesShown({ nights, logs, mossDays }) {
  return [
    ...stepsBuiltBy(nights).map(({ id }) => id),
    `woodpile${stageOf(logs, WOODPILE_LOGS)}`,
    rockPiece(mossDays),
    "signpost",
  ];
}
