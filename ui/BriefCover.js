import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP } from "../constants/touch";

/** Takes the touches on an `area`, or on all of its parent, for the length of a double tap. */
export default function BriefCover({ area = StyleSheet.absoluteFill }) {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsUp(false), DOUBLE_TAP);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isUp && (
      <View
        style={[styles.cover, area]}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}

const styles = StyleSheet.create({ cover: { position: "absolute" } });
