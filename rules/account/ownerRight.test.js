import { DAY } from "../time/units.js";
import {
  describeRight,
  extendRight,
  requireActiveRight,
} from "./ownerRight.js";

const now = Date.UTC(2027, 0, 12);
const buy = (right) =>
  extendRight(right, { userId: "u", productId: "owner_1m", now });

test.each([
  ["no right", null, 30],
  ["an active right", { expiresAt: now + 5 * DAY }, 35],
  ["an expired right", { expiresAt: now - 5 * DAY }, 30],
  ["a refunded right", { expiresAt: now + 5 * DAY, isRefunded: true }, 30],
])("a month bought on top of %s", (_, right, days) => {
  expect(buy(right)).toMatchObject({
    expiresAt: now + days * DAY,
    isRefunded: false,
  });
});

test("a right ends at its very instant", () => {
  const right = buy(null);
  expect(describeRight(right, right.expiresAt - 1).status).toBe("active");
  expect(() => requireActiveRight(right, right.expiresAt)).toThrow(
    /owner right/,
  );
});
