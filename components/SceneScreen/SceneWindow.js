import { ScrollView, StyleSheet } from "react-native";

/** Scrolls a Scene that `isCramped`, as in the smallest split screen. The timer and its controls are at the top. */
export default function SceneWindow({ isCramped, children }) {
  return (
    <ScrollView
      testID="scene-window"
      scrollEnabled={isCramped}
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
