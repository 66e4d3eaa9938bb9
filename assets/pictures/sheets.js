// Written by `npm run art`. Sizes are in art pixels.
import portraits from "./portraits.png";
import fire from "./fire.png";
import fireBadges from "./fireBadges.png";

// prettier-ignore
export const SHEETS = {
  "portraits": { source: portraits, width: 96, height: 72, frameWidth: 24, frameHeight: 24, gutter: 1 },
  "fire": { source: fire, width: 320, height: 240, frameWidth: 40, frameHeight: 60, gutter: 1 },
  "fireBadges": { source: fireBadges, width: 128, height: 64, frameWidth: 16, frameHeight: 16, gutter: 1 },
};
