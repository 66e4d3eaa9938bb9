// The sheets, each loaded when first opened.
export const SHEETS = {
  TimerSetup: () => require("./TimerSetupSheet").default,
  Goal: () => require("./GoalSheet").default,
  Subject: () => require("./SubjectSheet").default,
  Animal: () => require("./AnimalSheet").default,
  Campers: () => require("./CampersSheet").default,
  Firewood: () => require("./FirewoodSheet").default,
  Signpost: () => require("./SignpostSheet").default,
};
