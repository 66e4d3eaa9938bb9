import { dyeTables, lifeSheets } from "../../art/animals/catalogue.js";
import { POSE_STRIPS } from "../../art/animalSheets.js";
import {
  icons,
  pictureSheets,
  sceneSheets,
  webIcons,
} from "../../art/catalogue.js";
import { growthSheets, layOutPieces } from "../../art/growth/catalogue.js";
import { landSheets } from "../../art/landscape/catalogue.js";
import { enlarged, withGutters } from "../../art/picture.js";
import { groundColors, stillSheets } from "../../art/still.js";
import { weatherSheets } from "../../art/weather/catalogue.js";
import { ambienceFiles, soundFiles } from "./soundFiles.js";

// Phones can only scale an image smoothly, so sheets are stored about as large as they show.
const SCENE_SCALE = 6;
const PICTURE_SCALE = 8;
// A still is seen for a moment, and must load at once.
const STILL_SCALE = 2;

export const ASSETS = new URL("../../assets/", import.meta.url);

// A window onto one frame is rounded to the screen's pixels, and would show a hairline of the next.
const GUTTER = 1;

function describeSheet({
  width,
  height,
  frame = { width, height },
  storedScale,
}) {
  const hasFrames = frame.width < width || frame.height < height;
  return [
    `width: ${width}, height: ${height}, frameWidth: ${frame.width}, frameHeight: ${frame.height}`,
    hasFrames && `gutter: ${GUTTER}`,
    storedScale && `storedScale: ${storedScale}`,
  ]
    .filter(Boolean)
    .join(", ");
}

function sheetFiles(folder, sheets, scale, moreExports = []) {
  const entries = Object.entries(sheets);
  const identifier = (name) =>
    name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const index = [
    "// Written by `npm run art`. Sizes are in art pixels.",
    ...entries.map(
      ([name]) => `import ${identifier(name)} from "./${name}.png";`,
    ),
    "",
    "// prettier-ignore",
    "export const SHEETS = {",
    ...entries.map(
      ([name, sheet]) =>
        `  "${name}": { source: ${identifier(name)}, ${describeSheet(sheet)} },`,
    ),
    "};",
    ...moreExports,
    "",
  ];
  return [
    ...entries.map(([name, sheet]) => ({
      path: `${folder}/${name}.png`,
      draw: () =>
        enlarged(withGutters(sheet, GUTTER), sheet.storedScale ?? scale),
    })),
    { path: `${folder}/sheets.js`, content: index.join("\n") },
  ];
}

function tablesFile(path, tables) {
  const exports = Object.entries(tables).map(
    ([name, table]) =>
      `// prettier-ignore\nexport const ${name} = ${JSON.stringify(table)};\n`,
  );
  return {
    path,
    content: ["// Written by `npm run art`.", ...exports].join("\n"),
  };
}

function iconFiles(folder, pictures) {
  return Object.entries(pictures).map(([name, picture]) => ({
    path: `${folder}/${name}.png`,
    draw: () => picture,
  }));
}

// What makes the files of each folder under assets/.
const FOLDERS = {
  scene: () =>
    sheetFiles("scene", sceneSheets(), SCENE_SCALE, [
      "",
      "// prettier-ignore",
      `export const POSE_STRIPS = ${JSON.stringify(POSE_STRIPS)};`,
    ]),
  land: () => sheetFiles("land", landSheets(), SCENE_SCALE),
  stills: () =>
    sheetFiles(
      "stills",
      stillSheets({ ...sceneSheets(), ...landSheets() }),
      STILL_SCALE,
      [
        "",
        "// prettier-ignore",
        `export const GROUND_COLORS = ${JSON.stringify(groundColors(landSheets()))};`,
      ],
    ),
  pictures: () => sheetFiles("pictures", pictureSheets(), PICTURE_SCALE),
  life: () => [
    ...sheetFiles("life", lifeSheets(), SCENE_SCALE),
    tablesFile("life/dyes.js", dyeTables()),
  ],
  growth: () =>
    sheetFiles("growth", growthSheets(), SCENE_SCALE, [
      "",
      "// prettier-ignore",
      `export const PIECES = ${JSON.stringify(layOutPieces())};`,
    ]),
  sounds: soundFiles,
  ambience: ambienceFiles,
  weather: () => sheetFiles("weather", weatherSheets(), SCENE_SCALE),
};

export const BUILT_FOLDERS = Object.keys(FOLDERS);

/** The built files of one folder, as `{ path, content }` or `{ path, draw }`. */
export function folderFiles(folder) {
  return FOLDERS[folder]();
}

/** Every built file, by its path from assets/. */
export function assetFiles() {
  return [
    ...BUILT_FOLDERS.flatMap(folderFiles),
    ...iconFiles(".", icons()),
    // The manifest needs addresses that stay the same.
    ...iconFiles("../public", webIcons()),
  ];
}
