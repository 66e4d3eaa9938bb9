import { TILE_PLANS } from "../constants/meadow.js";
import { LIGHTS } from "../constants/sky.js";
import { ANIMALS } from "../rules/account/profile.js";
import { pawPrints } from "./animals/pawPrints.js";
import { animalPortrait } from "./animals/portraits.js";
import { animalSheet } from "./animalSheets.js";
import { recolored } from "./canvas.js";
import { fireBadges, fireSheet } from "./fire.js";
import { fireHalos, sparkBurst } from "./fireEffects.js";
import { appIcon, iconForeground, notificationIcon } from "./icon.js";
import { backdrop } from "./landscape/backdrop.js";
import { SCENERY } from "./landscape/scenery.js";
import { fringe, meadowTile } from "./landscape/tiles.js";
import { vignettes } from "./landscape/vignette.js";
import { litBy, litByFlames } from "./lighting.js";
import { createPicture, develop, enlarged, sheetOf } from "./picture.js";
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

function landUnderEachLight(name, canvas, lamps = []) {
  return underEachLight(name, (light) =>
    develop(canvas, light === "night" ? litByFlames(lamps) : litBy(light)),
  );
}

function trackSheet(ink) {
  return sheetOf(
    ANIMALS.map((animal) => pictureOf(recolored(pawPrints(animal), "B", ink))),
  );
}

/** The scene's sheets by name, at one pixel to an art pixel. */
export function sceneSheets() {
  const firelitCamp = meadowTile("camp", { isFirelit: true });
  return {
    ...each(Object.keys(TILE_PLANS), (kind) =>
      landUnderEachLight(kind, meadowTile(kind), SCENERY[kind].lamps),
    ),
    ...each([1, 2, 3], (level) => ({
      [`camp-fire${level}`]: develop(
        firelitCamp,
        litByFlames(SCENERY.camp.lamps, level),
      ),
    })),
    ...landUnderEachLight("fringe", fringe()),
    ...underEachLight("backdrop", backdrop),
    ...underEachLight("glow", skyGlow),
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
    tracks: trackSheet("B"),
    paleTracks: trackSheet("Y"),
    ...each(FIGURE_LIGHTS, (light) => ({ [`ducks-${light}`]: ducks(light) })),
    arrow: arrow(),
    birds: birds(),
    ripples: ripples(),
    shootingStar: shootingStar(),
    butterflies: butterflies(),
    firefly: firefly(),
    glints: glints(),
    halos: fireHalos(),
    invitation: invitation(),
    orbs: orbs(),
    sparks: sparkBurst(),
    star: star(),
    stars: stars(),
  };
}

/** The sheets that other screens show. Animals are in the order of ANIMALS. */
export function pictureSheets() {
  return {
    portraits: sheetOf(
      ANIMALS.map((animal) => pictureOf(animalPortrait(animal))),
      4,
    ),
    fire: fireSheet("noon"),
    fireBadges: fireBadges(),
    vignettes: vignettes(),
  };
}

// The art as large as whole pixels allow, its edge drawn out to fill the square.
function square(rows, size) {
  const art = enlarged(pictureOf(rows), Math.floor(size / rows.length));
  const margin = (size - art.width) >> 1;
  const within = (position) =>
    Math.max(0, Math.min(art.width - 1, position - margin));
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
