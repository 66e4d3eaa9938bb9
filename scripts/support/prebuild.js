import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT, runExpo } from "./run.js";

/**
 * Writes or updates a native project. Expo also adds React Native to
 * `dependencies`, which every server would then install, so that is undone.
 */
export async function prebuild(platform, project = ROOT) {
  const file = path.join(project, "package.json");
  const original = await readFile(file);
  // Ctrl-C stops Expo, and must leave this process to put the file back.
  const outliveExpo = () => {};
  process.on("SIGINT", outliveExpo);
  try {
    await runExpo(
      ["prebuild", "--no-install", "--no-clean", "--platform", platform],
      { cwd: project },
    );
  } finally {
    await writeFile(file, original);
    process.off("SIGINT", outliveExpo);
  }
}
