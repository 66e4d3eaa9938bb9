import { SOUNDS } from "./sounds.js";

test.each(Object.keys(SOUNDS))(
  "%s can be heard, is soft, and starts and ends without a click",
  (name) => {
    const levels = SOUNDS[name]().map(Math.abs);
    const loudest = levels.reduce((most, level) => Math.max(most, level));
    expect(loudest).toBeGreaterThan(0.1);
    expect(loudest).toBeLessThanOrEqual(0.6);
    expect(Math.max(levels[0], levels.at(-1))).toBeLessThan(0.001);
  },
);
