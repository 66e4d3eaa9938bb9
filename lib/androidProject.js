import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import plugins from "expo/config-plugins.js";

/** Adds a file to Android's res folder. `readContent(projectRoot)` gives what it holds. */
export function withAndroidResource(config, resource, readContent) {
  return plugins.withDangerousMod(config, [
    "android",
    async (modified) => {
      const { platformProjectRoot, projectRoot } = modified.modRequest;
      const file = path.join(platformProjectRoot, "app/src/main/res", resource);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, await readContent(projectRoot));
      return modified;
    },
  ]);
}

/** Sets one entry of gradle.properties. */
export function withGradleProperty(config, key, value) {
  return plugins.withGradleProperties(config, (modified) => {
    const others = modified.modResults.filter((entry) => entry.key !== key);
    return {
      ...modified,
      modResults: [...others, { type: "property", key, value }],
    };
  });
}
