import { letSync, signedUpPhone } from "../../test/support/onlinePhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

test("a deleted account's sessions stay on the phone, as nobody's", async () => {
  const { app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  const session = sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") });
  await app.saveSessions([session]);
  await letSync();
  await app.deleteAccount({ accountId: app.currentAccountId() });
  expect(await app.storedSessions()).toMatchObject([
    { id: session.id, userId: null, syncedAt: null },
  ]);
});
