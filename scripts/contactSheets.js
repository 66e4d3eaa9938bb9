// Writes enlarged pictures of the camp in every season and light, to judge the art by.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PNG } from "pngjs";

import { contactSheets } from "../art/contactSheets.js";
import { enlarged } from "../art/picture.js";

const SCALE = 3;

const [folder = "contact-sheets", ...wanted] = process.argv.slice(2);
mkdirSync(folder, { recursive: true });
for (const [name, draw] of Object.entries(contactSheets())) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const file = path.join(folder, `${name}.png`);
  writeFileSync(file, PNG.sync.write(enlarged(draw(), SCALE)));
  console.log(file);
}
