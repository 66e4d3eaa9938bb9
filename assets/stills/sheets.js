// Written by `npm run art`. Sizes are in art pixels.
import springMeadowMorning from "./spring-meadow-morning.png";
import springMeadowNoon from "./spring-meadow-noon.png";
import springMeadowAfternoon from "./spring-meadow-afternoon.png";
import springMeadowDusk from "./spring-meadow-dusk.png";
import springMeadowNight from "./spring-meadow-night.png";
import summerMeadowMorning from "./summer-meadow-morning.png";
import summerMeadowNoon from "./summer-meadow-noon.png";
import summerMeadowAfternoon from "./summer-meadow-afternoon.png";
import summerMeadowDusk from "./summer-meadow-dusk.png";
import summerMeadowNight from "./summer-meadow-night.png";
import autumnMeadowMorning from "./autumn-meadow-morning.png";
import autumnMeadowNoon from "./autumn-meadow-noon.png";
import autumnMeadowAfternoon from "./autumn-meadow-afternoon.png";
import autumnMeadowDusk from "./autumn-meadow-dusk.png";
import autumnMeadowNight from "./autumn-meadow-night.png";
import winterMeadowMorning from "./winter-meadow-morning.png";
import winterMeadowNoon from "./winter-meadow-noon.png";
import winterMeadowAfternoon from "./winter-meadow-afternoon.png";
import winterMeadowDusk from "./winter-meadow-dusk.png";
import winterMeadowNight from "./winter-meadow-night.png";

// prettier-ignore
export const SHEETS = {
  "spring-meadow-morning": { source: springMeadowMorning, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "spring-meadow-noon": { source: springMeadowNoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "spring-meadow-afternoon": { source: springMeadowAfternoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "spring-meadow-dusk": { source: springMeadowDusk, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "spring-meadow-night": { source: springMeadowNight, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "summer-meadow-morning": { source: summerMeadowMorning, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "summer-meadow-noon": { source: summerMeadowNoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "summer-meadow-afternoon": { source: summerMeadowAfternoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "summer-meadow-dusk": { source: summerMeadowDusk, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "summer-meadow-night": { source: summerMeadowNight, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "autumn-meadow-morning": { source: autumnMeadowMorning, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "autumn-meadow-noon": { source: autumnMeadowNoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "autumn-meadow-afternoon": { source: autumnMeadowAfternoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "autumn-meadow-dusk": { source: autumnMeadowDusk, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "autumn-meadow-night": { source: autumnMeadowNight, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "winter-meadow-morning": { source: winterMeadowMorning, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "winter-meadow-noon": { source: winterMeadowNoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "winter-meadow-afternoon": { source: winterMeadowAfternoon, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "winter-meadow-dusk": { source: winterMeadowDusk, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
  "winter-meadow-night": { source: winterMeadowNight, width: 448, height: 294, frameWidth: 448, frameHeight: 294 },
};

// prettier-ignore
export const GROUND_COLORS = {"spring":{"morning":"rgb(40,82,103)","noon":"rgb(31,77,72)","afternoon":"rgb(45,73,74)","dusk":"rgb(30,52,82)","night":"rgb(13,36,64)"},"summer":{"morning":"rgb(38,71,97)","noon":"rgb(29,65,66)","afternoon":"rgb(43,63,69)","dusk":"rgb(28,45,77)","night":"rgb(13,32,61)"},"autumn":{"morning":"rgb(52,63,83)","noon":"rgb(47,56,54)","afternoon":"rgb(60,55,58)","dusk":"rgb(38,40,67)","night":"rgb(16,29,56)"},"winter":{"morning":"rgb(109,115,177)","noon":"rgb(96,118,174)","afternoon":"rgb(108,112,164)","dusk":"rgb(84,78,130)","night":"rgb(37,47,90)"}};
