import { ANIMALS, SCARVES } from "../../rules/account/profile.js";
import { appIcon, iconForeground, notificationIcon } from "../icon.js";
import { PALETTE } from "../palette.js";
import { dyeBoxes, DYED_INKS, scarfColor } from "./dye.js";
import { animalFrames, FRAME_SIZE, POSES } from "./frames.js";
import { layer } from "./layers.js";
import { pawPrint } from "./pawPrints.js";
import { pitchGrids } from "./pitches.js";
import { animalPortrait } from "./portraits.js";

const GROUND_OUTLINE_ROW = 22;

const pixelsOf = (grid) => layer(0, 0, grid);
const coloursOf = (grid) => [
  ...new Set(pixelsOf(grid).map(({ colour }) => colour)),
];
const countDistinct = (grids) => new Set(grids.map(String)).size;

function expectPaletteGrid(grid, width, height = width) {
  expect(grid.map((row) => row.length)).toEqual(Array(height).fill(width));
  expect(
    coloursOf(grid).filter(
      (colour) => !PALETTE[colour] && !DYED_INKS.includes(colour),
    ),
  ).toEqual([]);
}

function expectDyed(grid) {
  const covered = dyeBoxes(grid).flatMap(([left, top, width, height]) =>
    layer(left, top, Array(height).fill("x".repeat(width))),
  );
  const dyed = pixelsOf(grid).filter(({ colour }) =>
    DYED_INKS.includes(colour),
  );
  const isCovered = ({ x, y }) =>
    covered.some((each) => each.x === x && each.y === y);
  expect(dyed.length).toBeGreaterThanOrEqual(12);
  expect(dyed.filter((pixel) => !isCovered(pixel))).toEqual([]);
  expect(covered.filter(({ x, y }) => grid[y][x] === ".")).toEqual([]);
}

function silhouetteDifference(first, second) {
  const other = second.join("");
  return [...first.join("")].filter(
    (colour, index) => (colour === ".") !== (other[index] === "."),
  ).length;
}

describe.each(ANIMALS)("the %s", (animal) => {
  const frames = animalFrames(animal);
  const grids = Object.values(frames).flat();

  test("has every pose, and no frame twice", () => {
    for (const [pose, count] of Object.entries(POSES)) {
      expect(frames[pose]).toHaveLength(count);
    }
    expect(countDistinct(grids)).toBe(grids.length);
  });

  test("is drawn at its size in the palette's colours", () => {
    for (const grid of grids) expectPaletteGrid(grid, FRAME_SIZE);
    expectPaletteGrid(animalPortrait(animal), 24);
    expectPaletteGrid(pawPrint(animal), 9);
    expect(coloursOf(pawPrint(animal)).sort()).toEqual([..."BOYy"]);
  });

  test("shows its scarf in every frame, and the colour nowhere else", () => {
    [...grids, animalPortrait(animal)].forEach(expectDyed);
  });

  test("touches the ground in every frame, and never sinks", () => {
    for (const grid of grids) {
      expect(pixelsOf(grid).at(-1).y).toBe(GROUND_OUTLINE_ROW);
    }
  });

  test("keeps its outline at the frame's edges as it stands and walks", () => {
    for (const grid of [...frames.idle, ...frames.walk, ...frames.carry]) {
      const edges = [grid[0], ...grid.map((row) => row[0] + row.at(-1))];
      expect(edges.join("")).toMatch(/^[.k]+$/);
    }
  });

  test("has a silhouette well apart from every other animal's", () => {
    const lookalikes = ANIMALS.filter(
      (other) =>
        silhouetteDifference(frames.idle[0], animalFrames(other).idle[0]) < 30,
    );
    expect(lookalikes).toEqual([animal]);
  });
});

test("each animal has its own portrait and tracks", () => {
  expect(countDistinct(ANIMALS.map(animalPortrait))).toBe(ANIMALS.length);
  expect(countDistinct(ANIMALS.map(pawPrint))).toBe(ANIMALS.length);
});

test("a pitch is in the palette's colours and its member's", () => {
  for (const grid of pitchGrids(FRAME_SIZE)) {
    expectPaletteGrid(grid, FRAME_SIZE);
    expectDyed(grid);
  }
});

test.each(["noon", "sunset", "moonlit", "firelit"])(
  "no two scarves look alike, %s",
  (light) => {
    const distance = (one, other) =>
      Math.hypot(
        ...scarfColor(one, light).map(
          (channel, index) => channel - scarfColor(other, light)[index],
        ),
      );
    for (const scarf of SCARVES)
      expect(SCARVES.filter((other) => distance(scarf, other) < 60)).toEqual([
        scarf,
      ]);
  },
);

describe("the icons", () => {
  test("the app icon is opaque", () => {
    expectPaletteGrid(appIcon(), 48);
    expect(appIcon().join("")).not.toContain(".");
  });

  test("the foreground stays inside Android's safe circle of 66 in 108", () => {
    const grid = iconForeground();
    const centre = (grid.length - 1) / 2;
    const reach = Math.max(
      ...pixelsOf(grid).map(({ x, y }) => Math.hypot(x - centre, y - centre)),
    );
    expectPaletteGrid(grid, 64);
    expect((2 * reach) / grid.length).toBeLessThanOrEqual(66 / 108);
  });

  test("the notification icon is white alone", () => {
    expectPaletteGrid(notificationIcon(), 24);
    expect(coloursOf(notificationIcon())).toEqual(["w"]);
  });
});
