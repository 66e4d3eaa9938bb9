import { nightlyLogs } from "../../test/support/ownLogs";
import { byMonth, logsMatching, memoryAmong, withFetchedLogs } from "./diary";
import { joinedLogs } from "./ownLogs";

test("a night with two logs counts once, by its greater minutes", () => {
  const [log] = nightlyLogs(1, "2027-01-12");
  const [month] = byMonth([{ ...log, id: "camp", minutesThatDay: 90 }, log]);
  expect([month.logs.length, month.nights.length, month.minutes]).toEqual([
    2, 1, 90,
  ]);
});

test("a search ignores case and accents, and knows months, places and names", () => {
  const sparks = [{ displayName: "Wren" }];
  const logs = [
    ...nightlyLogs(7, "2027-01-12"),
    ...nightlyLogs(1, "2025-03-04", { campName: "Pine Hollow", sparks }),
  ];
  const found = (query) => logsMatching(logs, query).map(({ date }) => date);
  expect(found(" REVISE ")).toEqual(["2027-01-07"]);
  for (const query of ["march 2025", "pine", "wren awful"])
    expect(found(query)).toEqual(["2025-03-04"]);
  expect(found("wren january")).toEqual([]);
});

test.each([
  [400, "2027-01-12", "year", "2026-01-12"],
  [364, "2027-01-12", "year", "2026-01-14"],
  [40, "2027-03-31", "month", "2027-02-28"],
  [7, "2027-01-12", undefined, undefined],
])("%i nights up to %s bring back a %s ago", (count, today, unit, date) => {
  const memory = memoryAmong(nightlyLogs(count, today), today);
  expect([memory?.unit, memory?.log.date]).toEqual([unit, date]);
});

test("wherever a list is cut into two pages, they replace all that was held", () => {
  const held = nightlyLogs(12, "2027-01-12", { comment: "Stale" });
  const fresh = nightlyLogs(12, "2027-01-12").filter((_, age) => age % 3);
  for (let cut = 1; cut < fresh.length; cut++) {
    const { date } = fresh[cut - 1];
    const first = withFetchedLogs(held, fresh.slice(0, cut), {
      from: date,
      before: null,
    });
    const both = withFetchedLogs(first, fresh.slice(cut), {
      from: null,
      before: date,
    });
    expect(both).toHaveLength(fresh.length);
    expect(joinedLogs(both, [])).toEqual(fresh);
  }
});
