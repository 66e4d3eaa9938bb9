import fc from "fast-check";

import { holds } from "../../test/support/properties";
import { mossGridFor, mossPaths } from "./mossGrid";
import { placeLabels, plotFor } from "./plot";

const anyWidth = fc.integer({ min: 200, max: 520 });

test("a tap on a column finds it, and the tallest value fits under few ticks", () =>
  holds(
    fc.property(
      anyWidth,
      fc.nat(30),
      fc.integer({ min: 10, max: 3000 }),
      (width, index, most) => {
        const plot = plotFor({ width, count: 31, most });
        expect(plot.indexAt(plot.x(index))).toBe(index);
        expect(plot.y(most)).toBeGreaterThanOrEqual(plot.top);
        expect(plot.ticks.length).toBeLessThanOrEqual(5);
      },
    ),
  ));

test("a tap on a day of moss finds it, inside the chart", () =>
  holds(
    fc.property(anyWidth, fc.nat(363), (width, index) => {
      const grid = mossGridFor(width);
      const { x, y } = grid.cornerOf(index);
      expect(grid.indexAt(x + grid.size / 2, y + grid.size / 2)).toBe(index);
      expect(x + grid.size).toBeLessThanOrEqual(width);
      expect(y + grid.size).toBeLessThanOrEqual(grid.height);
    }),
  ));

test("the moss deepens with minutes, and leaves out days to come", () => {
  const days = [0, 1, 29, 30, 60, 119, 500].map((focusMinutes) => ({
    focusMinutes,
  }));
  const paths = mossPaths(
    mossGridFor(300),
    [...days, { isAhead: true }],
    [1, 30, 60, 120],
  );
  expect(paths.map((path) => path.split("z").length - 1)).toEqual([
    1, 2, 1, 2, 1,
  ]);
});

test("larger text gets wider margins, and fewer labels that still don't touch", () => {
  const labels = Array(7).fill("Wed 6");
  const [plain, large] = [1, 1.4].map((labelScale) =>
    plotFor({ width: 290, count: 7, most: 60, labelScale }),
  );
  expect(large.left).toBeGreaterThan(plain.left);
  expect(large.bottom).toBeLessThan(plain.bottom);
  const shown = (plot) => placeLabels(plot, labels).map(({ index }) => index);
  expect(shown(plain)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(shown(large)).toEqual([0, 2, 4, 6]);
});
