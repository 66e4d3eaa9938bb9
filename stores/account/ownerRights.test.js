import { DAY } from "../../rules/time/units";
import { signedUpPhone } from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

const daysLeft = ({ expiresAt }) =>
  Math.round((Date.parse(expiresAt) - Date.now()) / DAY);

async function afterLostPurchase() {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  phone.network.loseReply("POST /owner-rights");
  await expect(app.buyRight("owner_1m")).rejects.toThrow();
  return app;
}

test("trying a purchase again after a lost reply buys it once", async () => {
  const app = await afterLostPurchase();
  await app.checkRight();
  expect(daysLeft(await app.buyRight("owner_1m", null))).toBe(30);
});

test("once that purchase shows, the next one adds its days", async () => {
  const app = await afterLostPurchase();
  await app.checkRight();
  expect(daysLeft(await app.buyRight("owner_1m"))).toBe(60);
});
