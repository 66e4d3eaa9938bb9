import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

import { PIXEL_FONT } from "../../constants/typography";

const FONTS = {
  [PIXEL_FONT]: require("@expo-google-fonts/jersey-10/400Regular/Jersey10_400Regular.ttf"),
  ...Ionicons.font,
};

/** Whether text may be drawn. A browser swaps fonts in by itself; a phone doesn't. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONTS);
  return Platform.OS === "web" || areLoaded || Boolean(error);
}
