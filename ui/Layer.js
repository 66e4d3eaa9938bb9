import { Platform, StyleSheet, View } from "react-native";

import { useGivesFocusBack } from "./focus";

/** A full-screen layer. Out of use, it is out of reach of touch, keyboard and screen readers. */
export default function Layer({ isInUse, children }) {
  useGivesFocusBack(isInUse);
  return (
    <View
      // Flattened only while in use, its native children would be remounted at each change.
      collapsable={false}
      aria-hidden={!isInUse}
      {...(Platform.OS === "web" && { inert: !isInUse })}
      style={[StyleSheet.absoluteFill, !isInUse && styles.unreachable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ unreachable: { pointerEvents: "none" } });
