import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import axe from "axe-core";

import { eventually } from "./phone.js";

// axe-core passes over whatever is still sliding in from off the screen.
const SLIDING_TAKES = 1000;

/** Fails if axe-core finds anything wrong with the screen, once it has stopped fading. */
export async function assertAccessible(page) {
  await Promise.all([page.evaluate(axe.source), sleep(SLIDING_TAKES)]);
  await eventually(async () => {
    const { violations } = await page.evaluate(() => window.axe.run());
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.slice(0, 200)}\n${failureSummary}`,
      ),
    );
    assert.deepEqual(problems, []);
  }, 5000);
}
