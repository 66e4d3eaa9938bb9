// The pages about camps and the account, each loaded when first opened.
export const CAMP_PAGES = {};
