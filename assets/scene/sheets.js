// Written by `npm run art`. Sizes are in art pixels.
import glowMorning from "./glow-morning.png";
import glowNoon from "./glow-noon.png";
import glowAfternoon from "./glow-afternoon.png";
import glowDusk from "./glow-dusk.png";
import glowNight from "./glow-night.png";
import cloudsMorning from "./clouds-morning.png";
import cloudsNoon from "./clouds-noon.png";
import cloudsAfternoon from "./clouds-afternoon.png";
import cloudsDusk from "./clouds-dusk.png";
import cloudsNight from "./clouds-night.png";
import fire0Noon from "./fire0-noon.png";
import fire1Noon from "./fire1-noon.png";
import fire2Noon from "./fire2-noon.png";
import fire3Noon from "./fire3-noon.png";
import fire0Sunset from "./fire0-sunset.png";
import fire1Sunset from "./fire1-sunset.png";
import fire2Sunset from "./fire2-sunset.png";
import fire3Sunset from "./fire3-sunset.png";
import fire0Moonlit from "./fire0-moonlit.png";
import fire1Moonlit from "./fire1-moonlit.png";
import fire2Moonlit from "./fire2-moonlit.png";
import fire3Moonlit from "./fire3-moonlit.png";
import foxNoon from "./fox-noon.png";
import foxSunset from "./fox-sunset.png";
import foxMoonlit from "./fox-moonlit.png";
import foxFirelit from "./fox-firelit.png";
import rabbitNoon from "./rabbit-noon.png";
import rabbitSunset from "./rabbit-sunset.png";
import rabbitMoonlit from "./rabbit-moonlit.png";
import rabbitFirelit from "./rabbit-firelit.png";
import bearNoon from "./bear-noon.png";
import bearSunset from "./bear-sunset.png";
import bearMoonlit from "./bear-moonlit.png";
import bearFirelit from "./bear-firelit.png";
import catNoon from "./cat-noon.png";
import catSunset from "./cat-sunset.png";
import catMoonlit from "./cat-moonlit.png";
import catFirelit from "./cat-firelit.png";
import dogNoon from "./dog-noon.png";
import dogSunset from "./dog-sunset.png";
import dogMoonlit from "./dog-moonlit.png";
import dogFirelit from "./dog-firelit.png";
import deerNoon from "./deer-noon.png";
import deerSunset from "./deer-sunset.png";
import deerMoonlit from "./deer-moonlit.png";
import deerFirelit from "./deer-firelit.png";
import raccoonNoon from "./raccoon-noon.png";
import raccoonSunset from "./raccoon-sunset.png";
import raccoonMoonlit from "./raccoon-moonlit.png";
import raccoonFirelit from "./raccoon-firelit.png";
import owlNoon from "./owl-noon.png";
import owlSunset from "./owl-sunset.png";
import owlMoonlit from "./owl-moonlit.png";
import owlFirelit from "./owl-firelit.png";
import hedgehogNoon from "./hedgehog-noon.png";
import hedgehogSunset from "./hedgehog-sunset.png";
import hedgehogMoonlit from "./hedgehog-moonlit.png";
import hedgehogFirelit from "./hedgehog-firelit.png";
import frogNoon from "./frog-noon.png";
import frogSunset from "./frog-sunset.png";
import frogMoonlit from "./frog-moonlit.png";
import frogFirelit from "./frog-firelit.png";
import squirrelNoon from "./squirrel-noon.png";
import squirrelSunset from "./squirrel-sunset.png";
import squirrelMoonlit from "./squirrel-moonlit.png";
import squirrelFirelit from "./squirrel-firelit.png";
import penguinNoon from "./penguin-noon.png";
import penguinSunset from "./penguin-sunset.png";
import penguinMoonlit from "./penguin-moonlit.png";
import penguinFirelit from "./penguin-firelit.png";
import embersNoon from "./embers-noon.png";
import embersSunset from "./embers-sunset.png";
import embersMoonlit from "./embers-moonlit.png";
import tracks from "./tracks.png";
import ducksNoon from "./ducks-noon.png";
import ducksSunset from "./ducks-sunset.png";
import ducksMoonlit from "./ducks-moonlit.png";
import arrow from "./arrow.png";
import birds from "./birds.png";
import ripples from "./ripples.png";
import shootingStar from "./shootingStar.png";
import butterflies from "./butterflies.png";
import firefly from "./firefly.png";
import glints from "./glints.png";
import halos from "./halos.png";
import invitation from "./invitation.png";
import orbs from "./orbs.png";
import sparkLight from "./sparkLight.png";
import sparks from "./sparks.png";
import star from "./star.png";
import stars from "./stars.png";

