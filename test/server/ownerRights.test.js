import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "../../rules/time/units.js";
import { assertRefused } from "./support/api.js";
import { sharedServer } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";

const server = sharedServer();
const receipt = (transactionId) => ({
  store: "local",
  productId: "owner_1m",
  transactionId,
});
const daysLeft = ({ ownerRight }) =>
  Math.round((Date.parse(ownerRight.expiresAt) - server.clock.now()) / DAY);

test("a purchase runs from the later of now and the right's end", async () => {
  const member = await server.api.register();
  assert.equal(daysLeft(await member.buyRight("owner_1m")), 30);
  assert.equal(daysLeft(await member.buyRight("owner_1y")), 395);
  server.clock.advance(400 * DAY);
  assert.equal(
    (await member.ask("GET /owner-rights")).ownerRight.status,
    "expired",
  );
  assert.equal(daysLeft(await member.buyRight("owner_1m")), 30);
});

test("one receipt counts once, however often and by whomever it is sent", async () => {
  const [buyer, other] = [
    await server.api.register(),
    await server.api.register(),
  ];
  const replies = await Promise.all(
    Array.from({ length: 10 }, () =>
      buyer.ask("POST /owner-rights", receipt("once")),
    ),
  );
  assert.deepEqual(replies.map(daysLeft), Array(10).fill(30));
  await assertRefused(
    other.send("POST /owner-rights", receipt("once")),
    409,
    "receipt_used",
  );
  await buyer.ask("DELETE /me");
  await assertRefused(
    other.send("POST /owner-rights", receipt("once")),
    409,
    "receipt_used",
  );
});

test("local receipts are refused by default", async (t) => {
  const strict = await startTestServer({ env: { OWNER_RIGHTS: "" } });
  t.after(strict.close);
  const member = await strict.api.register();
  assert.equal(
    (await strict.api.ask("GET /server-info")).acceptsLocalReceipts,
    false,
  );
  await assertRefused(
    member.send("POST /owner-rights", receipt("free")),
    403,
    "local_receipts_refused",
  );
  assert.deepEqual(await member.ask("GET /owner-rights"), { ownerRight: null });
});

test("a purchase after a refund gives a working right", async () => {
  const member = await server.api.register();
  await member.buyRight();
  await server.sql(
    `update owner_rights set is_refunded = 1 where user_id = '${member.id}'`,
  );
  await member.buyRight();
  const { ownerRight } = await member.ask("GET /owner-rights");
  assert.deepEqual(
    [ownerRight.status, daysLeft({ ownerRight })],
    ["active", 30],
  );
});
