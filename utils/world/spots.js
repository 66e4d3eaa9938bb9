import { HEARTH, TILE, TILE_PLANS, tileKind } from "../../constants/meadow";

const TILES_EACH_WAY = 11;

/** The first spots are on every phone's first screen, and the very first are at the fireside. */
export const HOME_SPOTS = 12;
export const FIRESIDE_SPOTS = 6;

/** You keep to the first few. */
export const MY_SPOTS = 3;

const outerTiles = Array.from({ length: TILES_EACH_WAY }, (_, index) => [
  index + 1,
  -index - 1,
]).flat();

function spotsOf(tile) {
  return TILE_PLANS[tileKind(tile)].spots.map(([x, y]) => ({
    x: x + tile * TILE.width,
    y,
  }));
}

/** Every place where an animal may settle, from the fire outwards. */
export const SPOTS = [
  ...spotsOf(0),
  ...outerTiles
    .flatMap(spotsOf)
    .sort((one, other) => Math.abs(one.x) - Math.abs(other.x)),
];

export const PONDS = outerTiles.flatMap((tile) => {
  const { pond } = TILE_PLANS[tileKind(tile)];
  return pond ? [{ ...pond, x: pond.x + tile * TILE.width }] : [];
});

/** The ellipses that nobody walks through. All lie between the two lanes. */
export const OBSTACLES = [HEARTH, ...PONDS];

/** How many spots a crowd spreads over, leaving it some to roam to. */
export function spotsInUse(crowd) {
  return crowd <= HOME_SPOTS ? HOME_SPOTS : Math.ceil(crowd * 1.15);
}
