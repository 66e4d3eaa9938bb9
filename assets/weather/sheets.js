// Written by `npm run art`. Sizes are in art pixels.
import rainNoon from "./rain-noon.png";
import rainSunset from "./rain-sunset.png";
import rainMoonlit from "./rain-moonlit.png";
import splashesNoon from "./splashes-noon.png";
import splashesSunset from "./splashes-sunset.png";
import splashesMoonlit from "./splashes-moonlit.png";
import nearSnowNoon from "./nearSnow-noon.png";
import nearSnowSunset from "./nearSnow-sunset.png";
import nearSnowMoonlit from "./nearSnow-moonlit.png";
import farSnowNoon from "./farSnow-noon.png";
import farSnowSunset from "./farSnow-sunset.png";
import farSnowMoonlit from "./farSnow-moonlit.png";
import leavesNoon from "./leaves-noon.png";
import leavesSunset from "./leaves-sunset.png";
import leavesMoonlit from "./leaves-moonlit.png";
import petalsNoon from "./petals-noon.png";
import petalsSunset from "./petals-sunset.png";
import petalsMoonlit from "./petals-moonlit.png";
import mistNoon from "./mist-noon.png";
import mistSunset from "./mist-sunset.png";
import mistMoonlit from "./mist-moonlit.png";
import overcastNoon from "./overcast-noon.png";
import overcastSunset from "./overcast-sunset.png";
import overcastMoonlit from "./overcast-moonlit.png";
import balloonNoon from "./balloon-noon.png";
import balloonSunset from "./balloon-sunset.png";
import balloonMoonlit from "./balloon-moonlit.png";
import geeseNoon from "./geese-noon.png";
import geeseSunset from "./geese-sunset.png";
import geeseMoonlit from "./geese-moonlit.png";
import serpentNoon from "./serpent-noon.png";
import serpentSunset from "./serpent-sunset.png";
import serpentMoonlit from "./serpent-moonlit.png";
import swansNoon from "./swans-noon.png";
import swansSunset from "./swans-sunset.png";
import swansMoonlit from "./swans-moonlit.png";

// prettier-ignore
export const SHEETS = {
  "rain-noon": { source: rainNoon, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "rain-sunset": { source: rainSunset, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "rain-moonlit": { source: rainMoonlit, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "splashes-noon": { source: splashesNoon, width: 192, height: 48, frameWidth: 192, frameHeight: 12, gutter: 1 },
  "splashes-sunset": { source: splashesSunset, width: 192, height: 48, frameWidth: 192, frameHeight: 12, gutter: 1 },
  "splashes-moonlit": { source: splashesMoonlit, width: 192, height: 48, frameWidth: 192, frameHeight: 12, gutter: 1 },
  "nearSnow-noon": { source: nearSnowNoon, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "nearSnow-sunset": { source: nearSnowSunset, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "nearSnow-moonlit": { source: nearSnowMoonlit, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "farSnow-noon": { source: farSnowNoon, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "farSnow-sunset": { source: farSnowSunset, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "farSnow-moonlit": { source: farSnowMoonlit, width: 96, height: 96, frameWidth: 96, frameHeight: 96 },
  "leaves-noon": { source: leavesNoon, width: 24, height: 15, frameWidth: 6, frameHeight: 5, gutter: 1 },
  "leaves-sunset": { source: leavesSunset, width: 24, height: 15, frameWidth: 6, frameHeight: 5, gutter: 1 },
  "leaves-moonlit": { source: leavesMoonlit, width: 24, height: 15, frameWidth: 6, frameHeight: 5, gutter: 1 },
  "petals-noon": { source: petalsNoon, width: 12, height: 9, frameWidth: 3, frameHeight: 3, gutter: 1 },
  "petals-sunset": { source: petalsSunset, width: 12, height: 9, frameWidth: 3, frameHeight: 3, gutter: 1 },
  "petals-moonlit": { source: petalsMoonlit, width: 12, height: 9, frameWidth: 3, frameHeight: 3, gutter: 1 },
  "mist-noon": { source: mistNoon, width: 192, height: 30, frameWidth: 192, frameHeight: 30 },
  "mist-sunset": { source: mistSunset, width: 192, height: 30, frameWidth: 192, frameHeight: 30 },
  "mist-moonlit": { source: mistMoonlit, width: 192, height: 30, frameWidth: 192, frameHeight: 30 },
  "overcast-noon": { source: overcastNoon, width: 192, height: 38, frameWidth: 192, frameHeight: 38 },
  "overcast-sunset": { source: overcastSunset, width: 192, height: 38, frameWidth: 192, frameHeight: 38 },
  "overcast-moonlit": { source: overcastMoonlit, width: 192, height: 38, frameWidth: 192, frameHeight: 38 },
  "balloon-noon": { source: balloonNoon, width: 34, height: 23, frameWidth: 17, frameHeight: 23, gutter: 1 },
  "balloon-sunset": { source: balloonSunset, width: 34, height: 23, frameWidth: 17, frameHeight: 23, gutter: 1 },
  "balloon-moonlit": { source: balloonMoonlit, width: 34, height: 23, frameWidth: 17, frameHeight: 23, gutter: 1 },
  "geese-noon": { source: geeseNoon, width: 148, height: 23, frameWidth: 37, frameHeight: 23, gutter: 1 },
  "geese-sunset": { source: geeseSunset, width: 148, height: 23, frameWidth: 37, frameHeight: 23, gutter: 1 },
  "geese-moonlit": { source: geeseMoonlit, width: 148, height: 23, frameWidth: 37, frameHeight: 23, gutter: 1 },
  "serpent-noon": { source: serpentNoon, width: 56, height: 12, frameWidth: 28, frameHeight: 12, gutter: 1 },
  "serpent-sunset": { source: serpentSunset, width: 56, height: 12, frameWidth: 28, frameHeight: 12, gutter: 1 },
  "serpent-moonlit": { source: serpentMoonlit, width: 56, height: 12, frameWidth: 28, frameHeight: 12, gutter: 1 },
  "swans-noon": { source: swansNoon, width: 52, height: 10, frameWidth: 26, frameHeight: 10, gutter: 1 },
  "swans-sunset": { source: swansSunset, width: 52, height: 10, frameWidth: 26, frameHeight: 10, gutter: 1 },
  "swans-moonlit": { source: swansMoonlit, width: 52, height: 10, frameWidth: 26, frameHeight: 10, gutter: 1 },
};
