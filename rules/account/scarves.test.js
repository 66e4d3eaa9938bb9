import { SCARVES } from "./profile.js";
import { scarfOf } from "./scarves.js";

test("members who haven't chosen wear every colour about equally, and a choice stands", () => {
  const userIds = Array.from({ length: 800 }, (_, number) => `id-${number}`);
  const worn = userIds.map((userId) => scarfOf({ userId, scarf: null }));
  for (const scarf of SCARVES) {
    expect(worn.filter((each) => each === scarf).length).toBeGreaterThan(70);
    expect(scarfOf({ userId: "id-0", scarf })).toBe(scarf);
  }
  // An older server sends no scarf at all.
  expect(userIds.map((userId) => scarfOf({ userId }))).toEqual(worn);
});
