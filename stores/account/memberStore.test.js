import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { settle } from "../../test/support/phone";
import { tokyo } from "../../test/support/sessions";

const fernsPhone = () =>
  signedUpPhone("fern@example.com", { at: tokyo("12:00") });

test("an edit of the profile is sent unasked, with only what changed", async () => {
  const { phone, app } = await fernsPhone();
  phone.network.log.length = 0;
  app.editProfile({ bio: "Reading law" });
  await letSync();
  expect(phone.network.sentTo("PATCH /me").map(({ body }) => body)).toEqual([
    { bio: "Reading law", editedAt: { bio: expect.any(String) } },
  ]);
});

test("a slow answer about the member never undoes a camp entered meanwhile", async () => {
  const { phone, app } = await fernsPhone();
  const release = phone.network.holdReply("GET /me");
  app.refreshMember();
  await settle();
  const camp = await openCamp(app);
  const campIds = new Set();
  app.useAccountStore.subscribe((account) => campIds.add(account.camp?.id));
  release();
  await letSync();
  expect([...campIds]).toEqual([camp.id]);
});

test("a refused field doesn't hold up the others", async () => {
  const { phone, app } = await fernsPhone();
  app.editProfile({ bio: "fuck", goalMinutes: 90 });
  await letSync();
  expect(phone.server.accountOf("fern@example.com")).toMatchObject({
    bio: "",
    goalMinutes: 90,
  });
  expect(Object.keys(app.useMemberStore.getState().refusedFields)).toEqual([
    "bio",
  ]);
});
