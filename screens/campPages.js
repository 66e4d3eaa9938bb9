// The pages about camps and the account, each loaded when first opened.
export const CAMP_PAGES = {
  About: () => require("./AboutScreen").default,
  Blocked: () => require("./BlockedScreen").default,
  Camps: () => require("./CampsScreen").default,
  CampSettings: () => require("./CampSettingsScreen").default,
  ChangePassword: () => require("./ChangePasswordScreen").default,
  Invitation: () => require("./InvitationScreen").default,
  NewCamp: () => require("./NewCampScreen").default,
  OwnerRights: () => require("./OwnerRightsScreen").default,
  Privacy: () => require("./PrivacyScreen").default,
  ShareCamp: () => require("./ShareCampScreen").default,
  SignIn: () => require("./SignInScreen").default,
  Terms: () => require("./TermsScreen").default,
};
