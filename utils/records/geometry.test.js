import fc from "fast-check";

import { holds } from "../../test/support/properties";
import { mossGridFor, mossPaths } from "./mossGrid";
import { plotFor } from "./plot";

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
