import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { MINUTE } from "../rules/time/units.js";
import { ensureChromium } from "./support/chromium.js";
import { ensureInstalled } from "./support/install.js";
import { ROOT, runNode, script } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

// So that a test that hangs fails, and names its file.
const LONGEST_FILE = 30 * MINUTE;

function nodeTests(folder, concurrency) {
  const files = readdirSync(path.join(ROOT, "test", folder))
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => path.join("test", folder, name));
  return runNode([
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${LONGEST_FILE}`,
    ...files,
  ]);
}

const SUITES = {
  app: () => runNode(["node_modules/jest/bin/jest.js"]),
  server: () => nodeTests("server", availableParallelism()),
  native: () => nodeTests("native", 1),
  browser: () => nodeTests("browser", Math.ceil(availableParallelism() / 2)),
  package: () => nodeTests("package", 1),
};
// The package suite installs the last commit from the registry up, so it runs only when named.
const USUAL = ["app", "server", "native", "browser"];

await script(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(SUITES, name));
  if (unknown)
    throw new Error(
      `No suite "${unknown}". There are: ${Object.keys(SUITES).join(", ")}`,
    );
  await ensureInstalled();
  await ensureWebBuild();
  await ensureChromium();
  for (const name of asked.length ? asked : USUAL) await SUITES[name]();
});
