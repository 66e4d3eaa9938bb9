import { undyed } from "./animals/dye.js";
import { animalFrames, FRAME_SIZE, POSES } from "./animals/frames.js";
import { animalPortrait } from "./animals/portraits.js";
import { canvasOf } from "./canvas.js";
import { inkColor } from "./lighting.js";
import { createPicture, develop, mix, paste, sheetOf } from "./picture.js";

const COLUMNS = 4;

// Longest first, so that no pose runs over the end of a row.
const POSE_ORDER = Object.keys(POSES).sort(
  (one, other) => POSES[other] - POSES[one],
);

/** Where each pose's frames are on an animal's sheet. */
export const POSE_STRIPS = Object.fromEntries(
  POSE_ORDER.map((pose, index) => [
    pose,
    {
      first: POSE_ORDER.slice(0, index).reduce(
        (sum, earlier) => sum + POSES[earlier],
        0,
      ),
      frames: POSES[pose],
    },
  ]),
);

function shadow() {
  return createPicture(
    FRAME_SIZE,
    FRAME_SIZE + 1,
    (x, y) =>
      Math.hypot((x - 11.5) / 10, (y - 22) / 2.7) < 1 && [...inkColor("k"), 70],
  );
}

// Animals by the fire face it, so their fronts are warm and their backs cool.
function furUnder(light) {
  if (light !== "firelit") return ({ ink }) => inkColor(ink, light);
  return ({ ink }, x, y) => {
    const warmth = [0.4, 0.65, 0.85][
      Math.min(2, Math.floor((x + y * 0.2) / 7.5))
    ];
    return mix(
      inkColor(ink, "moonlit"),
      mix(inkColor(ink, "firelit"), inkColor(ink), 0.3),
      ink === "k" ? 0.3 : warmth,
    );
  };
}

function figure(rows, light) {
  return develop(canvasOf(rows), undyed(furUnder(light), light));
}

/** A row of frames, lit as the animals are. */
export function figureSheet(grids, light) {
  return sheetOf(grids.map((rows) => figure(rows, light)));
}

/** An animal's frames, in the order of its sheet. */
export function sheetFrames(animal) {
  const poses = animalFrames(animal);
  return POSE_ORDER.flatMap((pose) => poses[pose]);
}

export function animalSheet(animal, light) {
  return sheetOf(
    sheetFrames(animal).map((rows) =>
      paste(shadow(), figure(rows, light), 0, 0),
    ),
    COLUMNS,
  );
}

export function portraitPicture(animal) {
  return figure(animalPortrait(animal), "noon");
}
