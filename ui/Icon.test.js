import FONT_CODES from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";

import ICON_CODES from "./iconCodes.json";

test("the icons' codes are the font's, without its logos and sharp variants", () => {
  const kept = Object.entries(FONT_CODES).filter(
    ([name]) => !/^logo-|-sharp$/.test(name),
  );
  expect(ICON_CODES).toEqual(Object.fromEntries(kept));
});
