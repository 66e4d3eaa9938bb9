import { inArmColours, upright, USUAL_SHOULDERS } from "./figure.js";
import { layer, moved, outlined } from "./layers.js";
import { LEGS } from "./limbs.js";

// The near limb, flung wide and then high. The far one mirrors it.
// prettier-ignore
const RAISED = {
  arms: [
    layer(-4, 14, [
      "44....",
      "44111.",
      ".22222",
      "....22",
    ]),
    layer(-4, 11, [
      "44....",
      "44....",
      "11....",
      "221...",
      ".2211.",
      "..2222",
    ]),
  ],
  wings: [
    layer(-2, 14, [
      "11..",
      "2211",
      ".222",
      "..22",
    ]),
    layer(-2, 11, [
      "1...",
      "11..",
      "221.",
      "2221",
      ".222",
      "..22",
    ]),
  ],
};

// prettier-ignore
const TWINKLE = layer(-1, -1, [
  ".y.",
  "yYy",
  ".y.",
]);
const GLINT = layer(0, 0, ["Y"]);
const SPARKLES = [
  [moved(GLINT, 2, 6), moved(GLINT, 22, 4)],
  [moved(TWINKLE, 1, 3), moved(TWINKLE, 22, 2), moved(GLINT, 22, 7)],
];

function raisedArms(species, frame, dip) {
  const { wings, shoulders = USUAL_SHOULDERS } = species;
  const near = RAISED[wings ? "wings" : "arms"][frame];
  const far = near.map((pixel) => ({ ...pixel, x: 1 - pixel.x }));
  return [moved(near, shoulders.near, dip), moved(far, shoulders.far, dip)].map(
    (arm) => outlined(inArmColours(species, arm)),
  );
}

/** A crouch, and then a stretch with both arms up: on tiptoe, where the ears leave room. */
export function cheer(species, frame) {
  const hasHeadroom = species.head.every(({ y }) => y > 1);
  const isOnTiptoe = frame === 1 && hasHeadroom;
  const dip = isOnTiptoe ? -1 : 1 - frame;
  const [nearArm, farArm] = raisedArms(species, frame, dip);
  return [
    ...SPARKLES[frame],
    farArm,
    upright(species, {
      legs: isOnTiptoe ? LEGS.tiptoe : LEGS.standing,
      dip,
    }),
    moved(species.joy, 0, dip),
    nearArm,
  ];
}
