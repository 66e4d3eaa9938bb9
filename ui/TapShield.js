import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP } from "../constants/touch";

/** Covers what has just opened, so that the second half of a double tap can't answer it. */
export default function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsUp(false), DOUBLE_TAP);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isUp && (
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}