// prettier-ignore
export const SHEETS = {
  "glow-morning": { source: glowMorning, width: 192, height: 92, frameWidth: 192, frameHeight: 92, storedScale: 3 },
  "glow-noon": { source: glowNoon, width: 192, height: 92, frameWidth: 192, frameHeight: 92, storedScale: 3 },
  "glow-afternoon": { source: glowAfternoon, width: 192, height: 92, frameWidth: 192, frameHeight: 92, storedScale: 3 },
  "glow-dusk": { source: glowDusk, width: 192, height: 92, frameWidth: 192, frameHeight: 92, storedScale: 3 },
  "glow-night": { source: glowNight, width: 192, height: 92, frameWidth: 192, frameHeight: 92, storedScale: 3 },
  "clouds-morning": { source: cloudsMorning, width: 50, height: 60, frameWidth: 50, frameHeight: 20, gutter: 1 },
  "clouds-noon": { source: cloudsNoon, width: 50, height: 60, frameWidth: 50, frameHeight: 20, gutter: 1 },
  "clouds-afternoon": { source: cloudsAfternoon, width: 50, height: 60, frameWidth: 50, frameHeight: 20, gutter: 1 },
  "clouds-dusk": { source: cloudsDusk, width: 50, height: 60, frameWidth: 50, frameHeight: 20, gutter: 1 },
  "clouds-night": { source: cloudsNight, width: 50, height: 60, frameWidth: 50, frameHeight: 20, gutter: 1 },
  "fire0-noon": { source: fire0Noon, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire1-noon": { source: fire1Noon, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire2-noon": { source: fire2Noon, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire3-noon": { source: fire3Noon, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire0-sunset": { source: fire0Sunset, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire1-sunset": { source: fire1Sunset, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire2-sunset": { source: fire2Sunset, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire3-sunset": { source: fire3Sunset, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire0-moonlit": { source: fire0Moonlit, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire1-moonlit": { source: fire1Moonlit, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire2-moonlit": { source: fire2Moonlit, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fire3-moonlit": { source: fire3Moonlit, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fox-noon": { source: foxNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "fox-sunset": { source: foxSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "fox-moonlit": { source: foxMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "fox-firelit": { source: foxFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "rabbit-noon": { source: rabbitNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "rabbit-sunset": { source: rabbitSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "rabbit-moonlit": { source: rabbitMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "rabbit-firelit": { source: rabbitFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "bear-noon": { source: bearNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "bear-sunset": { source: bearSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "bear-moonlit": { source: bearMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "bear-firelit": { source: bearFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "cat-noon": { source: catNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "cat-sunset": { source: catSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "cat-moonlit": { source: catMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "cat-firelit": { source: catFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "dog-noon": { source: dogNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "dog-sunset": { source: dogSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "dog-moonlit": { source: dogMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "dog-firelit": { source: dogFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "deer-noon": { source: deerNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "deer-sunset": { source: deerSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "deer-moonlit": { source: deerMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "deer-firelit": { source: deerFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "raccoon-noon": { source: raccoonNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "raccoon-sunset": { source: raccoonSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "raccoon-moonlit": { source: raccoonMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "raccoon-firelit": { source: raccoonFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "owl-noon": { source: owlNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "owl-sunset": { source: owlSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "owl-moonlit": { source: owlMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "owl-firelit": { source: owlFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "hedgehog-noon": { source: hedgehogNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "hedgehog-sunset": { source: hedgehogSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "hedgehog-moonlit": { source: hedgehogMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "hedgehog-firelit": { source: hedgehogFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "frog-noon": { source: frogNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "frog-sunset": { source: frogSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "frog-moonlit": { source: frogMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "frog-firelit": { source: frogFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "squirrel-noon": { source: squirrelNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "squirrel-sunset": { source: squirrelSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "squirrel-moonlit": { source: squirrelMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "squirrel-firelit": { source: squirrelFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "penguin-noon": { source: penguinNoon, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "penguin-sunset": { source: penguinSunset, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "penguin-moonlit": { source: penguinMoonlit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "penguin-firelit": { source: penguinFirelit, width: 96, height: 125, frameWidth: 24, frameHeight: 25, gutter: 1 },
  "embers-noon": { source: embersNoon, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "embers-sunset": { source: embersSunset, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "embers-moonlit": { source: embersMoonlit, width: 320, height: 60, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "tracks": { source: tracks, width: 117, height: 18, frameWidth: 9, frameHeight: 9, gutter: 1 },
  "ducks-noon": { source: ducksNoon, width: 19, height: 6, frameWidth: 19, frameHeight: 6 },
  "ducks-sunset": { source: ducksSunset, width: 19, height: 6, frameWidth: 19, frameHeight: 6 },
  "ducks-moonlit": { source: ducksMoonlit, width: 19, height: 6, frameWidth: 19, frameHeight: 6 },
  "arrow": { source: arrow, width: 5, height: 7, frameWidth: 5, frameHeight: 7 },
  "birds": { source: birds, width: 84, height: 10, frameWidth: 21, frameHeight: 10, gutter: 1 },
  "ripples": { source: ripples, width: 648, height: 17, frameWidth: 108, frameHeight: 17, gutter: 1, storedScale: 3 },
  "shootingStar": { source: shootingStar, width: 14, height: 7, frameWidth: 14, frameHeight: 7 },
  "butterflies": { source: butterflies, width: 10, height: 6, frameWidth: 5, frameHeight: 3, gutter: 1 },
  "firefly": { source: firefly, width: 5, height: 5, frameWidth: 5, frameHeight: 5 },
  "glints": { source: glints, width: 288, height: 11, frameWidth: 48, frameHeight: 11, gutter: 1 },
  "halos": { source: halos, width: 264, height: 88, frameWidth: 88, frameHeight: 88, gutter: 1, storedScale: 3 },
  "invitation": { source: invitation, width: 34, height: 13, frameWidth: 17, frameHeight: 13, gutter: 1 },
  "orbs": { source: orbs, width: 120, height: 40, frameWidth: 40, frameHeight: 40, gutter: 1 },
  "sparkLight": { source: sparkLight, width: 30, height: 15, frameWidth: 15, frameHeight: 15, gutter: 1 },
  "sparks": { source: sparks, width: 624, height: 60, frameWidth: 52, frameHeight: 60, gutter: 1, storedScale: 3 },
  "star": { source: star, width: 9, height: 8, frameWidth: 9, frameHeight: 8 },
  "stars": { source: stars, width: 384, height: 128, frameWidth: 192, frameHeight: 128, gutter: 1, storedScale: 3 },
};

// prettier-ignore
export const POSE_STRIPS = {"walk":{"first":0,"frames":4},"idle":{"first":4,"frames":2},"carry":{"first":6,"frames":2},"read":{"first":8,"frames":2},"write":{"first":10,"frames":2},"type":{"first":12,"frames":2},"tea":{"first":14,"frames":2},"nap":{"first":16,"frames":2},"cheer":{"first":18,"frames":2}};
