import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { ROOT } from "./run.js";

function filesIn(source) {
  const location = path.join(ROOT, source);
  if (!statSync(location).isDirectory()) return [source];
  return readdirSync(location)
    .sort()
    .flatMap((name) => filesIn(path.join(source, name)));
}

/** A hash of files and folders in the project, tests left out, and of any `extra` values. */
export function fingerprintOf(sources, extra) {
  const hash = createHash("sha256").update(JSON.stringify(extra ?? null));
  for (const file of sources.flatMap(filesIn)) {
    if (!file.endsWith(".test.js"))
      hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest("hex");
}

/** Calls `make` unless the stamp file shows that it was last done for this fingerprint. */
export async function makeIfStale({ stamp, fingerprint }, make) {
  const file = path.resolve(ROOT, stamp);
  if (existsSync(file) && readFileSync(file, "utf8") === fingerprint) return;
  await make();
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, fingerprint);
}
