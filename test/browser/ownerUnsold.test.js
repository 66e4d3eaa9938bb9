import assert from "node:assert/strict";
import { test } from "node:test";

import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";

const { open } = withServerAndPhones({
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
