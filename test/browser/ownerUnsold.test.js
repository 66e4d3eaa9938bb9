import assert from "node:assert/strict";
import { test } from "node:test";

import { runInShell } from "../server/support/serverProcess.js";
import { assertAccessible } from "./support/access.js";
import { seesScene, submitCredentials } from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";

const { server, open } = withServerAndPhones({
  env: { OWNER_RIGHTS: undefined, OPERATOR_CONTACT: "warden@example.com" },
});

test("a server that refuses local receipts says so before any tap", async () => {
  const phone = await open();
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.sees("Owner rights aren’t sold on this server");
  await phone.sees("warden@example.com");
  assert.equal(
    await phone.page.getByRole("button", { name: "Buy" }).count(),
    0,
  );
  await assertAccessible(phone.page);
});

test("an organiser makes an account, has the operator run what is shown, and creates a camp", async () => {
  const phone = await open({
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.tap("Create account");
  await submitCredentials(phone, "Create account", {
    email: "O'Neil@example.com",
  });
  const command = await phone.page.getByTestId("grant-command").innerText();
  await phone.tap("Copy");
  await phone.sees("Command copied");
  assert.equal(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
    command,
  );
  await phone.sees("warden@example.com");
  await assertAccessible(phone.page);

  await runInShell(command, server.storage.env);
  await phone.shows("owner-right", /Active until/);
  await phone.tap("Create camp");
  await phone.field("Name").fill("First Light");
  await phone.tap("Create camp");
  await seesScene(phone, "First Light");
});
