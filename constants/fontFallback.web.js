// Left to itself, a browser takes missing letters from a serif face.
export const FONT_FALLBACK = ", System";
