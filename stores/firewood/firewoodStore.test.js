import { openCamp, signedUpPhone } from "../../test/support/onlinePhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

async function campAtNight() {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  await openCamp(app);
  await app.saveSessions([
    sessionOf({ start: tokyo("09:00"), end: tokyo("10:00") }),
  ]);
  return { phone, app };
}

test("the session that brought night is sent before the log", async () => {
  const { app } = await campAtNight();
  expect(await app.addFirewood("Done")).toBe(true);
});

test("a log whose reply was lost is sent again as the same log", async () => {
  const { phone, app } = await campAtNight();
  phone.network.loseReply("POST /firewood");
  expect(await app.addFirewood("Done")).toBe(false);
  expect(await app.addFirewood("Done")).toBe(true);
  const [first, second] = phone.network.sentTo("POST /firewood");
  expect(second.body.id).toBe(first.body.id);
  expect(phone.server.tables.footprints).toHaveLength(1);
});
