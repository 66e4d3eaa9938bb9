// The pages about one's own records and settings, each loaded when first opened.
export const OWN_PAGES = {
  Records: () => require("./RecordsScreen").default,
  Settings: () => require("./SettingsScreen").default,
};
