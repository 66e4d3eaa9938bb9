// Real touches, sent as the screen would, with none of Playwright's waiting for a target.
import { setTimeout as sleep } from "node:timers/promises";

const STEPS = 12;

/** The middle of an element, once it is still and nothing covers it. */
export async function middleOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger on a phone that was opened with `hasTouch`. */
export async function fingerOn({ context, page }) {
  const devTools = await context.newCDPSession(page);
  const send = (type, touchPoints) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const land = (point) => send("touchStart", [point]);
  const lift = () => send("touchEnd", []);
  // Sent together, so that a busy machine can't make a tap long or two taps slow.
  const tap = (point) => Promise.all([land(point), lift()]);

  return {
    land,
    lift,
    tap,
    async doubleTap(point) {
      const first = tap(point);
      await sleep(120);
      await Promise.all([first, tap({ x: point.x + 4, y: point.y + 3 })]);
      await sleep(700);
    },
    async drag(from, { right = 0, down = 0 }) {
      await land(from);
      for (let step = 1; step <= STEPS; step++) {
        const x = from.x + (right * step) / STEPS;
        await send("touchMove", [{ x, y: from.y + (down * step) / STEPS }]);
      }
      await lift();
    },
  };
}
