import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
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
  // Without a socket, nothing else tells of the log.
  phone.network.setReachable(false);
  phone.network.setReachable(true);
  phone.network.loseReply("POST /firewood");
  expect(await app.addFirewood("Done")).toBe(false);
  expect(await app.addFirewood("Done")).toBe(true);
  const [first, second] = phone.network.sentTo("POST /firewood");
  expect(second.body.id).toBe(first.body.id);
  expect(phone.server.tables.footprints).toHaveLength(1);
});

const draftOf = (app) => app.useAccountStore.getState().draftComment;

test("an unsent comment is kept through a restart, and not for the next account", async () => {
  const { phone, app } = await campAtNight();
  app.keepDraft("Read two chapters");
  await letSync();
  const again = await phone.open();
  expect(draftOf(again)).toBe("Read two chapters");
  await again.signOut();
  await again.signUpAs("moss@example.com");
  expect(draftOf(again)).toBe("");
});

test.each([
  [
    "on reconnecting",
    async ({ app }) => {
      await jest.advanceTimersByTimeAsync(60000);
      return app;
    },
  ],
  ["after a restart", ({ phone }) => phone.open()],
])("a log whose reply was lost doesn't come back: %s", async (_, goOn) => {
  const { phone, app } = await campAtNight();
  phone.network.setReachable(false);
  phone.network.setReachable(true);
  phone.network.loseReply("POST /firewood");
  await app.addFirewood("Done");
  expect(draftOf(app)).toBe("Done");
  const later = await goOn({ phone, app });
  await letSync();
  expect(draftOf(later)).toBe("");
  expect(later.useFirewoodStore.getState().problem).toBeNull();
});

test("a restart without the network knows that the fire is lit", async () => {
  const { phone, app } = await campAtNight();
  await app.addFirewood("Done");
  await letSync();
  phone.network.setUp(false);
  const { camp } = (await phone.open()).useAccountStore.getState();
  expect(camp).toMatchObject({ fireLevel: 3, logCount: 1 });
});

test("a log whose reply was lost is settled when the socket tells of it", async () => {
  const { phone, app } = await campAtNight();
  phone.network.loseReply("POST /firewood");
  await app.addFirewood("Done");
  expect(draftOf(app)).toBe("");
  expect(app.useFirewoodStore.getState().problem).toBeNull();
});
