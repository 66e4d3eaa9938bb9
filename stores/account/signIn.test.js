import { letSync, signedUpPhone } from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

const FERN = "fern@example.com";
const fernsPhone = () => signedUpPhone(FERN, { at: tokyo("12:00") });

test("signing out revokes the token, and leaves nothing of the account for the next", async () => {
  const { phone, app } = await fernsPhone();
  const [token] = phone.keychain.values();
  app.keepDraft("For Fern's camp only");
  await app.signOut();
  await letSync();
  expect(phone.network.sentTo("POST /auth/logout")).toMatchObject([{ token }]);
  expect(phone.keychain.size).toBe(0);
  expect(app.useFirewoodStore.getState().draft).toBe("");
  expect(app.useMemberStore.getState().isKnown).toBe(false);
});

test("a running session ends when another account signs in, and not when its own does", async () => {
  const { app } = await fernsPhone();
  app.start();
  await app.signOut();
  await app.signInAs(FERN);
  expect(app.currentSession()).not.toBeNull();
  await app.signOut();
  await app.signUpAs("moss@example.com");
  expect(app.currentSession()).toBeNull();
});
