import assert from "node:assert/strict";

import axe from "axe-core";

import { eventually } from "./phone.js";

/** Fails if axe-core finds anything wrong with the screen, once it has stopped fading. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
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
