import { ICON_FONT, PIXEL_FACE } from "../constants/typography";

/** The bundled fonts, by family. */
export const FONT_FILES = {
  [PIXEL_FACE]: require("@expo-google-fonts/jersey-10/400Regular/Jersey10_400Regular.ttf"),
  [ICON_FONT]: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
};
