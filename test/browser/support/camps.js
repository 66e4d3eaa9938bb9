import assert from "node:assert/strict";

import { PASSWORD } from "../../server/support/api.js";
import { eventually } from "./phone.js";

/** Turns the account page to "Sign in" or "Create account", fills it in and sends it. */
export async function submitCredentials(
  phone,
  button,
  { email, password = PASSWORD, name },
) {
  await phone.field("Password").clear();
  const title = phone.page.getByRole("heading", { name: button });
  if (!(await title.isVisible())) await phone.tap(button);
  if (name) await phone.field("Name").fill(name);
  await phone.field("Email").fill(email);
  await phone.field("Password").fill(password);
  await phone.tap(button);
}

/** Taps a button, then the one of the same name in the dialog that it opens. */
export async function tapAndConfirm(phone, name) {
  await phone.tap(name);
  await phone.button("Cancel").waitFor();
  await phone.tap(name);
}

/** Waits until no page covers the Scene, and it shows this camp or meadow. */
export async function seesScene(phone, place) {
  await phone.button("Go back").waitFor({ state: "detached" });
  await phone.sees(place);
}

/** Waits until the Camps page lists just these camps, from the top down. */
export function listsCamps(phone, names) {
  return eventually(async () => {
    const texts = await phone.page
      .getByTestId("camp")
      .filter({ visible: true })
      .evaluateAll((cards) =>
        cards
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map((card) => card.innerText.split("\n")[0]),
      );
    assert.deepEqual(texts, names);
  });
}

/** Has the server take the next request to `path`, and loses its reply. */
export function loseNextReply(phone, method, path) {
  let isLost = false;
  return phone.page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
