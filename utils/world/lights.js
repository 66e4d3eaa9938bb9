const FIRELIGHT_REACH = [0, 62, 76, 100];

/** Animals and the hearth are drawn under fewer lights than the land. */
export function figureLight(light) {
  return { dusk: "sunset", night: "moonlit" }[light] ?? "noon";
}

export function animalLight({ x, y }, light, fireLevel) {
  const isWarmed =
    light === "night" && Math.hypot(x, y) < FIRELIGHT_REACH[fireLevel];
  return isWarmed ? "firelit" : figureLight(light);
}

export function describeSky(light, dayProgress) {
  if (light === "night") return "Night. Today's goal is reached";
  return `Day, ${light}. The sun is ${Math.floor(dayProgress * 100)}% of the way to today's goal`;
}

/** The name of a sheet of the land. Give a `fireLevel` only for what the fire's light reaches. */
export function landSheetName(thing, { season, light, fireLevel = 0 }) {
  const isFirelit = light === "night" && fireLevel > 0;
  return `${season}-${thing}-${isFirelit ? `fire${fireLevel}` : light}`;
}
