// The pages about one's own records and settings, each loaded when first opened.
export const OWN_PAGES = {
  Nights: () => require("./NightsScreen").default,
  Records: () => require("./RecordsScreen").default,
  Settings: () => require("./SettingsScreen").default,
};
