// Installs the package as an operator would. It needs the registry and some minutes.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";

import { ROOT, run } from "../../scripts/support/run.js";
import { withPhones } from "../browser/support/suite.js";
import { assertRefused, createApi } from "../server/support/api.js";

const VERSION = JSON.parse(
  readFileSync(path.join(ROOT, "package.json")),
).version;
const open = withPhones();
const scratch = mkdtempSync(path.join(tmpdir(), "focus-camp-install-"));
after(() => rmSync(scratch, { recursive: true }));

async function tarball() {
  await run("npm", ["pack", "--silent", "--pack-destination", scratch]);
  return path.join(scratch, `focus-camp-${VERSION}.tgz`);
}

const SOURCES = { tarball, "git URL": () => `git+${pathToFileURL(ROOT)}` };

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from a ${name}, focus-camp serves the whole app, with safe defaults`, async (t) => {
    const cwd = path.join(scratch, name);
    mkdirSync(cwd);
    writeFileSync(path.join(cwd, "package.json"), "{}");
    await run("npm", ["install", await source()], {
      cwd,
      env: { JOBS: "max" },
    });
    const version = execFileSync("npx", ["focus-camp", "--version"], {
      cwd,
      encoding: "utf8",
    });
    assert.equal(version.trim(), VERSION);

    const server = spawn(path.join(cwd, "node_modules/.bin/focus-camp"), {
      env: {
        PATH: process.env.PATH,
        PORT: "0",
        DATA_DIR: path.join(cwd, "data"),
      },
      stdio: ["ignore", "pipe", "inherit"],
    });
    t.after(() => server.kill() && once(server, "exit"));
    const [address] = String(await once(server.stdout, "data")).match(
      /http:\/\/127\.0\.0\.1:\d+/,
    );

    const missing = [];
    const phone = await open(address, {
      prepare: (page) =>
        page.on(
          "response",
          (reply) => reply.status() >= 400 && missing.push(reply.url()),
        ),
    });
    await phone.isNamed("sky", /^Day/);
    await phone.tap("Start");
    await phone.shows("timer-digits", /^24:/);
    assert.deepEqual(missing, []);

    const member = await createApi(address).register();
    const receipt = {
      store: "local",
      productId: "owner_1m",
      transactionId: "free",
    };
    await assertRefused(
      member.send("POST /owner-rights", receipt),
      403,
      "local_receipts_refused",
    );
  });
}
