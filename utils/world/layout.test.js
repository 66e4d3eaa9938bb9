import fc from "fast-check";

import { CLEARING, FIRE_FRAME, HEARTH, TILE } from "../../constants/meadow";
import { lightAt } from "../../constants/sky";
import { stageFor } from "../stage";
import { fitWorld, stripsBetween } from "./layout";
import { sunPlace } from "./skyPath";
import { HOME_SPOTS, SPOTS, spotsInUse } from "./spots";
import { ANIMAL_BOX, cameraRange, TAG_HEIGHT, tagWidthAt } from "./view";

const RUNS = { seed: 3, numRuns: 300 };

const screens = fc
  .record({
    width: fc.integer({ min: 320, max: 1920 }),
    height: fc.integer({ min: 568, max: 1400 }),
    deviceScale: fc.constantFrom(1, 1.5, 2, 2.625, 3),
    hasNotch: fc.boolean(),
  })
  .map((screen) => {
    const insets =
      screen.hasNotch && screen.height > 780
        ? { top: 59, bottom: 34 }
        : { top: 0, bottom: 0 };
    const stage = stageFor(screen, insets);
    return { ...screen, stage, layout: fitWorld({ ...screen, stage }) };
  });

function onEveryScreen(check) {
  fc.assert(fc.property(screens, check), RUNS);
}

test("an art pixel is whole device pixels, and about 130 span a phone", () => {
  onEveryScreen(({ layout: { pixel, origin }, deviceScale }) => {
    for (const points of [pixel, origin.x, origin.y])
      expect(points * deviceScale).toBeCloseTo(
        Math.round(points * deviceScale),
      );
  });
  expect(
    fitWorld({
      width: 390,
      height: 844,
      stage: stageFor({ width: 390, height: 844 }, { top: 0, bottom: 0 }),
      deviceScale: 3,
    }).pixel,
  ).toBe(3);
});

test("the clearing lies between the dial and the controls", () => {
  onEveryScreen(({ layout: { pixel, origin }, stage, height }) => {
    expect(origin.y + CLEARING.top * pixel).toBeGreaterThanOrEqual(stage.top);
    expect(origin.y + CLEARING.bottom * pixel).toBeLessThanOrEqual(
      height - stage.bottom + 0.001,
    );
  });
});

test("the land reaches the bottom of the screen, and twelve members need no panning", () => {
  const seats = new Map(SPOTS.slice(0, 12).map((_, spot) => [spot, spot]));
  onEveryScreen(({ layout }) => {
    expect(layout.bottom).toBeLessThanOrEqual(TILE.top + TILE.height);
    expect(cameraRange(seats, layout.halfWidth)).toEqual({ least: 0, most: 0 });
  });
});

test("the sun only moves right, stays on screen under the header, and is seldom behind the dial", () => {
  onEveryScreen(({ layout, stage, width }) => {
    const places = Array.from({ length: 101 }, (_, percent) =>
      sunPlace(percent / 100, layout),
    ).map(({ x, y }) => ({
      x: x * layout.pixel,
      y: layout.origin.y + y * layout.pixel,
    }));
    const xs = places.map(({ x }) => x);
    expect(xs).toEqual([...xs].sort((one, other) => one - other));
    expect(xs.at(-1)).toBeLessThan(width / 2);
    expect(Math.min(...places.map(({ y }) => y))).toBeGreaterThan(
      stage.headerTop + 44,
    );
    const radius = stage.dial.size / 2;
    expect(
      places.filter(
        ({ x, y }) => Math.hypot(x, y - stage.top + radius) < radius,
      ).length,
    ).toBeLessThan(10);
  });
});

test("the light follows the day, and only the goal brings night", () => {
  const lights = [0, 0.3, 0.6, 0.9, 1].map((dayProgress) =>
    lightAt({ dayProgress, isNight: false }),
  );
  expect(lights).toEqual(["morning", "noon", "afternoon", "dusk", "dusk"]);
  expect(lightAt({ dayProgress: 1, isNight: true })).toBe("night");
});

test("strips cover a span and no more", () => {
  expect(stripsBetween(-65, 65, 192)).toEqual([0]);
  expect(stripsBetween(-97, 300, 192)).toEqual([-1, 0, 1, 2]);
});

describe("the spots", () => {
  // A tail or a book may reach a little behind a neighbour.
  const TAIL = 1;
  const body = ({ x, y }) => ({
    x: x + ANIMAL_BOX.x + TAIL,
    y: y + ANIMAL_BOX.y,
    width: ANIMAL_BOX.width - 2 * TAIL,
    height: ANIMAL_BOX.height,
  });
  const face = ({ x, y }) => ({ x: x - 8, y: y - 18, width: 16, height: 10 });
  const tag = (spot) => ({
    x: spot.x - tagWidthAt(spot) / 2,
    y: spot.y,
    width: tagWidthAt(spot),
    height: TAG_HEIGHT,
  });
  const overlap = (one, other) =>
    one.x < other.x + other.width &&
    other.x < one.x + one.width &&
    one.y < other.y + other.height &&
    other.y < one.y + one.height;
  const clashes = (shape, otherShape) =>
    SPOTS.flatMap((spot) =>
      SPOTS.filter(
        (other) => other !== spot && overlap(shape(spot), otherShape(other)),
      ).map((other) => [spot, other]),
    );

  test("hold a full camp, inside the clearing", () => {
    expect(SPOTS.length).toBeGreaterThanOrEqual(spotsInUse(200));
    expect(
      SPOTS.filter(
        (spot) =>
          body(spot).y < CLEARING.top || spot.y + TAG_HEIGHT > CLEARING.bottom,
      ),
    ).toEqual([]);
  });

  test("keep animals apart, and tags off each other and off faces", () => {
    expect([
      ...clashes(body, body),
      ...clashes(tag, tag),
      ...clashes(tag, face),
    ]).toEqual([]);
  });

  test("of the first screen make no row", () => {
    const home = SPOTS.slice(0, HOME_SPOTS);
    const abreast = (spot) => home.filter(({ y }) => Math.abs(y - spot.y) <= 3);
    expect(home.filter((spot) => abreast(spot).length > 2)).toEqual([]);
  });

  test("keep animals and tags off the fire", () => {
    const flames = {
      x: -12,
      y: -FIRE_FRAME.baseY,
      width: 24,
      height: FIRE_FRAME.baseY + HEARTH.radiusY,
    };
    const covers = (spot) =>
      overlap(body(spot), flames) || overlap(tag(spot), flames);
    expect(SPOTS.filter(covers)).toEqual([]);
  });
});
