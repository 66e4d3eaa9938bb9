import { CHECK_IN_EVERY } from "../../rules/presence/presence";
import { MINUTE } from "../../rules/time/units";
import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

const FERN = "fern@example.com";

async function campingPhone() {
  const { phone, app } = await signedUpPhone(FERN, { at: tokyo("12:00") });
  await openCamp(app);
  phone.network.log.length = 0;
  return { phone, app };
}

function checkInsOf({ network }) {
  return network.sentTo("presence:update").map(({ body }) => body);
}

test("each turn of the timer is told to the camp, and again on reconnecting", async () => {
  const { phone, app } = await campingPhone();
  for (const turn of [app.start, app.takeBreak]) {
    turn();
    await letSync();
  }
  phone.network.setUp(false);
  phone.network.setUp(true);
  await letSync();
  expect(checkInsOf(phone).map(({ state }) => state)).toEqual([
    "focus",
    "break",
    "break",
  ]);
});

test("a device says nothing while another works the account's session", async () => {
  const { phone, app } = await campingPhone();
  app.start();
  await letSync();
  const tablet = phone.anotherPhone();
  await (await tablet.open()).signInAs(FERN);
  tablet.network.log.length = 0;
  await phone.runUntil(Date.now() + 2 * CHECK_IN_EVERY);
  expect(checkInsOf(tablet)).toEqual([]);
  expect(checkInsOf(phone).at(-1).state).toBe("focus");
});

test("Never, chosen offline, tells the camp nothing on reconnecting, and Always shows at once", async () => {
  const { phone, app } = await campingPhone();
  phone.network.setUp(false);
  app.start();
  app.editProfile({ appearMode: "never" });
  await letSync();
  phone.network.setUp(true);
  await letSync();
  expect(checkInsOf(phone).length).toBeGreaterThan(0);
  expect(checkInsOf(phone).filter(({ isLeaving }) => !isLeaving)).toEqual([]);
  app.editProfile({ appearMode: "always" });
  await letSync();
  expect(checkInsOf(phone).at(-1).state).toBe("focus");
});

test("a rest is told as a break, until it is over", async () => {
  const { phone, app } = await campingPhone();
  app.startRest();
  await letSync();
  expect(checkInsOf(phone).at(-1).state).toBe("break");
  await phone.runUntil(Date.now() + 5 * MINUTE);
  expect(checkInsOf(phone).at(-1).state).toBe("idle");
});

test("an open device brings the animal back when another leaves with it", async () => {
  const { phone, app } = await campingPhone();
  const { id, token } = phone.server.accountOf(FERN);
  const body = { state: "idle", todayMinutes: 0, isLeaving: true };
  await phone.server.send("PUT /presence", { body, token });
  await letSync();
  expect(app.usePresenceStore.getState().members[id].state).toBe("idle");
});
