// npm run android, and npm run ios. Further arguments go to Expo.
import { prebuild } from "./support/prebuild.js";
import { runNode, script, withProgress } from "./support/run.js";

const [platform, ...options] = process.argv.slice(2);

await script(async () => {
  await withProgress(`Writing ${platform}/`, () => prebuild(platform));
  await runNode(["node_modules/expo/bin/cli", `run:${platform}`, ...options]);
});
