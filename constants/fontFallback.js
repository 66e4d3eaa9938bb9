// A phone takes one family, and finds missing letters in its own font by itself.
export const FONT_FALLBACK = "";
