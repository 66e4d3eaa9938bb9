// What is about, to be seen or heard, in each season and weather.

function isWet(weather) {
  return weather === "rain" || weather === "snow";
}

/** Whether birds fly over the mountains. */
export function hasBirds(weather) {
  return !isWet(weather) && weather !== "mist";
}

/** "butterflies", "fireflies" or null. */
export function insectsOf({ season, weather, isDark }) {
  if (season === "winter" || isWet(weather) || weather === "leaves")
    return null;
  if (isDark) return "fireflies";
  return season !== "autumn" && weather === "fair" ? "butterflies" : null;
}

/** The loops to play: a near one, and a far one or null. */
export function soundsOf({ season, weather, isNight, isFireLit }) {
  const near = isNight && isFireLit ? "fire" : "stream";
  if (weather === "rain") return [near, "rain"];
  if (weather === "snow") return [near, null];
  if (!isNight) return [near, "birds"];
  return [near, season === "winter" ? null : "crickets"];
}
