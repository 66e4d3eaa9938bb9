/** What the names of all stored things begin with. */
export const NAMESPACE = "focus-camp";
