import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { brotliCompressSync } from "node:zlib";

import { assertRefused } from "./support/api.js";
import { sharedServer } from "./support/suite.js";

const BUNDLE = "index-0123456789abcdef0123456789abcdef.js";
const webDir = mkdtempSync(join(tmpdir(), "focus-camp-web-"));
const files = {
  "index.html": "<p>Camp</p>",
  "sw.js": "",
  [BUNDLE]: "start()",
  [`${BUNDLE}.br`]: brotliCompressSync("start()"),
};
for (const [name, content] of Object.entries(files))
  writeFileSync(join(webDir, name), content);
after(() => rmSync(webDir, { recursive: true }));

const server = sharedServer({ webDir });
const get = (path, encoding = "gzip, br") =>
  fetch(server.address + path, { headers: { "Accept-Encoding": encoding } });

test("hashed files are kept for good, and come compressed to those who can read them", async () => {
  const compressed = await get(`/${BUNDLE}`);
  assert.equal(compressed.headers.get("content-encoding"), "br");
  assert.match(compressed.headers.get("cache-control"), /immutable/);
  assert.match(compressed.headers.get("vary"), /accept-encoding/i);
  assert.equal(await compressed.text(), "start()");
  assert.equal(await (await get(`/${BUNDLE}`, "identity")).text(), "start()");
});

test("the page and its service worker are revalidated, and API replies never kept", async () => {
  for (const [path, policy] of [
    ["/", "no-cache"],
    ["/sw.js", "no-cache"],
    ["/camps", "no-store"],
  ]) {
    const { status, headers } = await get(path);
    assert.deepEqual([status, headers.get("cache-control")], [200, policy]);
  }
});

test("an invitation's link gives the app, which search engines and other sites never learn of", async () => {
  for (const path of [
    "/join/AB2CDEF3GH",
    "/join/ab2cd-ef3gh/?from=chat",
    "/join/",
  ]) {
    const reply = await get(path);
    assert.equal(await reply.text(), files["index.html"]);
    assert.deepEqual(
      ["referrer-policy", "x-robots-tag", "cache-control"].map((name) =>
        reply.headers.get(name),
      ),
      ["no-referrer", "noindex", "no-cache"],
    );
  }
});

test("pages have security headers that work over plain HTTP", async () => {
  for (const path of ["/", "/delete-account", "/delete-account.js"]) {
    const { status, headers } = await get(path);
    assert.deepEqual(
      [status, headers.get("x-content-type-options")],
      [200, "nosniff"],
    );
    assert.match(
      headers.get("content-security-policy"),
      /default-src 'self'.*frame-ancestors 'none'/,
    );
    assert.doesNotMatch(
      headers.get("content-security-policy"),
      /upgrade-insecure/,
    );
  }
});

test("nothing outside the web build is served", async () => {
  for (const path of [
    "/missing.js",
    "/..%2f..%2fetc%2fpasswd",
    "/server/cli.js",
  ]) {
    await assertRefused(server.api.send(`GET ${path}`), 404, "not_found");
  }
});
