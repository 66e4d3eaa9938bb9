/** A browser has no haptics. */
export function pulse() {}
