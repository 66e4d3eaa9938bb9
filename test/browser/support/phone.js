// A "phone" is a browser context of its own, with the app open in one page.
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { DOUBLE_TAP } from "../../../constants/touch.js";
import { chooseOutdoors, FAIR } from "./outdoors.js";

const PATIENCE = 20_000;
const MAIN_CONTROL = ["Start", "Start again", "Break", "Resume"];

/** Retries a check until it passes, as the screen follows the tap by a moment. */
export async function eventually(check, patience = PATIENCE) {
  const deadline = performance.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** The ways to act on, and check, the app in one page. */
export function handsOn(page) {
  const button = (name) => page.getByRole("button", { name, exact: true });
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  const text = (words) =>
    page.getByText(words).filter({ visible: true }).first();

  async function shows(testId, expected) {
    await eventually(async () => {
      const shown = await page.getByTestId(testId).textContent();
      if (expected instanceof RegExp) assert.match(shown, expected);
      else assert.equal(shown, expected);
    });
  }

  let mainControlRests;

  // Two taps are meant as two, so they mustn't come as a double tap.
  async function tap(name) {
    const isMain = MAIN_CONTROL.includes(name);
    if (isMain) await mainControlRests;
    await button(name).last().click();
    mainControlRests = isMain && sleep(DOUBLE_TAP);
  }

  async function tabTo(target) {
    await target.waitFor();
    const hasFocus = () =>
      target.evaluate((node) => node === document.activeElement);
    for (let tabs = 0; !(await hasFocus()); tabs++) {
      assert.ok(tabs < 40, `Tab never reached ${target}`);
      await page.keyboard.press("Tab");
    }
  }

  return {
    page,
    button,
    field,
    shows,
    isNamed: (testId, pattern) =>
      eventually(async () =>
        assert.match(
          await page.getByTestId(testId).getAttribute("aria-label"),
          pattern,
        ),
      ),
    tap,
    /** Presses a button by keyboard alone. */
    async press(name) {
      await tabTo(button(name).last());
      await page.keyboard.press("Enter");
    },
    /** Fills a field by keyboard alone. */
    async type(name, words) {
      await tabTo(field(name));
      await page.keyboard.type(words);
    },
    sees: (words) => text(words).waitFor(),
    stopsSeeing: (words) => text(words).waitFor({ state: "detached" }),
    counts: (testId, count) =>
      eventually(async () =>
        assert.equal(await page.getByTestId(testId).count(), count),
      ),
    /** Puts the app in the background, or brings it back. */
    setInForeground: (isInForeground) =>
      page.evaluate((isVisible) => {
        const value = isVisible ? "visible" : "hidden";
        Object.defineProperty(document, "visibilityState", {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      }, isInForeground),
  };
}

/**
 * Opens the app on a fresh phone. `time` starts a clock that `page.clock` can
 * move, and `prepare(page)` runs before the app does. `errors` collects what
 * the page throws. `outdoors` is the weather, or null for the date's own.
 * Other options are Playwright's, for the context.
 */
export async function openPhone(
  browser,
  address,
  { time, prepare, outdoors = FAIR, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Tokyo",
    locale: "en-GB",
    serviceWorkers: "block",
    ...options,
  });
  context.setDefaultTimeout(PATIENCE);
  const errors = [];
  context.on("weberror", (event) => errors.push(event.error()));
  await chooseOutdoors(context, outdoors);
  if (time) await context.clock.install({ time: new Date(time) });
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(address);
  await page.getByTestId("today-minutes").waitFor();
  return { ...handsOn(page), context, errors };
}
