import { mkdirSync, rmSync, writeFileSync } from "node:fs";

import { PNG } from "pngjs";

import { assetFiles, ASSETS, BUILT_FOLDERS } from "./art/assetFiles.js";

// Enlarged art repeats each row, which the "up" filter turns into zeros.
const PNG_OPTIONS = { filterType: 2, deflateStrategy: 0 };

const files = assetFiles();
for (const folder of BUILT_FOLDERS) {
  rmSync(new URL(folder, ASSETS), { recursive: true, force: true });
  mkdirSync(new URL(folder, ASSETS), { recursive: true });
}
for (const { path, content, draw } of files) {
  writeFileSync(
    new URL(path, ASSETS),
    content ?? PNG.sync.write(draw(), { ...PNG_OPTIONS }),
  );
}
console.log(`Wrote ${files.length} files to assets/`);
