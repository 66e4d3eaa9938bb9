import { readFileSync } from "node:fs";
import { WaveFile } from "wavefile";

import { LOOP_RATE } from "../../constants/sound.js";
import { LOOPS } from "./ambience.js";
import { addVoice, below, silence } from "./loop.js";

const NAMES = Object.keys(LOOPS);
const fileOf = (name) => readFileSync(`assets/ambience/${name}.wav`);
const levelsOf = (name) => [...new WaveFile(fileOf(name)).getSamples()];
const loudestOf = (levels) =>
  levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
const powerOf = (levels) => Math.hypot(...levels);

test.each(NAMES)("the join of %s is like any other place in it", (name) => {
  const levels = levelsOf(name);
  const steps = levels.map((level, at) => Math.abs(level - levels.at(at - 1)));
  const larger = steps.filter((step) => step >= steps[0]);
  expect(larger.length / steps.length).toBeGreaterThan(0.05);

  const moment = LOOP_RATE / 20;
  const atJoin = powerOf([
    ...levels.slice(-moment / 2),
    ...levels.slice(0, moment / 2),
  ]);
  const elsewhere = Array.from({ length: levels.length / moment }, (_, at) =>
    powerOf(levels.slice(at * moment, (at + 1) * moment)),
  );
  expect(atJoin).toBeGreaterThanOrEqual(Math.min(...elsewhere));
  expect(atJoin).toBeLessThanOrEqual(Math.max(...elsewhere));
});

test("a voice and a filter both carry on over the join", () => {
  const loop = silence(1);
  addVoice(loop, { at: 0.75, seconds: 0.5 }, () => 1);
  expect([loop.at(-1), loop[0], loop[LOOP_RATE / 2]]).toEqual([1, 1, 0]);
  expect(below(loop, 100)[0]).toBeCloseTo(1);
});

test.each(NAMES)("%s can be heard, and leaves room for music", (name) => {
  const peak = loudestOf(levelsOf(name)) / 2 ** 15;
  expect(peak).toBeGreaterThan(0.03);
  expect(peak).toBeLessThan(0.35);
});

test("all the loops take less than 1.5 MB", () => {
  expect(Buffer.concat(NAMES.map(fileOf)).length).toBeLessThan(1.5e6);
});
