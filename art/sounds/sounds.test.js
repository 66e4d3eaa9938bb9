import { SOUNDS } from "./sounds.js";

const loudestOf = (levels) =>
  levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);

test("a rest's end is quieter than a session's", () => {
  expect(loudestOf(SOUNDS.restOver())).toBeLessThan(
    loudestOf(SOUNDS.chime()) * 0.7,
  );
});

test.each(Object.keys(SOUNDS))("%s has no click in its midst", (name) => {
  const levels = SOUNDS[name]();
  const steps = levels.slice(1).map((level, index) => level - levels[index]);
  const bends = steps.slice(1).map((step, index) => step - steps[index]);
  expect(loudestOf(bends)).toBeLessThan(loudestOf(levels) / 10);
});

test.each(Object.keys(SOUNDS))(
  "%s can be heard, is soft, and starts and ends without a click",
  (name) => {
    const levels = SOUNDS[name]().map(Math.abs);
    const loudest = loudestOf(levels);
    expect(loudest).toBeGreaterThan(0.1);
    expect(loudest).toBeLessThanOrEqual(0.6);
    expect(Math.max(levels[0], levels.at(-1))).toBeLessThan(0.001);
  },
);
