import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";

import { launchChromium } from "../../../scripts/support/chromium.js";
import { openPhone } from "./phone.js";

/**
 * Gives a test file one browser, and a function like `openPhone(address,
 * options)`. After each test its phones close, and must have thrown nothing.
 */
export function withPhones() {
  let browser;
  const phones = [];
  before(async () => (browser = await launchChromium()));
  after(() => browser.close());
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(({ context }) => context.close()));
    assert.deepEqual(
      used.flatMap(({ errors }) => errors),
      [],
    );
  });
  return async function open(address, options) {
    const phone = await openPhone(browser, address, options);
    phones.push(phone);
    return phone;
  };
}
