import fc from "fast-check";

import { holds } from "../../test/support/properties";
import { tokyo } from "../../test/support/sessions";
import { goalOn, withGoalRetired } from "../goals/goals";
import { unsentGoals } from "../goals/goalSync";
import { addDays } from "../time/calendar";
import { accountAfterChange } from "./profileChange";

const TODAY = "2027-01-20";
const DAYS = Array.from({ length: 12 }, (_, index) =>
  addDays(TODAY, index - 11),
);
const START = { goalMinutes: 60, pastGoals: [] };

const anyEdits = fc.uniqueArray(
  fc.record({
    day: fc.constantFrom(...DAYS),
    goalMinutes: fc.integer({ min: 61, max: 960 }),
    device: fc.constantFrom(0, 1),
  }),
  { comparator: (a, b) => a.day === b.day || a.goalMinutes === b.goalMinutes },
);

function goalsAfter(edits) {
  return edits.reduce(
    (goals, { day, goalMinutes }) => ({
      goalMinutes,
      pastGoals: withGoalRetired(goals, day),
    }),
    START,
  );
}

function changeFrom(edits) {
  const goals = goalsAfter(edits);
  return {
    goalMinutes: goals.goalMinutes,
    ...unsentGoals({ ...goals, goalsUnsentFrom: edits[0].day }),
    editedAt: { goalMinutes: tokyo(`${edits.at(-1).day}T09:00`) },
  };
}

test("goals set offline on two devices give what one device would have, in any order and with retries", () =>
  holds(
    fc.property(anyEdits, (unordered) => {
      const edits = unordered.toSorted((a, b) => a.day.localeCompare(b.day));
      let account = { ...START, timeZone: "Asia/Tokyo" };
      for (const device of [0, 1, 0, 1]) {
        const own = edits.filter((edit) => edit.device === device);
        if (own.length === 0) continue;
        const now = tokyo(`${TODAY}T12:00`);
        account = {
          ...account,
          ...accountAfterChange(account, changeFrom(own), now),
        };
      }
      const byDay = (goals) => DAYS.map((day) => goalOn(day, goals, TODAY));
      expect(byDay(account)).toEqual(byDay(goalsAfter(edits)));
    }),
  ));
