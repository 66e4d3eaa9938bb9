// On a phone, notifications bring their own sound, and the app plays none.

/** Fetches a sound of art/sounds ahead of its use. */
export function prepareSound() {}

/** Plays a sound of art/sounds from its beginning. */
export function playSound() {}
