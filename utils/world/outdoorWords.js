const WEATHERS = {
  rain: "Gentle rain is falling",
  snow: "Snow is falling",
  mist: "Mist lies on the water",
  leaves: "Leaves are falling",
  petals: "Blossom is falling",
};

const VISITORS = {
  balloon: "A balloon is drifting by",
  geese: "Wild geese are passing",
  swans: "Two swans are visiting the lake",
  serpent: "A little serpent is visiting the lake",
};

/** The sky's spoken name, followed by any weather and visitor. */
export function withOutdoors(sky, { weather, visitor }) {
  return [sky, WEATHERS[weather], VISITORS[visitor]].filter(Boolean).join(". ");
}
