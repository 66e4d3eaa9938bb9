// Each day's weather and visitor. They follow from a place and a date alone, so campmates share them.
import MurmurHash from "imurmurhash";

import { isWet } from "./wildlife.js";

// The share of a season's days that each weather takes. The rest are fair.
const WEATHER_SHARES = {
  spring: { rain: 0.14, mist: 0.08, petals: 0.14 },
  summer: { rain: 0.1, mist: 0.08 },
  autumn: { rain: 0.1, mist: 0.1, leaves: 0.22 },
  winter: { snow: 0.3, mist: 0.1 },
};

// None is an animal that a member can be. Nothing swims in winter, and no balloon flies in the wet.
const VISITS = {
  balloon: ({ weather }) => !isWet(weather),
  geese: ({ season }) => season !== "summer",
  swans: ({ season }) => season !== "winter",
  serpent: ({ season }) => season !== "winter",
};
const VISITED_SHARE = 1 / 12;

export const VISITORS = Object.keys(VISITS);

function draw(...words) {
  return MurmurHash(words.join(" ")).result() / 2 ** 32;
}

function weatherAt(share, season) {
  let sum = 0;
  for (const [weather, part] of Object.entries(WEATHER_SHARES[season]))
    if (share < (sum += part)) return weather;
  return "fair";
}

/** The `weather`, and the `visitor` or null, of a camp or a member's own meadow on a date (YYYY-MM-DD). */
export function outdoorsOn({ placeId, date, season }) {
  const weather = weatherAt(draw("weather", placeId, date), season);
  const able = VISITORS.filter((kind) => VISITS[kind]({ season, weather }));
  const luck = draw("visitor", placeId, date) / VISITED_SHARE;
  return { weather, visitor: able[Math.floor(luck * able.length)] ?? null };
}
