// Each footprint is a track: a print near the fire, and the small steps that led to it.
import { PRINT_PLACES, PRINT_SIZE, TILE } from "../../constants/meadow";
import { SPOTS } from "./spots";
import { ANIMAL_BOX, TAG_HEIGHT, tagWidthAt } from "./view";

const REACH = PRINT_SIZE / 2;
const STEP_DISTANCES = [7, 10, 13, 16];
const STRADDLE = 1.3;

function isCoveredFrom(spot, place) {
  const [across, down] = [Math.abs(place.x - spot.x), place.y - spot.y];
  const isUnder = (width, top, bottom) =>
    across < width / 2 + REACH && down > top - REACH && down < bottom + REACH;
  return (
    isUnder(ANIMAL_BOX.width, ANIMAL_BOX.y, 0) ||
    isUnder(tagWidthAt(spot), 0, TAG_HEIGHT)
  );
}

/**
 * The newest `footprints` that nobody's seat leaves without room, each as
 * `{ footprint, place }`. One stays where it lay `earlier`, unless it is sat on.
 */
export function layTracks(earlier, footprints, seats) {
  const taken = [...seats.values()]
    .map((spot) => SPOTS[spot])
    .filter(({ x }) => Math.abs(x) < TILE.width / 2);
  const room = PRINT_PLACES.filter(
    (place) => !taken.some((spot) => isCoveredFrom(spot, place)),
  );
  const shown = footprints.slice(0, room.length).reverse();
  const kept = shown.map(({ id }) =>
    earlier.find(
      ({ footprint, place }) => footprint.id === id && room.includes(place),
    ),
  );
  const free = room.filter((place) => !kept.some((at) => at?.place === place));
  const tracks = shown.map((footprint, index) =>
    kept[index]?.footprint === footprint
      ? kept[index]
      : { footprint, place: kept[index]?.place ?? free.shift() },
  );
  const isSame =
    tracks.length === earlier.length &&
    tracks.every((track, index) => track === earlier[index]);
  return isSame ? earlier : tracks;
}

/** The quarter turn, in degrees, that points a print at the fire. */
export function headingAt({ x, y }) {
  if (y > Math.abs(x) / 2) return 0;
  return x < 0 ? 90 : 270;
}

/** Where the steps behind a print fell, left and right in turn, nearest first. */
export function stepsBehind({ x, y }) {
  const [outX, outY] = [x, y].map((part) => part / Math.hypot(x, y));
  return STEP_DISTANCES.map((distance, index) => {
    const aside = index % 2 === 0 ? STRADDLE : -STRADDLE;
    return {
      x: Math.round(x + outX * distance - outY * aside),
      y: Math.round(y + outY * distance + outX * aside),
    };
  });
}
