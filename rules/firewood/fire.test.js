import fc from "fast-check";

import { fireLevelOf, nextFireStep } from "./fire.js";

test.each([
  [0, 200, 0],
  [1, 200, 1],
  [49, 200, 1],
  [50, 200, 2],
  [99, 200, 2],
  [100, 200, 3],
  [1, 4, 2],
  [2, 4, 3],
  [1, 5, 1],
  [1, 1, 3],
  [0, 0, 0],
])("%i logs of %i members make level %i", (logCount, memberCount, level) => {
  expect(fireLevelOf({ logCount, memberCount })).toBe(level);
});

test("the next step is the fewest logs that raise the fire", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.nat(),
      (memberCount, any) => {
        const logCount = any % (memberCount + 1);
        const levelAfter = (more) =>
          fireLevelOf({ logCount: logCount + more, memberCount });
        const step = nextFireStep({ logCount, memberCount });
        if (!step) return levelAfter(0) === 3;
        return (
          levelAfter(step.logs - 1) === levelAfter(0) &&
          levelAfter(step.logs) === step.level &&
          step.level > levelAfter(0)
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
