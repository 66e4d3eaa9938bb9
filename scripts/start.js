import path from "node:path";

import { ensureInstalled } from "./support/install.js";
import { ROOT, script } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

await script(async () => {
  await ensureInstalled();
  await ensureWebBuild();
});

// Free owner rights are for your own machine only.
const isOwnMachine = ["127.0.0.1", "localhost", "::1"].includes(
  process.env.HOST || "127.0.0.1",
);
if (isOwnMachine) process.env.OWNER_RIGHTS ??= "local";
process.env.DATA_DIR ??= path.join(ROOT, "data");
await import("../server/cli.js");
