import { isLoopback } from "../server/rights/freeRights.js";
import { ensureInstalled } from "./support/install.js";
import { script } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

await script(async () => {
  await ensureInstalled();
  await ensureWebBuild();
});

const { CHECKOUT_DATA_DIR } = await import("../server/settings.js");
if (isLoopback(process.env.HOST || "127.0.0.1"))
  process.env.OWNER_RIGHTS ??= "this-machine";
process.env.DATA_DIR ||= CHECKOUT_DATA_DIR;
await import("../server/cli.js");
