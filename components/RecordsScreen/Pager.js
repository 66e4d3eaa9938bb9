import { StyleSheet, View } from "react-native";

import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";

/** A `title` between two arrows, which step by a `unit`. An arrow with no handler is off. */
export default function Pager({
  title,
  unit,
  testID,
  onEarlier,
  onLater,
  children,
}) {
  return (
    <View style={styles.pager}>
      <GlyphButton
        label={`Previous ${unit}`}
        icon="chevron-back"
        isDisabled={!onEarlier}
        onPress={onEarlier}
      />
      <Words
        kind="strong"
        isCentered
        aria-live="polite"
        testID={testID}
        style={styles.title}
      >
        {title}
      </Words>
      {children}
      <GlyphButton
        label={`Next ${unit}`}
        icon="chevron-forward"
        isDisabled={!onLater}
        onPress={onLater}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: "center", flexDirection: "row" },
  title: { flex: 1 },
});
