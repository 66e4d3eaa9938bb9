/** Resolves when pictures can be drawn: on a phone at once, as they are part of the app. */
export async function fetchPictures() {}
