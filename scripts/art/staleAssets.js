// Prints each file under assets/ that isn't what the art's source makes.
import { existsSync, readdirSync, readFileSync } from "node:fs";

import { PNG } from "pngjs";

import { assetFiles, ASSETS, BUILT_FOLDERS } from "./assetFiles.js";

// PNGs are compared by their pixels, since zlib's versions pack them differently.
function isCurrent({ path, content, draw }) {
  const location = new URL(path, ASSETS);
  if (!existsSync(location)) return false;
  if (content) return readFileSync(location).equals(Buffer.from(content));
  const [picture, stored] = [draw(), PNG.sync.read(readFileSync(location))];
  return (
    picture.width === stored.width &&
    stored.data.equals(Buffer.from(picture.data.buffer))
  );
}

const current = new Set();
const names = new Set(
  BUILT_FOLDERS.flatMap((folder) =>
    readdirSync(new URL(folder, ASSETS)).map((name) => `${folder}/${name}`),
  ),
);
for (const file of assetFiles()) {
  names.add(file.path);
  if (isCurrent(file)) current.add(file.path);
}
for (const name of names) if (!current.has(name)) console.log(name);
