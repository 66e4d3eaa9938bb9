// The sheets, each loaded when first opened.
export const SHEETS = {
  TimerSetup: () => require("./TimerSetupSheet").default,
};
