import { Refusal } from "../../rules/api/refusals";
import { signedUpPhone } from "../../test/support/onlinePhone";
import { settle } from "../../test/support/phone";
import { tokyo } from "../../test/support/sessions";

const fernsPhone = () =>
  signedUpPhone("fern@example.com", { at: tokyo("12:00") });

test("a reply that comes after the account has changed is not taken", async () => {
  const { phone, app } = await fernsPhone();
  const [product] = await app.listProducts();
  const release = phone.network.holdReply("POST /owner-rights");
  const outcome = app.buyRight(product.id).catch((error) => error);
  await settle();
  await app.signOut();
  await app.signUpAs("moss@example.com");
  release();
  expect(await outcome).toMatchObject({ code: "signed_out" });
  expect(app.selectHasActiveRight(app.useMemberStore.getState())).toBe(false);
});

test("a refusal meant for the last account doesn't sign out the next", async () => {
  const { phone, app } = await fernsPhone();
  phone.keychain.forEach((_, key) => phone.keychain.set(key, "revoked"));
  const release = phone.network.holdReply("GET /owner-rights");
  const outcome = app.checkRight().catch((error) => error);
  await settle();
  await app.signOut();
  await app.signUpAs("moss@example.com");
  release();
  expect(await outcome).toMatchObject({ code: "signed_out" });
  expect(app.useAccountStore.getState().email).toBe("moss@example.com");
});

test("a route that the server lacks is put down to its age", async () => {
  const { phone, app } = await fernsPhone();
  const { status, body } = new Refusal("not_found");
  phone.server.send = async () => ({ status, body });
  await expect(app.checkRight()).rejects.toThrow(/server is too old/);
});
