// What each camp has of its own, and where it stands, in art pixels from the fire.

export const TENT_CLOTHS = [
  "orange",
  "blue",
  "rose",
  "red",
  "violet",
  "yellow",
];
export const TREE_KINDS = ["cherry", "birch", "maple", "rowan"];

export const TENT = {
  x: -41,
  y: -31,
  box: { left: -68, top: -66, width: 54, height: 35 },
};

export const CAMP_TREES = {
  places: [
    [-56, -43],
    [38, -42],
  ],
  box: { left: -77, top: -93, width: 137, height: 51 },
};

/** The name board stands behind the tent, and is the frame after the tents on their sheet. */
export const NAME_BOARD = {
  box: { ...TENT.box, top: -80 },
  face: { left: -62, top: -76, width: 42, height: 8 },
};
