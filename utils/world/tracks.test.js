import { PRINT_PLACES } from "../../constants/meadow";
import { HOME_SPOTS, SPOTS } from "./spots";
import { headingAt, layTracks, stepsBehind } from "./tracks";

const newestFirst = (count) =>
  Array.from({ length: count }, (_, age) => ({ id: count - age }));
const seatsAt = (spots) => new Map(spots.map((spot) => [`m${spot}`, spot]));
const idsOf = (tracks) => tracks.map(({ footprint }) => footprint.id);

test("each footprint has a track as far as there is room, and a full camp leaves room for the newest five", () => {
  expect(layTracks([], newestFirst(15), seatsAt([0]))).toHaveLength(15);
  const full = seatsAt([...Array(HOME_SPOTS).keys()]);
  expect(idsOf(layTracks([], newestFirst(9), full))).toEqual([5, 6, 7, 8, 9]);
});

test("a track stays where it lies, unless someone sits on it", () => {
  const footprints = newestFirst(4);
  const laid = layTracks([], footprints.slice(1), seatsAt([0]));
  expect(layTracks(laid, footprints.slice(1), seatsAt([0]))).toBe(laid);
  expect(layTracks(laid, footprints, seatsAt([0])).slice(0, 3)).toEqual(laid);

  const moved = layTracks(laid, footprints.slice(1), seatsAt([0, 3]));
  const hasMoved = moved.map(({ place }, index) => place !== laid[index].place);
  expect(hasMoved).toEqual([false, false, true]);
  expect(moved[2].place.x).toBeLessThan(SPOTS[3].x - 16);
});

test("no thumb's target reaches the middle of another print", () => {
  for (const one of PRINT_PLACES)
    for (const other of PRINT_PLACES.filter((place) => place !== one))
      expect(
        Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y)),
      ).toBeGreaterThanOrEqual(12);
});

test("every track leads to the fire", () => {
  const toes = { 0: [0, -1], 90: [1, 0], 270: [-1, 0] };
  for (const place of PRINT_PLACES) {
    const [x, y] = toes[headingAt(place)];
    expect(x * place.x + y * place.y).toBeLessThan(0);
    const distances = [place, ...stepsBehind(place)].map((step) =>
      Math.hypot(step.x, step.y),
    );
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  }
});
