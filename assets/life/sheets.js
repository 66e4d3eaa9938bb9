// Written by `npm run art`. Sizes are in art pixels.
import pitchesNoon from "./pitches-noon.png";
import pitchesSunset from "./pitches-sunset.png";
import pitchesMoonlit from "./pitches-moonlit.png";
import pitchesFirelit from "./pitches-firelit.png";
import tent from "./tent.png";
import canoe from "./canoe.png";
import kettle from "./kettle.png";
import remarksLeft from "./remarks-left.png";
import remarksRight from "./remarks-right.png";

// prettier-ignore
export const SHEETS = {
  "pitches-noon": { source: pitchesNoon, width: 96, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "pitches-sunset": { source: pitchesSunset, width: 96, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "pitches-moonlit": { source: pitchesMoonlit, width: 96, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "pitches-firelit": { source: pitchesFirelit, width: 96, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "tent": { source: tent, width: 192, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "canoe": { source: canoe, width: 192, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "kettle": { source: kettle, width: 192, height: 24, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "remarks-left": { source: remarksLeft, width: 52, height: 13, frameWidth: 13, frameHeight: 13, gutter: 1 },
  "remarks-right": { source: remarksRight, width: 52, height: 13, frameWidth: 13, frameHeight: 13, gutter: 1 },
};
