import { goalOn } from "../../rules/goals/goals";
import { devicesOfOneAccount } from "../../test/support/devices";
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

test.each([
  ["the earlier edit", [1, 0]],
  ["the later edit", [0, 1]],
])(
  "two devices edited offline agree on each later edit and on the past, when %s arrives last",
  async (_, order) => {
    const { phone, app } = await fernsPhone();
    const phones = [phone, phone.anotherPhone()];
    const apps = [app, await phones[1].open()];
    await apps[1].signInAs("fern@example.com");
    phones.forEach(({ network }) => network.setUp(false));
    phone.jumpTo(tokyo("2027-01-27T12:00"));
    await apps[0].editProfile({ goalMinutes: 45, bio: "A", displayName: "A" });
    phone.jumpTo(tokyo("2027-01-28T12:00"));
    await apps[1].editProfile({ goalMinutes: 120, bio: "B" });
    phone.jumpTo(tokyo("2027-01-30T12:00"));
    for (const index of order) {
      phones[index].network.setUp(true);
      await letSync();
    }
    await letSync();
    for (const { useProfileStore } of apps) {
      const profile = useProfileStore.getState();
      expect(profile).toMatchObject({
        goalMinutes: 120,
        bio: "B",
        displayName: "A",
        unsentFields: [],
        goalsUnsentFrom: null,
      });
      expect(
        [26, 27, 28, 29].map((day) =>
          goalOn(`2027-01-${day}`, profile, "2027-01-30"),
        ),
      ).toEqual([60, 45, 120, 120]);
    }
  },
);

test("an edit outranks what this phone has seen, even if its clock is behind", async () => {
  const { phone, app } = await fernsPhone();
  app.editProfile({ bio: "First" });
  await letSync();
  phone.jumpTo(tokyo("11:00"));
  app.editProfile({ bio: "Second" });
  phone.jumpTo(tokyo("12:01"));
  await letSync();
  expect(phone.server.accountOf("fern@example.com").bio).toBe("Second");
});

describe("on a slow link, another device's edit arrives", () => {
  const bioAndGoal = ({ app }) => {
    const { bio, goalMinutes } = app.useProfileStore.getState();
    return [bio, goalMinutes];
  };

  test("though an older answer to an edit made here comes after it", async () => {
    const [slow, other] = await devicesOfOneAccount();
    const release = slow.phone.network.holdReply("PATCH /me");
    slow.app.editProfile({ bio: "On the train" });
    await letSync();
    other.app.editProfile({ goalMinutes: 90 });
    await letSync();
    release();
    await letSync();
    expect(bioAndGoal(slow)).toEqual(["On the train", 90]);
  });

  test("though a renaming ends here while it is on its way", async () => {
    const [slow, other] = await devicesOfOneAccount();
    const release = slow.phone.network.holdReply("GET /me");
    other.app.editProfile({ goalMinutes: 90 });
    await letSync();
    slow.app.changeStoredProfile(() => ({ appliedRenamings: "done" }));
    release();
    await letSync();
    expect(bioAndGoal(slow)).toEqual(["", 90]);
  });
});
