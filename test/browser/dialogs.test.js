import assert from "node:assert/strict";
import { test } from "node:test";

import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { open } = withServerAndPhones();

for (const key of ["Escape", "Enter"])
  test(`${key} in a dialog's field gives the focus back to what opened it`, async () => {
    const phone = await open();
    await phone.press("Timer setup");
    await phone.press("Save preset");
    await phone.field("Preset name").press(key);
    await phone.stopsSeeing("Name this preset");
    await eventually(async () =>
      assert.equal(
        await phone.page.evaluate(() => document.activeElement.ariaLabel),
        "Save preset",
      ),
    );
  });

test("a dialog that is taller than the window opens on its question", async () => {
  const phone = await open({ viewport: { width: 320, height: 200 } });
  await phone.tap("Settings");
  await phone.tap("Erase local data");
  const question = phone.page.getByRole("heading", {
    name: "Erase everything",
  });
  const { y } = await question.boundingBox();
  assert.ok(y > 0, `The question is at ${y}`);
  assert.match(
    await phone.page.evaluate(() => document.activeElement.textContent),
    /^Erase everything/,
  );
});

test("a dialog's buttons are the same size, however long their words", async () => {
  const phone = await open({ viewport: { width: 320, height: 568 } });
  const sizeOf = async (name) => {
    const { width, height } = await phone.button(name).last().boundingBox();
    return { width, height };
  };
  await phone.tap("Settings");
  await phone.tap("Erase local data");
  assert.deepEqual(await sizeOf("Cancel"), await sizeOf("Erase local data"));
});

test("a dialog's buttons are in view in a short window", async () => {
  const phone = await open({ viewport: { width: 360, height: 320 } });
  await phone.tap("Subject: none");
  await phone.field("New subject").fill("Maths");
  await phone.tap("Add subject");
  await phone.tap("Subject: Maths");
  await phone.tap("Edit Maths");
  const { y, height } = await phone.button("Rename").boundingBox();
  assert.ok(y + height / 2 < 320, `Rename is at ${y}`);
});
