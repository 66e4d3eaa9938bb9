import { tokyo } from "../../test/support/sessions";
import { readClock, updateClock, useClockStore } from "./clockStore";

jest.mock("../../device/clock", () => ({
  currentTimeZone: () => "Asia/Tokyo",
}));

test("reading the clock changes nothing, and updating it does", () => {
  jest.useFakeTimers({ now: tokyo("09:00") });
  const before = useClockStore.getState();
  const reading = {
    now: tokyo("09:00"),
    timeZone: "Asia/Tokyo",
    today: "2027-01-12",
    dayEndHour: 0,
  };
  expect(readClock()).toEqual(reading);
  expect(useClockStore.getState()).toBe(before);
  updateClock();
  expect(useClockStore.getState()).toMatchObject(reading);
});
