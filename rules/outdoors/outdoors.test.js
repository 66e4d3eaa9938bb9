import { ANIMALS } from "../account/profile.js";
import { addDays } from "../time/calendar.js";
import { SEASONS } from "../time/seasons.js";
import { outdoorsOn, VISITORS } from "./outdoors.js";
import { hasBirds, insectsOf, soundsOf } from "./wildlife.js";

const DATES = Array.from({ length: 1500 }, (_, day) =>
  addDays("2027-01-01", day),
);
const daysOf = (season, placeId = "camp") =>
  DATES.map((date) => outdoorsOn({ placeId, date, season }));
const shareOf = (days, isSo) => days.filter(isSo).length / days.length;

test.each([
  ["spring", ["fair", "mist", "petals", "rain"]],
  ["summer", ["fair", "mist", "rain"]],
  ["autumn", ["fair", "leaves", "mist", "rain"]],
  ["winter", ["fair", "mist", "snow"]],
])("%s has its own weathers, and is mostly fair", (season, kinds) => {
  const weathers = daysOf(season).map(({ weather }) => weather);
  expect([...new Set(weathers)].sort()).toEqual(kinds);
  expect(shareOf(weathers, (kind) => kind === "fair")).toBeGreaterThan(0.53);
});

test.each(SEASONS)("a visitor is rare in %s", (season) => {
  const share = shareOf(daysOf(season), ({ visitor }) => visitor);
  expect(share).toBeGreaterThan(0.06);
  expect(share).toBeLessThan(0.11);
});

test("every visitor comes, and none is a member's animal", () => {
  const seen = SEASONS.flatMap((season) => daysOf(season));
  expect(new Set(seen.map(({ visitor }) => visitor))).toEqual(
    new Set([null, ...VISITORS]),
  );
  expect(VISITORS.filter((kind) => ANIMALS.includes(kind))).toEqual([]);
});

test("a place's days are always the same, and unlike another's", () => {
  const [ours, theirs] = [daysOf("autumn"), daysOf("autumn", "camq")];
  expect(daysOf("autumn")).toEqual(ours);
  expect(
    shareOf(ours, ({ weather }, day) => weather === theirs[day].weather),
  ).toBeLessThan(0.5);
});

test.each([
  ["summer", "fair", "butterflies", "fireflies", true],
  ["summer", "rain", null, null, false],
  ["spring", "mist", null, null, false],
  ["autumn", "fair", null, "fireflies", true],
  ["winter", "fair", null, null, true],
  ["winter", "snow", null, null, false],
])("what flies in %s, in %s", (season, weather, byDay, byNight, birds) => {
  expect([
    insectsOf({ season, weather, isDark: false }),
    insectsOf({ season, weather, isDark: true }),
    hasBirds(weather),
  ]).toEqual([byDay, byNight, birds]);
});

test.each([
  [{}, ["stream", "birds"]],
  [{ weather: "rain" }, ["stream", "rain"]],
  [{ season: "winter", weather: "snow" }, ["stream", null]],
  [{ isNight: true }, ["fire", "crickets"]],
  [{ isNight: true, isFireLit: false }, ["stream", "crickets"]],
  [{ isNight: true, weather: "rain" }, ["fire", "rain"]],
  [{ isNight: true, season: "winter" }, ["fire", null]],
])("what is heard with %j", (changes, loops) => {
  const usual = { season: "summer", weather: "fair", isFireLit: true };
  expect(soundsOf({ ...usual, ...changes })).toEqual(loops);
});
