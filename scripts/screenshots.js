import { ensureChromium } from "./support/chromium.js";
import { ensureInstalled } from "./support/install.js";
import { script, withProgress } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

await script(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  await ensureChromium();
  const { takeScreenshots } = await import("./support/takeScreenshots.js");
  await withProgress("Taking screenshots", takeScreenshots);
});
