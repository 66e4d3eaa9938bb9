import { isInSight, viewAround } from "./view";

test.each([
  ["in the middle", { x: 100 }, true],
  ["half over the edge", { x: 170 }, true],
  ["beyond the right edge", { x: 178 }, false],
  ["beyond the left edge", { x: 22 }, false],
  ["on its way across", { x: 300, leg: { from: { x: 0 } } }, true],
])("whether a walker %s is in sight", (_, walker, expected) =>
  expect(isInSight(walker, viewAround(100, 65))).toBe(expected),
);
