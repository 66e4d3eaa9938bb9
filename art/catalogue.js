import { LIGHTS } from "../constants/sky.js";
import { ANIMALS } from "../rules/account/profile.js";
import { clamp } from "../rules/input/clamp.js";
import { trackSheet } from "./animals/pawPrints.js";
import { animalSheet, portraitPicture } from "./animalSheets.js";
import { embersSheet, fireBadges, fireSheet } from "./fire.js";
import { fireHalos, sparkBurst, sparkLight } from "./fireEffects.js";
import { appIcon, iconForeground, notificationIcon } from "./icon.js";
import { createPicture, enlarged, sheetOf } from "./picture.js";
import { clouds, orbs, skyGlow, stars } from "./sky.js";
import {
  arrow,
  birds,
  butterflies,
  ducks,
  ripples,
  shootingStar,
  firefly,
  glints,
  invitation,
  pictureOf,
  star,
} from "./smallThings.js";

const FIGURE_LIGHTS = ["noon", "sunset", "moonlit"];

function each(names, sheetsOf) {
  return Object.assign({}, ...names.map(sheetsOf));
}

function underEachLight(name, pictureUnder) {
  return each(Object.keys(LIGHTS), (light) => ({
    [`${name}-${light}`]: pictureUnder(light),
  }));
}

// Glows and specks of light lose nothing by softer edges, so they are stored
// half as large, in a quarter of the memory.
function soft(sheet) {
  return { ...sheet, storedScale: 3 };
}

/** The scene's sheets by name, at one pixel to an art pixel. */
export function sceneSheets() {
  return {
    ...underEachLight("glow", (light) => soft(skyGlow(light))),
    ...underEachLight("clouds", clouds),
    ...each(FIGURE_LIGHTS, (light) =>
      each([0, 1, 2, 3], (level) => ({
        [`fire${level}-${light}`]: fireSheet(light, [level]),
      })),
    ),
    ...each(ANIMALS, (animal) =>
      each([...FIGURE_LIGHTS, "firelit"], (light) => ({
        [`${animal}-${light}`]: animalSheet(animal, light),
      })),
    ),
    ...each(FIGURE_LIGHTS, (light) => ({
      [`embers-${light}`]: embersSheet(light),
    })),
    tracks: trackSheet(),
    ...each(FIGURE_LIGHTS, (light) => ({ [`ducks-${light}`]: ducks(light) })),
    arrow: arrow(),
    birds: birds(),
    ripples: soft(ripples()),
    shootingStar: shootingStar(),
    butterflies: butterflies(),
    firefly: firefly(),
    glints: glints(),
    halos: soft(fireHalos()),
    invitation: invitation(),
    orbs: orbs(),
    sparkLight: sparkLight(),
    sparks: soft(sparkBurst()),
    star: star(),
    stars: soft(stars()),
  };
}

/** The sheets that other screens show. Animals are in the order of ANIMALS. */
export function pictureSheets() {
  return {
    portraits: sheetOf(ANIMALS.map(portraitPicture), 4),
    fire: fireSheet("noon"),
    fireBadges: fireBadges(),
  };
}

// The art as large as whole pixels allow, its edge drawn out to fill the square.
function square(rows, size) {
  const art = enlarged(pictureOf(rows), Math.floor(size / rows.length));
  const margin = (size - art.width) >> 1;
  const within = (position) => clamp(position - margin, 0, art.width - 1);
  return createPicture(size, size, (x, y) => {
    const start = (within(y) * art.width + within(x)) * 4;
    return art.data.subarray(start, start + 4);
  });
}

/** The app's icons, at their full size. */
export function icons() {
  return {
    icon: square(appIcon(), 1024),
    "adaptive-icon": square(iconForeground(), 1024),
    splash: square(iconForeground(), 1024),
    favicon: square(appIcon(), 96),
    "notification-icon": square(notificationIcon(), 96),
  };
}

/** The installed web app's icons. The larger has the margin that a round mask needs. */
export function webIcons() {
  return {
    "icon-192": square(appIcon(), 192),
    "icon-512": square(appIcon(), 512),
  };
}
