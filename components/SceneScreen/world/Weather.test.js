import { readFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { PNG } from "pngjs";

import { SHEETS } from "../../../assets/weather/sheets";
import { sampleCamp } from "../../../bench/scene/sampleCamp";
import { pass, showOnPhone } from "../../../test/support/phoneScene";
import { scrollAt } from "../../../utils/world/scrolling";
import PixelImage from "../../shared/pictures/PixelImage";

const OUTDOORS = [
  ["summer", "rain", "serpent", ["overcast", "rain", "serpent", "splashes"]],
  ["winter", "snow", "geese", ["farSnow", "geese", "nearSnow", "overcast"]],
  ["spring", "mist", "balloon", ["balloon", "mist"]],
  ["autumn", "leaves", "swans", ["leaves", "swans"]],
  ["spring", "petals", null, ["petals"]],
  ["summer", "fair", null, []],
];

function shownSheets() {
  const shown = screen
    .UNSAFE_getAllByType(PixelImage.type)
    .map(({ props }) => props.sheet);
  return Object.keys(SHEETS)
    .filter((name) => shown.includes(SHEETS[name]))
    .map((name) => name.split("-")[0])
    .sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(OUTDOORS)(
  "%s's %s with %s mounts only its own sheets, and keeps to the beat",
  async (season, weather, visitor, sheets) => {
    const { watch } = await showOnPhone({
      ...sampleCamp(1),
      ...{ season, weather, visitor },
    });
    expect(shownSheets()).toEqual(sheets);
    pass(500);
    const { renders, commits } = watch(1000);
    expect(renders).toEqual([]);
    expect(commits).toHaveLength(8);
  },
);

test("a tile moves by whole pixels, and never so far as to bare an edge", () => {
  const pace = { x: -0.3, y: 9, sway: 4 };
  const distances = Array.from({ length: 2000 }, (_, beat) =>
    Object.values(scrollAt(beat, pace, { width: 96, height: 96 })),
  ).flat();
  expect(distances.every(Number.isInteger)).toBe(true);
  expect([Math.min(...distances), Math.max(...distances)]).toEqual([0, 95]);
});

test.each(["rain", "nearSnow", "farSnow"])(
  "%s covers under 3%% of what lies behind it",
  (name) => {
    const file = readFileSync(`assets/weather/${name}-noon.png`);
    const alphas = PNG.sync.read(file).data.filter((_, at) => at % 4 === 3);
    expect(alphas.filter(Boolean).length / alphas.length).toBeLessThan(0.03);
  },
);
