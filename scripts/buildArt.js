import { mkdirSync, rmSync, writeFileSync } from "node:fs";

import { PNG } from "pngjs";

import {
  assetFiles,
  ASSETS,
  BUILT_FOLDERS,
  folderFiles,
} from "./art/assetFiles.js";

// Enlarged art repeats each row, which the "up" filter turns into zeros.
const PNG_OPTIONS = { filterType: 2, deflateStrategy: 0 };

const named = process.argv.slice(2);
const unknown = named.find((folder) => !BUILT_FOLDERS.includes(folder));
if (unknown) {
  console.error(
    `No folder "${unknown}". Choose from ${BUILT_FOLDERS.join(", ")}.`,
  );
  process.exit(1);
}

const isEverything = named.length === 0;
const files = isEverything ? assetFiles() : named.flatMap(folderFiles);
for (const folder of isEverything ? BUILT_FOLDERS : named) {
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
