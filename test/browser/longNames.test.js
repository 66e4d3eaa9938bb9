import assert from "node:assert/strict";
import { test } from "node:test";

import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, openAs } = withServerAndPhones({
  at: "2027-01-12T12:00+09:00",
});
const unbroken = (length) => "W".repeat(length);

/** Fails if a long word that isn't cut with an ellipsis runs out of a box around it. */
function assertWordsFit(page) {
  return eventually(async () => {
    const words = page.getByText(unbroken(10)).filter({ visible: true });
    assert.ok((await words.count()) > 0);
    const overflowing = await words.evaluateAll((nodes) =>
      nodes
        .filter((node) => !node.closest("[inert], textarea"))
        .filter((node) => getComputedStyle(node).textOverflow !== "ellipsis")
        .filter((node) => {
          const { left, right } = node.getBoundingClientRect();
          const box = node.parentElement.getBoundingClientRect();
          return (
            left < box.left - 1 || right > Math.min(box.right + 1, innerWidth)
          );
        })
        .map((node) => node.textContent),
    );
    assert.deepEqual(overflowing, []);
  }, 3000);
}

test("long unbroken names stay inside sheets, dialogs and lists", async () => {
  const {
    members: [member, other],
  } = await server.api.campOf(3);
  await other.ask("PATCH /me", {
    displayName: unbroken(20),
    bio: unbroken(60),
  });
  const { camp } = await member.ask("GET /me");
  await server.sql(
    `update camps set name = '${unbroken(30)}', purpose = '${unbroken(30)}' where id = '${camp.id}'`,
  );
  await other.addLog(unbroken(40));
  await other.ask("PUT /presence", { state: "focus", todayMinutes: 60 });
  const { page, ...phone } = await openAs(member, {
    time: server.clock.now(),
    reducedMotion: "reduce",
    viewport: { width: 320, height: 640 },
  });
  const check = async (button) => {
    await phone.button(button).last().click({ trial: true });
    await assertWordsFit(page);
    await phone.tap(button);
  };

  await page.getByTestId(`animal-${other.id}`).dispatchEvent("click");
  await check("Block");
  await check("Cancel");
  await phone.tap("Close");
  await page.getByTestId("fire").dispatchEvent("click");
  await check("Close");

  await phone.tap("Timer setup");
  await phone.tap("Save preset");
  await phone.field("Preset name").fill(unbroken(40));
  await phone.tap("Save preset");
  await phone.tap("Edit presets");
  await check(`Delete ${unbroken(40)}`);
  await check("Cancel");
  await phone.tap("Close");

  await phone.tap("Camps");
  await check("Go back");
});
