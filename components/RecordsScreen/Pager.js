import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "../../constants/spacing";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";

/** A `title` between two arrows, which step by a `unit`. An arrow with no handler is off. A child is one more button. */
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
        secondTap="counts"
        icon="chevron-back"
        isDisabled={!onEarlier}
        onPress={onEarlier}
      />
      <Words
        kind="strong"
        isCentered
        aria-live="polite"
        testID={testID}
        style={[styles.title, children && styles.balanced]}
      >
        {title}
      </Words>
      {children}
      <GlyphButton
        label={`Next ${unit}`}
        secondTap="counts"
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
  balanced: { marginLeft: TOUCH_TARGET },
});
