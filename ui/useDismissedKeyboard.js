import { useLayoutEffect } from "react";
import { Keyboard, Platform } from "react-native";

/**
 * Puts the keyboard away as a sheet or dialog appears. Neither makes room for
 * a keyboard that was up before it, so its buttons would lie underneath.
 */
export function useDismissedKeyboard() {
  useLayoutEffect(() => {
    // A browser's focus moves by itself, and must be able to come back.
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);
}
