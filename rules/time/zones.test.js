import fc from "fast-check";
import * as v from "valibot";

import { currentTimeZone } from "../../device/clock";
import { holds } from "../../test/support/properties.js";
import { tokyo } from "../../test/support/sessions.js";
import { TimeZoneSchema } from "../input/fields.js";
import { ExchangedSessionSchema } from "../sessions/sessionExchange.js";
import { fromStoredRow, toStoredRow } from "../storage/storedSessions.js";
import { HOUR, MINUTE } from "./units.js";
import { isKnownZone, nameOfZone, offsetAt, zoneOfOffset } from "./zones.js";

const NOW = tokyo("09:00");
const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

function setOwnOffset(minutes) {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-minutes);
}

test("zones are known in any letter case", () => {
  expect(["asia/tokyo", "UTC", "Mars/Base", ""].map(isKnownZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test("any clock's offset makes a zone that the server takes", () =>
  holds(
    fc.property(fc.integer({ min: -48, max: 56 }), (quarters) => {
      const offset = quarters * 15 * MINUTE;
      const zone = v.parse(TimeZoneSchema, zoneOfOffset(offset));
      expect(offsetAt(NOW, zone)).toBe(offset);
    }),
  ));

test.each(["Etc/Unknown", undefined])(
  "a phone that calls its zone %s runs on its clock's offset",
  (timeZone) => {
    jest
      .spyOn(DateTimeFormat.prototype, "resolvedOptions")
      .mockReturnValue({ timeZone });
    setOwnOffset(345);
    expect(currentTimeZone()).toBe("+05:45");
  },
);

test("a phone that is older than the name Europe/Kyiv still has its time", () => {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === "Europe/Kyiv")
      throw new RangeError("Invalid time zone");
    return new DateTimeFormat(locale, options);
  });
  expect(offsetAt(NOW, "Europe/Kyiv")).toBe(2 * HOUR);
});

test("a session from an unknown zone arrives, is stored, and shows the phone's own time", () => {
  const timeZone = "Europe/Newtown";
  const session = v.parse(ExchangedSessionSchema, {
    id: "a",
    mode: "countUp",
    timeZone,
    events: [{ id: "b", kind: "start", at: "2027-01-12T00:00:00Z" }],
  });
  expect(fromStoredRow(toStoredRow(session))).toMatchObject({ timeZone });
  setOwnOffset(60);
  expect(offsetAt(NOW, timeZone)).toBe(HOUR);
  expect(v.is(TimeZoneSchema, timeZone)).toBe(false);
});

test("a zone is named by its place, or by its offset the right way round", () => {
  expect(["America/New_York", "Etc/GMT-9", "-03:30"].map(nameOfZone)).toEqual([
    "New York",
    "UTC+09:00",
    "UTC-03:30",
  ]);
});
