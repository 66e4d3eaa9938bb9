import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { ensureInstalled } from "./support/install.js";
import { script } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

await script(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  const { readSettings } = await import("../server/settings.js");
  const { startServer } = await import("../server/startServer.js");
  const { populateDemo } = await import("./demo/populateDemo.js");

  // Only the port is the caller's, so the demo can't reach a real database or network.
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), "focus-camp-demo-"));
  const settings = readSettings({
    PORT: process.env.PORT,
    DATA_DIR,
    OWNER_RIGHTS: "this-machine",
  });
  const server = await startServer(settings);
  console.log("Inviting the sample campers…");
  const stopDemo = await populateDemo(server.address, settings);
  console.log(`The demo is at ${server.address}`);
  console.log(
    "Open Camps, join one, and create an account with any email address. Ctrl+C throws it all away.",
  );

  async function stop() {
    await stopDemo();
    await server.close();
    await rm(DATA_DIR, { recursive: true });
    process.exit(0);
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);
});
