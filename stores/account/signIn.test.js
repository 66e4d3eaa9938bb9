import { MINUTE, SECOND } from "../../rules/time/units";
import { letSync, signedUpPhone } from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

const FERN = "fern@example.com";
const MOSS = "moss@example.com";
const fernsPhone = () => signedUpPhone(FERN, { at: tokyo("12:00") });

test("signing out revokes the token, and leaves nothing of the account for the next", async () => {
  const { phone, app } = await fernsPhone();
  const [token] = phone.keychain.values();
  app.keepDraft("For Fern's camp only");
  await app.signOut();
  await letSync();
  expect(phone.network.sentTo("POST /auth/logout")).toMatchObject([{ token }]);
  expect(phone.keychain.size).toBe(0);
  expect(app.useAccountStore.getState().draftComment).toBe("");
  expect(app.useMemberStore.getState().isKnown).toBe(false);
});

test.each([
  ["no network", "setUp"],
  ["dead Wi-Fi", "setReachable"],
])(
  "a sign-out with %s is revoked later, after a restart too",
  async (_, set) => {
    const { phone, app } = await fernsPhone();
    phone.network[set](false);
    await app.signOut();
    phone.kill();
    await phone.open();
    await letSync();
    expect(phone.server.accountOf(FERN).token).not.toBeNull();
    phone.network[set](true);
    await phone.runUntil(Date.now() + MINUTE);
    expect(phone.server.accountOf(FERN).token).toBeNull();
    expect(phone.keychain.size).toBe(0);
  },
);

test("the next account gets neither the last member's name and bio nor their notice", async () => {
  const { phone, app } = await fernsPhone();
  const { editProfile, useProfileStore } = require("../settings/profileStore");
  const ferns = { displayName: "Fern", bio: "Studying law" };
  editProfile(ferns);
  app.showNotice({ message: "You were banned" });
  await app.signOut();
  expect(app.useNoticeStore.getState().notice).toBeNull();
  await app.signUpAs(MOSS);
  expect(phone.server.accountOf(MOSS).displayName).not.toBe("Fern");
  expect(phone.server.accountOf(MOSS).bio).toBe("");
  await app.signOut();
  await app.signInAs(FERN);
  expect(useProfileStore.getState()).toMatchObject(ferns);
});

test("signing out ends the running session and sends it, and the next account is told where it is", async () => {
  const { phone, app } = await fernsPhone();
  app.start();
  await phone.runUntil(Date.now() + 3 * MINUTE);
  await app.signOut();
  const [{ events }] = phone.server.accountOf(FERN).sessions;
  expect(events.map(({ kind }) => kind)).toEqual(["start", "finish"]);
  await app.signUpAs(MOSS);
  expect(app.useAccountStore.getState().otherRecords.accounts).toMatchObject([
    { count: 1, isDeleted: false },
  ]);
});

test("a sync that hangs delays signing out by seconds only", async () => {
  const { phone, app } = await fernsPhone();
  phone.network.holdReply("POST /sessions/sync");
  app.start();
  app.signOut();
  await jest.advanceTimersByTimeAsync(6 * SECOND);
  expect(app.currentAccountId()).toBeNull();
});

test("after an unasked sign-out, the running session ends when another account signs in, and not when its own does", async () => {
  const { app } = await fernsPhone();
  const { forgetAccount } = require("./accountAccess");
  app.start();
  await forgetAccount();
  await app.signInAs(FERN);
  expect(app.currentSession()).not.toBeNull();
  await forgetAccount();
  await app.signUpAs(MOSS);
  expect(app.currentSession()).toBeNull();
});

test("creating an account again after a lost reply enters it, and a taken email stays refused", async () => {
  const { phone, app } = await fernsPhone();
  await app.signOut();
  await expect(app.signUpAs(FERN)).rejects.toMatchObject({
    code: "email_taken",
  });
  phone.network.loseReply("POST /auth/register");
  await expect(app.signUpAs(MOSS)).rejects.toMatchObject({ code: "offline" });
  await app.signUpAs(MOSS);
  expect(app.currentAccountId()).toBe(phone.server.accountOf(MOSS).id);
});
