import { readFileSync } from "node:fs";

import { ICON_FONT, PIXEL_FONT } from "../constants/typography";
import { textLine } from "./textLine";

const FILES = {
  [PIXEL_FONT]:
    "@expo-google-fonts/jersey-10/400Regular/Jersey10_400Regular.ttf",
  [ICON_FONT]:
    "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
};

/** Ascent plus descent in ems, which is what iOS compares a lineHeight with. */
function ownLineOf(file) {
  const font = readFileSync(`node_modules/${file}`);
  const table = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const [ascent, descent] = [4, 6].map((offset) =>
    font.readInt16BE(table("hhea") + offset),
  );
  return (ascent - descent) / font.readUInt16BE(table("head") + 18);
}

test.each(Object.keys(FILES))(
  "a line of %s fills its height, and is never below the font's own",
  (fontFamily) => {
    const ownLine = ownLineOf(FILES[fontFamily]);
    for (let fontSize = 12; fontSize <= 110; fontSize++) {
      for (const height of [fontSize - 9, fontSize, fontSize + 20]) {
        const line = textLine({ fontFamily, fontSize, height });
        expect(line.lineHeight).toBeGreaterThanOrEqual(fontSize * ownLine);
        expect(line.lineHeight + 2 * line.marginVertical).toBe(height);
      }
    }
  },
);
