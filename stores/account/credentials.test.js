import { letSync, signedUpPhone } from "../../test/support/onlinePhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

const MOSS = "moss@example.com";
const CHANGE = "POST /me/password";
const fernsPhone = () =>
  signedUpPhone("fern@example.com", { at: tokyo("12:00") });

test("a deleted account's sessions stay on the phone, and go to the next account only when asked", async () => {
  const { phone, app } = await fernsPhone();
  const session = sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") });
  await app.saveSessions([session]);
  await letSync();
  await app.deleteAccount({ accountId: app.currentAccountId() });
  expect(await app.storedSessions()).toMatchObject([
    { id: session.id, syncedAt: null },
  ]);
  expect(app.today().minutes).toBe(25);

  await app.signUpAs(MOSS);
  expect(phone.server.sessionIdsOf(MOSS)).toEqual([]);
  expect(app.useAccountStore.getState().otherRecords).toMatchObject({
    accounts: [{ count: 1, isDeleted: true }],
    isSeen: false,
  });
  await require("./otherRecords").adoptDeletedRecords();
  await letSync();
  expect(phone.server.sessionIdsOf(MOSS)).toEqual([session.id]);
});

// The stand-in keeps no passwords.
function keepPassword(server, first) {
  const { send } = server;
  const kept = { password: first };
  server.send = (route, request) => {
    if (route !== CHANGE) return send(route, request);
    const { currentPassword, newPassword } = request.body;
    if (currentPassword !== kept.password)
      return send(route, {
        ...request,
        body: { currentPassword: "wrong", newPassword },
      });
    kept.password = newPassword;
    return send(route, request);
  };
  return kept;
}

test.each(["a brighter fire", "on second thoughts"])(
  "after a lost reply, changing the password to '%s' works, from the right one only",
  async (newPassword) => {
    const { phone, app } = await fernsPhone();
    const currentPassword = "the old password";
    const kept = keepPassword(phone.server, currentPassword);
    phone.network.loseReply(CHANGE);
    await expect(
      app.changePassword({ currentPassword, newPassword: "a brighter fire" }),
    ).rejects.toMatchObject({ code: "offline" });
    await expect(
      app.changePassword({ currentPassword: "a guess", newPassword }),
    ).rejects.toMatchObject({ code: "wrong_password" });
    await app.changePassword({ currentPassword, newPassword });
    expect(kept.password).toBe(newPassword);
  },
);

test("a lost reply is remembered through a restart, with no password stored", async () => {
  const { phone, app } = await fernsPhone();
  const change = {
    currentPassword: "the old password",
    newPassword: "a brighter fire",
  };
  keepPassword(phone.server, change.currentPassword);
  phone.network.loseReply(CHANGE);
  await expect(app.changePassword(change)).rejects.toMatchObject({
    code: "offline",
  });
  const again = await phone.open();
  expect([...phone.disk, ...phone.keychain].join()).not.toMatch(
    /old password|brighter/,
  );
  const other = { ...change, newPassword: "on second thoughts" };
  await expect(again.changePassword(other)).rejects.toThrow("earlier change");
  await again.changePassword(change);
  await expect(again.changePassword(other)).rejects.not.toThrow(
    "earlier change",
  );
});
