/**
 * The scene's lights, in the order of a day. Each lasts `until` that share of
 * the goal. The sky runs from `zenith` through `sky` to `horizon`, and `grass`
 * is the meadow's main colour.
 */
export const LIGHTS = {
  morning: {
    until: 0.25,
    zenith: "#5aa2dc",
    sky: "#9fd3ea",
    horizon: "#ffe6c4",
    grass: "#67a85a",
  },
  noon: {
    until: 0.55,
    zenith: "#3d8fdc",
    sky: "#74c0ec",
    horizon: "#d6f3f2",
    grass: "#62a653",
  },
  afternoon: {
    until: 0.8,
    zenith: "#4f8ccb",
    sky: "#98c4d8",
    horizon: "#ffdf94",
    grass: "#73a249",
  },
  dusk: {
    until: Infinity,
    zenith: "#443d86",
    sky: "#b8629a",
    horizon: "#ffb765",
    grass: "#567050",
  },
  night: {
    zenith: "#0a0f2e",
    sky: "#171f52",
    horizon: "#3a4a8c",
    grass: "#1f4347",
  },
};

/** The name of the light at this point of the day. */
export function lightAt({ dayProgress, isNight }) {
  if (isNight) return "night";
  return Object.keys(LIGHTS).find((name) => dayProgress < LIGHTS[name].until);
}
