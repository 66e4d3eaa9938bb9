// Written by `npm run art`. Sizes are in art pixels.
import meadowMorning from "./meadow-morning.png";
import meadowNoon from "./meadow-noon.png";
import meadowAfternoon from "./meadow-afternoon.png";
import meadowDusk from "./meadow-dusk.png";
import meadowNight from "./meadow-night.png";

// prettier-ignore
export const SHEETS = {
  "meadow-morning": { source: meadowMorning, width: 448, height: 302, frameWidth: 448, frameHeight: 302 },
  "meadow-noon": { source: meadowNoon, width: 448, height: 302, frameWidth: 448, frameHeight: 302 },
  "meadow-afternoon": { source: meadowAfternoon, width: 448, height: 302, frameWidth: 448, frameHeight: 302 },
  "meadow-dusk": { source: meadowDusk, width: 448, height: 302, frameWidth: 448, frameHeight: 302 },
  "meadow-night": { source: meadowNight, width: 448, height: 302, frameWidth: 448, frameHeight: 302 },
};
