import { MINUTE } from "../time/units.js";
import { foldPresenceList, memberMinutes } from "./presenceList.js";

const fox = { userId: "f", animal: "fox", state: "focus", todayMinutes: 9.5 };
const owl = { userId: "o", animal: "owl", state: "break", todayMinutes: 30 };
const both = foldPresenceList({}, { isFull: true, members: [fox, owl] }, 0);

test("a change keeps its member's profile, and leaves the others as they were", () => {
  const change = { userId: "f", state: "break", todayMinutes: 12 };
  const folded = foldPresenceList(both, { members: [change] }, 5);
  expect(folded.f).toEqual({ ...fox, ...change, receivedAt: 5, wasHere: true });
  expect(folded.o).toBe(both.o);
  expect(both.f.state).toBe("focus");
});

test("members go when told to, or when a full list lacks them", () => {
  expect(Object.keys(foldPresenceList(both, { gone: ["f", "x"] }, 0))).toEqual([
    "o",
  ]);
  expect(
    Object.keys(foldPresenceList(both, { isFull: true, members: [fox] }, 0)),
  ).toEqual(["f"]);
});

test("a member who comes back after leaving wasn't here before the phone", () => {
  const left = foldPresenceList(both, { gone: ["f"] }, 0);
  const { f, o } = foldPresenceList(left, { members: [fox] }, 0);
  expect([f.wasHere, o.wasHere]).toEqual([undefined, true]);
});

test("a change of state for a stranger adds no one", () => {
  expect(
    foldPresenceList(
      {},
      { members: [{ userId: "x", state: "idle", todayMinutes: 0 }] },
      0,
    ),
  ).toEqual({});
});

test("minutes run on during focus only, and never backwards", () => {
  expect(memberMinutes(both.f, MINUTE / 2)).toBe(10);
  expect(memberMinutes(both.f, -5 * MINUTE)).toBe(9);
  expect(memberMinutes(both.o, 5 * MINUTE)).toBe(30);
});
