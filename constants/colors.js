export const COLORS = {
  page: "#08505d",
  card: "#092e34",
  sheet: "#0a3f49",
  line: "#2f7380",
  text: "#e7f1f3",
  brightText: "#fffaf0",
  quietText: "#b6d5da",
  hintText: "#86b3bc",
  textOnBright: "#06242a",
  focus: "#7fe3f0",
  focusCard: "#092e34",
  fire: "#ffc247",
  fireCard: "#3d2800",
  goal: "#63e6be",
  goalCard: "#193a30",
  night: "#b3c2ff",
  nightCard: "#242a40",
  danger: "#ffa8a8",
  dangerCard: "#3f1d22",
  strip: "#b6d5da",
  veil: "rgba(255, 255, 255, 0.1)",
  // Dark enough that light text keeps 4.5:1 over the palest sky.
  glass: "rgba(6, 36, 42, 0.84)",
  unlit: "rgba(255, 255, 255, 0.18)",
  scrim: "rgba(0, 0, 0, 0.6)",
  clear: "transparent",
};

/** The accent and card colour of each status. */
export const TONES = {
  focus: { accent: COLORS.focus, card: COLORS.focusCard },
  fire: { accent: COLORS.fire, card: COLORS.fireCard },
  goal: { accent: COLORS.goal, card: COLORS.goalCard },
  night: { accent: COLORS.night, card: COLORS.nightCard },
  danger: { accent: COLORS.danger, card: COLORS.dangerCard },
};
