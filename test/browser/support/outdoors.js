// The weather follows the date and the camp's id, so whatever must repeat chooses its own.
export const FAIR = { weather: "fair", visitor: null };

/** Rain moves the whole screen on every beat, and has the largest sheets. */
export const WORST = { weather: "rain", visitor: "geese" };

/** Gives every page of a browser context this `weather` and `visitor`. */
export function chooseOutdoors(context, outdoors) {
  return context.addInitScript((chosen) => {
    globalThis.chosenOutdoors = chosen;
  }, outdoors);
}
