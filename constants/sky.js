/**
 * The scene's lights, in the order of a day. Each lasts `until` that share of
 * the goal. The sky runs from `zenith` through `sky` to `horizon`.
 */
export const LIGHTS = {
  morning: {
    until: 0.25,
    zenith: "#7f9fe0",
    sky: "#c3cdf0",
    horizon: "#ffd9cf",
  },
  noon: {
    until: 0.55,
    zenith: "#2f86dc",
    sky: "#68bdf0",
    horizon: "#d6f3f2",
  },
  afternoon: {
    until: 0.8,
    zenith: "#4c93b8",
    sky: "#b9cdd2",
    horizon: "#ffcf7c",
  },
  dusk: {
    until: Infinity,
    zenith: "#443d86",
    sky: "#b8629a",
    horizon: "#ffb765",
  },
  night: {
    zenith: "#0a0f2e",
    sky: "#171f52",
    horizon: "#3a4a8c",
  },
};

/** The name of the light at this point of the day. */
export function lightAt({ dayProgress, isNight }) {
  if (isNight) return "night";
  return Object.keys(LIGHTS).find((name) => dayProgress < LIGHTS[name].until);
}
