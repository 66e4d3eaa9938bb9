import fc from "fast-check";

import { holds } from "../../test/support/properties";
import { tokyo } from "../../test/support/sessions";
import { addDays } from "../time/calendar";
import { ALL_DAYS, goalOn } from "./goals";
import { goalsAfterChange, goalsOnSigningIn, unsentGoals } from "./goalSync";

const TODAY = "2027-01-12";
const CLOCK = { today: TODAY, timeZone: "Asia/Tokyo" };
const DAYS = Array.from({ length: 21 }, (_, ago) => addDays(TODAY, -ago));

const anyDay = fc.constantFrom(...DAYS);
const anyGoal = fc.integer({ min: 10, max: 960 });
const anyGoals = fc.record({
  goalMinutes: anyGoal,
  pastGoals: fc
    .uniqueArray(fc.record({ until: anyDay, goalMinutes: anyGoal }), {
      selector: ({ until }) => until,
    })
    .map((goals) => goals.sort((a, b) => (a.until < b.until ? -1 : 1))),
});

const byDay = (goals) => DAYS.map((date) => goalOn(date, goals, TODAY));

function afterSending(account, phone) {
  const { goalMinutes } = phone;
  const change = { goalMinutes, ...unsentGoals(phone) };
  const pastGoals = goalsAfterChange(account, change, tokyo("12:00"));
  return { goalMinutes, pastGoals };
}

test("a phone's goals replace the account's only for its unsent days, however often they are sent", () => {
  const anyStart = fc.oneof(anyDay, fc.constant(ALL_DAYS));
  holds(
    fc.property(anyGoals, anyGoals, anyStart, (account, goals, from) => {
      const phone = { ...goals, goalsUnsentFrom: from };
      const once = afterSending(account, phone);
      expect(byDay(once)).toEqual(
        DAYS.map((date) => goalOn(date, date < from ? account : phone, TODAY)),
      );
      expect(afterSending(once, phone)).toEqual(once);
    }),
  );
});

test("signing in keeps the days lived here under a goal chosen here, and the account learns of them", () => {
  const anyChoice = fc.oneof(anyDay, fc.constantFrom(ALL_DAYS, null));
  holds(
    fc.property(
      fc.tuple(anyGoals, anyGoals, anyDay, anyChoice),
      ([account, goals, installedOn, chosenOn]) => {
        const guest = {
          ...goals,
          createdAt: tokyo(`${installedOn}T08:00`),
          goalsUnsentFrom: chosenOn,
        };
        const wasLivedHere = (date) =>
          chosenOn !== null &&
          date >= chosenOn &&
          date >= installedOn &&
          date < TODAY;
        const phone = {
          ...account,
          ...goalsOnSigningIn(guest, account, CLOCK),
        };
        expect(byDay(phone)).toEqual(
          DAYS.map((date) =>
            goalOn(date, wasLivedHere(date) ? guest : account, TODAY),
          ),
        );
        expect(byDay(afterSending(account, phone))).toEqual(byDay(phone));
      },
    ),
  );
});
