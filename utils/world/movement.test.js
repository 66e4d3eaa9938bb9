import { alongPath, frameAt, placeAt } from "./movement";

function played(beats, play) {
  return Array.from({ length: beats }, (_, beat) =>
    frameAt(beat, { beatsPerFrame: 1, lead: 0, ...play }),
  ).join("");
}

test("a sprite loops, blinks or plays once", () => {
  expect(played(8, { frames: 3, beatsPerFrame: 2 })).toBe("00112200");
  expect(played(4, { frames: 3, lead: 0.1 })).toBe("1201");
  expect(played(13, { frames: 2, isBlink: true })).toBe("0000000000010");
  expect(played(5, { frames: 3, playsOnce: true })).toBe("01222");
});

test("a path's stops are evenly spaced unless they say otherwise", () => {
  expect(alongPath([{}, { x: 8 }, { y: 4, opacity: 0 }], 0.75)).toEqual({
    x: 4,
    y: 2,
    opacity: 0.5,
  });
  expect(alongPath([{ at: 0 }, { at: 0.75 }, { at: 1, x: 8 }], 0.875).x).toBe(
    4,
  );
  expect(alongPath([{ x: 3 }, { x: 9 }], 0).x).toBe(3);
});

test("a walker keeps to whole pixels, and stops at the end of its leg", () => {
  const walker = {
    x: 10,
    y: 0,
    leg: { from: { x: 0, y: 5 }, ms: 100, endsAt: 300 },
  };
  expect([200, 233, 900].map((now) => placeAt(walker, now))).toEqual([
    { x: 0, y: 5 },
    { x: 3, y: 3 },
    { x: 10, y: 0 },
  ]);
});
