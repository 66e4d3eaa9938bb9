import assert from "node:assert/strict";
import { test } from "node:test";

import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";

const { server, open, openAs } = withServerAndPhones();

const checkIn = (member, state) =>
  member.ask("PUT /presence", { state, todayMinutes: 1 });

function cardSays(phone, name, words) {
  return phone.page
    .getByTestId("camp")
    .filter({ hasText: name })
    .getByText(words)
    .waitFor();
}

test("a card counts who is seen working, for a stranger, a hidden member and an owner who is elsewhere", async () => {
  const { owner, members } = await server.api.campOf(4, { name: "Busy Brook" });
  const [hidden, ...workers] = members;
  await owner.ask("POST /camps", { name: "Owner's Other" });
  await hidden.ask("PATCH /me", { appearMode: "never" });
  for (const member of members) await checkIn(member, "focus");

  const inside = await openAs(hidden);
  await inside.tap("Start");
  for (const phone of [await open(), await openAs(owner), inside]) {
    await phone.tap("Camps");
    await cardSays(phone, "Busy Brook", "2 working now");
  }
  await assertAccessible(inside.page);
  await checkIn(workers[0], "break");
  await cardSays(inside, "Busy Brook", "1 working now");
});

test("the camp's name in the Scene opens its description, as last edited and offline too", async () => {
  const { camp, owner, members } = await server.api.campOf(2, {
    name: "Reading Room",
    purpose: "Finals",
    description: "We meet at seven.",
  });
  const phone = await openAs(members[0]);
  await phone.page.getByTestId("company").click();
  await phone.sees("Reading Room · Finals");
  await phone.sees("We meet at seven.");
  await assertAccessible(phone.page);
  await owner.ask(`PATCH /camps/${camp.id}`, { description: "Now at eight." });
  await phone.sees("Now at eight.");
  await phone.context.setOffline(true);
  await phone.sees("camp features paused");
  assert.ok(await phone.page.getByText("Now at eight.").isVisible());
});
