import { FIRE_FRAME } from "../constants/meadow.js";
import { grid } from "./canvas.js";
import { hash, toneOf } from "./noise.js";

const GLOWING = { isGlowing: true };
const SMOKE_HEIGHT = 27;

// Two logs burnt through, white with ash. A star is a crack that still glows.
const CHARRED = grid(`
  ..kkk.........kk..
  .klSKkk.....kkSlk.
  .kKK*KSk...kSK*Kk.
  ..kkK**k...k**kk..
  ....kk......kk....
  ..kkkSlk..kkkk....
  .kSKK**k.k*KSlkk..
  .kkkkkk...kkkKKk..
`);

/** A bed of coals that breathe, under what is left of the logs. */
export function paintEmbers(canvas, frame) {
  const phase = (frame / FIRE_FRAME.count) * 2 * Math.PI;
  const heatAt = (x, y) => 0.5 + 0.5 * Math.sin(phase + hash(x >> 1, y) * 6.3);
  canvas.fill((x, y) => {
    const out = Math.hypot((x + 0.5) / 9.5, y / 4.4);
    return out < 1 && toneOf("BrRoOy", (1 - out) * 0.9 + heatAt(x, y) * 0.35);
  }, GLOWING);
  CHARRED.forEach((row, down) =>
    [...row].forEach((ink, across) => {
      const [x, y] = [across - 9, down - 4];
      if (ink === "*") canvas.put(x, y, toneOf("RoO", heatAt(x, y)), GLOWING);
      else canvas.put(x, y, ink);
    }),
  );

  // One thread, pale on one side and dark on the other, so it shows on grass and snow.
  for (let up = 0; up < SMOKE_HEIGHT; up++) {
    const share = up / SMOKE_HEIGHT;
    const wave = up * 0.5 - phase;
    const x = Math.round(Math.sin(wave) * (1 + share * 1.8) + share ** 2 * 13);
    const isTorn = Math.sin(wave + 1) > 1.7 - share * 1.7;
    if (isTorn) continue;
    canvas.put(x - 1, -4 - up, share < 0.6 ? "w" : "l");
    if (share < 0.75 || Math.cos(wave) < 0.2) canvas.put(x, -4 - up, "S");
  }
}
