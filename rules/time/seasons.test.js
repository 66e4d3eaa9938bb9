import { seasonOn } from "./seasons.js";

test.each([
  ["2027-01-06", "winter", "summer"],
  ["2028-02-29", "winter", "summer"],
  ["2027-03-01", "spring", "autumn"],
  ["2027-05-31", "spring", "autumn"],
  ["2027-06-01", "summer", "winter"],
  ["2027-09-01", "autumn", "spring"],
  ["2027-11-30", "autumn", "spring"],
  ["2027-12-01", "winter", "summer"],
])("%s is %s in the north and %s in the south", (date, north, south) => {
  for (const zone of [
    "Asia/Tokyo",
    "America/Bahia_Banderas",
    "Pacific/Honolulu",
    "UTC",
    "+05:30",
  ])
    expect(seasonOn(date, zone)).toBe(north);
  for (const zone of [
    "Australia/Perth",
    "America/Argentina/Salta",
    "America/Sao_Paulo",
    "Pacific/Auckland",
  ])
    expect(seasonOn(date, zone)).toBe(south);
});
