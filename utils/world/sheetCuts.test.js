import { existsSync, readdirSync, readFileSync } from "node:fs";
import { PNG } from "pngjs";

import { frameGrid, storedSize } from "./sheetCuts";

const FOLDERS = readdirSync("assets").filter((folder) =>
  existsSync(`assets/${folder}/sheets.js`),
);

function hasClearSeams(sheet, path) {
  const { width, data } = PNG.sync.read(readFileSync(path));
  const scale = width / storedSize(sheet).width;
  const { across, down } = frameGrid(sheet);
  if (!sheet.gutter || !Number.isInteger(scale)) return false;
  for (let y = 0; y < storedSize(sheet).height; y++) {
    for (let x = 0; x < width / scale; x++) {
      const isBetween =
        x % across >= sheet.frameWidth || y % down >= sheet.frameHeight;
      if (isBetween && data[(y * width + x) * scale * 4 + 3] > 0) return false;
    }
  }
  return true;
}

// A window that is rounded to the screen's pixels shows a little of what lies beside its frame.
test("every sheet keeps a clear pixel between its frames", () => {
  const framed = FOLDERS.flatMap((folder) =>
    Object.entries(require(`../../assets/${folder}/sheets`).SHEETS)
      .filter(
        ([, sheet]) =>
          sheet.frameWidth < sheet.width || sheet.frameHeight < sheet.height,
      )
      .map(([name, sheet]) => [`assets/${folder}/${name}.png`, sheet]),
  );
  expect(framed.length).toBeGreaterThan(50);
  expect(
    framed
      .filter(([path, sheet]) => !hasClearSeams(sheet, path))
      .map(([path]) => path),
  ).toEqual([]);
}, 60_000);
