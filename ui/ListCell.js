/** A phone reads a list's rows by where they lie, so FlashList keeps its own cell. */
export const ListCell = undefined;
