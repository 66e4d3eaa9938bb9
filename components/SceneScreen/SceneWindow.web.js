import { StyleSheet, View } from "react-native";

import { SMALLEST_STAGE } from "../../utils/stage";

/** Scrolls a Scene that `isCramped`, as in a zoomed browser. A ScrollView would add to the first download. */
export default function SceneWindow({ isCramped, children }) {
  return (
    <View role="main" style={[styles.window, isCramped && styles.scrolling]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  scrolling: { overflow: "scroll" },
  content: {
    flex: 1,
    minHeight: SMALLEST_STAGE.height,
    minWidth: SMALLEST_STAGE.width,
  },
});
