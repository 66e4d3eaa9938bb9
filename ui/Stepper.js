import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import GlyphButton from "./GlyphButton";

/**
 * Its children between the buttons `less` and `more`, each { label, onPress }.
 * They lie beside a `caption`, or below one that needs the room.
 */
export default function Stepper({ caption, less, more, children }) {
  const step = { secondTap: "counts", style: styles.step };
  return (
    <View style={styles.line}>
      {caption && <View style={styles.caption}>{caption}</View>}
      <View style={styles.stepper}>
        <GlyphButton icon="remove" {...step} {...less} />
        <View style={styles.value}>{children}</View>
        <GlyphButton icon="add" {...step} {...more} />
      </View>
    </View>
  );
}

const row = { alignItems: "center", flexDirection: "row", gap: SPACING.small };

const styles = StyleSheet.create({
  line: { ...row, flexWrap: "wrap" },
  // On a shared line it takes nearly all the spare room.
  caption: { flexGrow: 1000, maxWidth: "100%" },
  stepper: { ...row, flexGrow: 1, maxWidth: "100%" },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 84 },
  step: { backgroundColor: COLORS.veil },
});
