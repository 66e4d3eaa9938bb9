import { setTimeout as sleep } from "node:timers/promises";

/** Waits until `check` gives something truthy, and gives that. */
export async function waitUntil(check, { timeout = 15000 } = {}) {
  const giveUpAt = performance.now() + timeout;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (performance.now() > giveUpAt)
      throw new Error(`Never came true: ${check}`);
    await sleep(15);
  }
}
