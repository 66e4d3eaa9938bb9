import { createCanvas, grid } from "./canvas.js";
import { inkColor } from "./lighting.js";
import { ditherStep, hash, toneOf } from "./noise.js";
import { createPicture, develop, paste, sheetOf } from "./picture.js";

/** The warm air around each level of lit fire. */
export function fireHalos() {
  const frames = [20, 30, 42].map((radius) =>
    createPicture(88, 88, (x, y) => {
      const band = ditherStep(
        (1 - Math.hypot(x - 43.5, y - 43.5) / radius) * 4,
        x,
        y,
      );
      return band > 0 && [...inkColor("o"), band * 13];
    }),
  );
  return sheetOf(frames);
}

/** The shower of sparks from a new log. The last frame is clear. */
export function sparkBurst() {
  const frames = Array.from({ length: 12 }, (_, frame) => {
    const canvas = createCanvas({ width: 52, height: 60, left: -26, top: -60 });
    for (let spark = 0; spark < 34; spark++) {
      const age = (frame + 1) / (7 + hash(spark, 3) * 4.9);
      if (age > 1) continue;
      const flown = 1 - (1 - age) ** 2;
      const x = Math.round(
        (hash(spark, 4) - 0.5) * 44 * flown + Math.sin(age * 6 + spark) * 1.5,
      );
      const y = Math.round(-4 - (16 + hash(spark, 5) * 37) * flown);
      canvas.stamp(
        spark % 4 === 0 && age < 0.75
          ? [".y.", "ywy", ".y."]
          : [toneOf("wYyOo", age)],
        x,
        y,
      );
    }
    return develop(canvas, ({ ink }) => inkColor(ink));
  });
  return sheetOf(frames);
}

const SPARK_LIGHTS = [
  "....o.... ....O.... ...oyo... ..oyYyo.. oOyYwYyOo ..oyYyo.. ...oyo... ....O.... ....o....",
  "......... .O..o..O. ...oyo... ..oyYyo.. .oyYwYyo. ..oyYyo.. ...oyo... .O..o..O. .........",
];

/** The small light that a spark is, twinkling in its own glow. */
export function sparkLight() {
  return sheetOf(
    SPARK_LIGHTS.map((rows, frame) => {
      const canvas = createCanvas({ width: 15, height: 15, left: -7, top: -7 });
      canvas.stamp(grid(rows), -4, -4);
      const picture = createPicture(15, 15, (x, y) => {
        const nearness = 7.4 - frame - Math.hypot(x - 7, y - 7);
        return nearness > 0 && [...inkColor("y"), nearness > 2 ? 130 : 60];
      });
      paste(
        picture,
        develop(canvas, ({ ink }) => inkColor(ink)),
        0,
        0,
      );
      return picture;
    }),
  );
}
