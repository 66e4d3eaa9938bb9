// The one palette. In a pixel grid each letter is a colour and "." is clear.
export const PALETTE = {
  k: "#2b2233", // outline
  K: "#463a52", // charcoal
  s: "#6b6580", // slate
  S: "#9a97ab", // stone
  l: "#cfcdd6", // pale stone
  w: "#fffaf0", // white
  c: "#f6e3bd", // cream
  C: "#dfbd8c", // sand
  t: "#bd8b5a", // tan
  b: "#8f5e3c", // brown
  B: "#5f3c2e", // bark
  r: "#a8402f", // rust
  R: "#d9503f", // red
  o: "#e8792f", // orange
  O: "#f7a748", // amber
  y: "#ffd866", // yellow
  Y: "#fff3b0", // glow
  p: "#f4a6a3", // pink
  P: "#c76b83", // rose
  v: "#7d6bb0", // violet
  n: "#1d4142", // deep pine
  N: "#29614c", // pine
  g: "#3f8450", // shaded grass
  G: "#62a653", // grass
  h: "#8cc45e", // lit grass
  H: "#c3de7c", // young leaf
  d: "#2c4a7c", // deep water
  D: "#3f7fb5", // water
  a: "#6db8d9", // sky
  A: "#b4e2ea", // haze
  m: "#5f83a3", // mountain
  M: "#8fb0c4", // far mountain
  W: "#fbfdff", // lit snow
  I: "#e3edf9", // snow
  i: "#c8daf1", // shaded snow
  j: "#a6bee4", // hollow in snow
  J: "#8099cb", // snow's edge
  Q: "#6076ae", // snow in deep shade
  E: "#b4e2ee", // ice
};

/** What the grass's tones, "nN3g2G1hH", become in the seasons that have their own. */
// prettier-ignore
export const TURF = {
  spring: ["#1f4d48", "#2b7054", "#38845a", "#4a9a5c", "#60b060", "#7ac267", "#93d06e", "#addd7c", "#d6ee9a"],
  autumn: ["#2f3836", "#464e3a", "#5a623c", "#71783f", "#888c44", "#9e9d4b", "#b5aa54", "#cfba62", "#eed98a"],
};

export const GRASS = "nN3g2G1hH";

/** From lit to shaded, and then ice. */
export const SNOW = "WIijJQE";
