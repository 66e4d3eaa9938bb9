// What is about, to be seen or heard, in each season and weather.

/** Whether it rains or snows, from a sky that is all cloud. */
export function isWet(weather) {
  return weather === "rain" || weather === "snow";
}

/** Whether birds fly over the mountains. */
export function hasBirds(weather) {
  return !isWet(weather) && weather !== "mist";
}

/** "butterflies", "fireflies" or null. */
export function insectsOf({ season, weather, isDark }) {
  if (season === "winter" || weather !== "fair") return null;
  if (isDark) return "fireflies";
  return season === "autumn" ? null : "butterflies";
}

/** The loops to play: a near one, and a far one or null. */
export function soundsOf({ season, weather, isNight, isFireLit }) {
  const near = isNight && isFireLit ? "fire" : "stream";
  if (weather === "rain") return [near, "rain"];
  if (weather === "snow") return [near, null];
  if (!isNight) return [near, "birds"];
  return [near, season === "winter" ? null : "crickets"];
}
