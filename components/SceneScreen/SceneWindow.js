import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SMALLEST_STAGE } from "../../utils/stage";

/** The Scene's size in a window. It never scrolls sideways, which would fight the meadow's pan. */
export function sceneSize({ width, height }) {
  return { width, height: Math.max(height, SMALLEST_STAGE.height) };
}

/** Scrolls a Scene that `isCramped`, as in the smallest split screen, beginning with its controls in view. */
export default function SceneWindow({ isCramped, children }) {
  const scroller = useRef(null);
  const showControls = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      testID="scene-window"
      scrollEnabled={isCramped}
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
      onLayout={showControls}
      onContentSizeChange={showControls}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
