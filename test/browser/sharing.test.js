import assert from "node:assert/strict";
import os from "node:os";
import { test } from "node:test";

import jsQR from "jsqr";
import { PNG } from "pngjs";

import { launchChromium } from "../../scripts/support/chromium.js";
import { assertAccessible } from "./support/access.js";
import { seesScene, tapAndConfirm } from "./support/camps.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import { openPhone } from "./support/phone.js";

const { server, openAs } = withServerAndPhones();

const linkTo = ({ inviteCode }, address = server.address) =>
  `${address}/join/${inviteCode}`;

const qrCodeOn = (page) =>
  page.getByRole("img", { name: "QR code of the link" });

async function share(phone) {
  await phone.tap("Camps");
  await phone.tap("Share camp");
}

/** The text of the drawn QR code, and how many blank modules lie on its narrowest side. */
async function scan({ page }) {
  const { data, width, height } = PNG.sync.read(
    await qrCodeOn(page).screenshot(),
  );
  const {
    data: text,
    version,
    location,
  } = jsQR(data, width, height, { inversionAttempts: "dontInvert" });
  const { topLeftCorner: start, bottomRightCorner: end } = location;
  const moduleSize = (end.x - start.x) / (17 + 4 * version);
  const margin = Math.min(start.x, start.y, width - end.x, height - end.y);
  return { text, quietZone: margin / moduleSize };
}

async function pasteInCamps(phone) {
  await phone.tap("Go back");
  await phone.field("Search camps").press("ControlOrMeta+V");
  return phone.field("Search camps").inputValue();
}

test("a new camp offers its link, which can be copied and scanned", async () => {
  const owner = await server.api.register();
  await owner.buyRight();
  const phone = await openAs(owner, { viewport: { width: 320, height: 568 } });
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.field("Name").fill("First Glen");
  await phone.tap("Create camp");
  await seesScene(phone, "First Glen");
  await phone.tap("Share camp");
  const { camp } = await owner.ask("GET /me");
  await phone.shows("invite-link", linkTo(camp));
  await phone.sees("This link works only on this device");
  for (const part of [qrCodeOn(phone.page), phone.button("Copy")]) {
    const { y, height } = await part.boundingBox();
    assert.ok(y + height <= 568, `${part} ends at ${y + height}`);
  }
  const { text, quietZone } = await scan(phone);
  assert.equal(text, linkTo(camp));
  assert.ok(quietZone >= 4, `${quietZone} modules`);
  await phone.tap("Copy");
  await phone.sees("Link copied");
  await assertAccessible(phone.page);
  await phone.tap("Go back");
  await share(phone);
  assert.equal(await pasteInCamps(phone), linkTo(camp));
});

test("on a plain-http address, a member can still copy, and is offered no alert that the browser forbids", async (t) => {
  const browser = await launchChromium({
    args: [
      "--host-resolver-rules=MAP camp.test 127.0.0.1",
      "--no-proxy-server",
    ],
  });
  t.after(() => browser.close());
  const { camp, members } = await server.api.campOf(2);
  const address = server.address.replace("127.0.0.1", "camp.test");
  const phone = await openPhone(browser, address, {
    prepare: signedInAs(address, members[0]),
  });
  assert.equal(
    await phone.page.evaluate(() => "clipboard" in navigator),
    false,
  );
  await share(phone);
  await phone.tap("Copy");
  await phone.sees("Link copied");
  await phone.stopsSeeing("only on this device");
  assert.equal((await scan(phone)).text, linkTo(camp, address));
  assert.equal(await pasteInCamps(phone), linkTo(camp, address));
  await phone.tap("Go back");
  await phone.tap("Start");
  await phone.button("Add 5 minutes").waitFor();
  assert.equal(await phone.button("Alert me at zero").count(), 0);
  assert.deepEqual(phone.errors, []);
});

test("a copy that the browser refuses isn't called done", async () => {
  const { owner } = await server.api.campOf(1);
  const phone = await openAs(owner);
  await share(phone);
  await phone.page.evaluate(() => {
    navigator.clipboard.writeText = () =>
      Promise.reject(new DOMException("", "NotAllowedError"));
    document.execCommand = () => false;
  });
  await phone.tap("Copy");
  await phone.sees("The link couldn’t be copied");
  await phone.stopsSeeing("Link copied");
});

test("Send gives the share sheet an invitation, and minds a failure but not a cancel", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await openAs(owner);
  await phone.page.addInitScript(() => {
    const outcomes = ["NotAllowedError", "AbortError"];
    navigator.share = async ({ text }) => {
      window.sharedText = text;
      throw new DOMException("", outcomes.shift());
    };
  });
  await phone.page.reload();
  await share(phone);
  await phone.tap("Send");
  await phone.sees("The share sheet didn’t open");
  await phone.tap("Send");
  await phone.tap("Copy");
  await phone.sees("Link copied");
  await phone.stopsSeeing("The share sheet didn’t open");
  const text = await phone.page.evaluate(() => window.sharedText);
  assert.match(text, /^Join Pine Hollow/);
  assert.ok(text.endsWith(linkTo(camp)));
});

test("a member shares from Here now, until the camp turns private", async () => {
  const { camp, owner, members } = await server.api.campOf(2);
  const phone = await openAs(members[0]);
  await phone.page.getByTestId("working-count").click();
  await phone.tap("Share camp");
  await phone.shows("invite-link", linkTo(camp));
  await owner.ask(`PATCH /camps/${camp.id}`, { isPublic: false });
  await phone.sees("Only its owner can share a private camp");
  await phone.counts("invite-link", 0);
  await phone.tap("Go back");
  await phone.tap("Camps");
  await phone.button("Leave").waitFor();
  assert.equal(await phone.button("Share camp").count(), 0);
});

test("an owner shares the new link after replacing the code", async () => {
  const { camp, owner } = await server.api.campOf(1, { name: "Old Key" });
  const phone = await openAs(owner);
  await phone.tap("Camps");
  await phone.tap("Manage Old Key");
  await tapAndConfirm(phone, "Replace code");
  await phone.button("Cancel").waitFor({ state: "detached" });
  await phone.tap("Share camp");
  const renewed = (await owner.ask("GET /me")).camp;
  assert.notEqual(renewed.inviteCode, camp.inviteCode);
  await phone.shows("invite-link", linkTo(renewed));
  await phone.tap("Go back");
  await phone.page.getByRole("switch", { name: "Public" }).click();
  await phone.sees("links shared so far stop working");
});

test("a member's open page follows a code that the owner replaces", async () => {
  const { camp, owner, members } = await server.api.campOf(2);
  const phone = await openAs(members[0]);
  await share(phone);
  await phone.shows("invite-link", linkTo(camp));
  const renewed = await owner.ask(`POST /camps/${camp.id}/invite-code`);
  await phone.shows("invite-link", linkTo(renewed.camp));
});

test("on the server's machine, the link turns to its network address once it lets the network in", async (t) => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await openAs(owner);
  await share(phone);
  await phone.sees("HOST=0.0.0.0");

  t.mock.method(os, "networkInterfaces", () => ({
    en0: [{ address: "192.168.1.20" }],
  }));
  server.settings.host = "0.0.0.0";
  t.after(() => (server.settings.host = "127.0.0.1"));
  const link = linkTo(camp).replace("127.0.0.1", "192.168.1.20");
  await phone.shows("invite-link", link);
  await phone.sees("same Wi-Fi");
  await phone.stopsSeeing("HOST=0.0.0.0");
  assert.equal((await scan(phone)).text, link);
});
