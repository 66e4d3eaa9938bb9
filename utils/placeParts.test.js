import fc from "fast-check";

import { CLEARING } from "../constants/meadow";
import { placeParts } from "./placeParts";
import { rowWidth, SMALLEST_STAGE, stageFor } from "./stage";
import { fitWorld } from "./world/layout";

const SLACK = 0.001;

const windows = fc
  .record({
    width: fc.integer({ min: SMALLEST_STAGE.width, max: 1400 }),
    height: fc.oneof(
      fc.integer({ min: SMALLEST_STAGE.height, max: 520 }),
      fc.integer({ min: 500, max: 1400 }),
    ),
    deviceScale: fc.constantFrom(1, 1.5, 2, 2.625, 3),
  })
  .map(({ deviceScale, ...size }) => {
    const insets = { top: 0, right: 0, bottom: 0, left: 0 };
    const stage = stageFor(size, insets);
    const layout = fitWorld({ ...size, stage, deviceScale });
    const { dial, controls, header } = placeParts({
      size,
      insets,
      stage,
      layout,
    });
    return {
      size,
      layout,
      header,
      sizes: controls.sizes,
      dial: { ...dial, width: dial.size, height: dial.size },
      row: {
        ...controls,
        width: rowWidth(controls.sizes),
        height: controls.sizes.main,
      },
    };
  });

function inEveryWindow(check) {
  fc.assert(fc.property(windows, check), { seed: 5, numRuns: 1000 });
}

function overlap(one, other) {
  return (
    one.left + SLACK < other.left + other.width &&
    other.left + SLACK < one.left + one.width &&
    one.top + SLACK < other.top + other.height &&
    other.top + SLACK < one.top + one.height
  );
}

test("the dial and the controls are whole, apart, and large enough to tap", () => {
  inEveryWindow(({ size, dial, row, sizes }) => {
    for (const { left, top, width, height } of [dial, row]) {
      expect(Math.min(left, top)).toBeGreaterThanOrEqual(-SLACK);
      expect(left + width).toBeLessThanOrEqual(size.width + SLACK);
      expect(top + height).toBeLessThanOrEqual(size.height + SLACK);
    }
    expect(overlap(dial, row)).toBe(false);
    expect(sizes.side).toBeGreaterThanOrEqual(44);
  });
});

test("the clearing is in view, and neither lies over any of it", () => {
  inEveryWindow(({ size, layout: { pixel, origin }, dial, row }) => {
    const clearing = {
      left: 0,
      width: size.width,
      top: origin.y + CLEARING.top * pixel,
      height: (CLEARING.bottom - CLEARING.top) * pixel,
    };
    expect(clearing.top + clearing.height).toBeLessThanOrEqual(size.height);
    expect([overlap(dial, clearing), overlap(row, clearing)]).toEqual([
      false,
      false,
    ]);
  });
});

test("their edges, and the header's, are on the art's grid", () => {
  inEveryWindow(({ layout: { pixel, origin }, dial, row, header, sizes }) => {
    const lengths = [
      ...[dial, row, header].flatMap(({ left, top, height }) => [
        left - origin.x,
        top - origin.y,
        height,
      ]),
      sizes.side,
      sizes.gap,
      (sizes.main - sizes.side) / 2,
    ];
    for (const points of lengths)
      expect(points / pixel).toBeCloseTo(Math.round(points / pixel));
  });
});
