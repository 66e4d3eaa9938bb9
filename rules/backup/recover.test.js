import { tokyo } from "../../test/support/sessions.js";
import { goalOn } from "../goals/goals.js";
import { recoveredProfile } from "./recover.js";

const held = {
  createdAt: tokyo("2027-01-01T09:00"),
  goalMinutes: 60,
  pastGoals: [{ until: "2027-01-05", goalMinutes: 30 }],
  editedAt: {},
};
const stopgap = {
  createdAt: tokyo("2027-01-10T09:00"),
  goalMinutes: 120,
  pastGoals: [],
  editedAt: { goalMinutes: tokyo("2027-01-10T10:00") },
};
const place = { timeZone: "Asia/Tokyo", now: tokyo("12:00") };

test("a goal set in a stopgap profile holds from that day, and earlier days keep theirs", () => {
  const profile = recoveredProfile(held, stopgap, place);
  const goals = ["04", "09", "10"].map((day) =>
    goalOn(`2027-01-${day}`, profile, "2027-01-12"),
  );
  expect(goals).toEqual([30, 60, 120]);
});

test("while signed in, the profile stays the account's", () => {
  expect(
    recoveredProfile(held, stopgap, { ...place, isSignedIn: true }),
  ).toEqual(held);
});
