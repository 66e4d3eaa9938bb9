import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { READING_WIDTH, SPACING } from "../constants/spacing";
import { useTakesFocus } from "./focus";
import GlyphButton from "./GlyphButton";
import { IsInSheet } from "./IsInSheet";
import { usePagePadding } from "./Page";
import TapShield from "./TapShield";
import Words from "./Words";

const TALL = ["100%"];
const SLIDE = { duration: 220 };

function Backdrop(props) {
  // Close is there for screen readers.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function Heading({ title, onClose }) {
  return (
    <View style={styles.header}>
      <Words
        kind="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Words>
      <GlyphButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet, open while it is mounted. It fits its content and scrolls,
 * unless it `hasOwnList`: then it is tall, and its child is a SheetList.
 * Keep the state of inputs inside its children, or typing loses letters.
 */
export default function Sheet({ title, hasOwnList, onClose, children }) {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const padding = usePagePadding();
  const Handle = useCallback(
    () => <Heading title={title} onClose={onClose} />,
    [title, onClose],
  );
  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      {...useTakesFocus(true)}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          containerStyle={{
            marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2),
          }}
          enableDynamicSizing={!hasOwnList}
          enablePanDownToClose
          handleComponent={Handle}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          snapPoints={hasOwnList ? TALL : undefined}
          topInset={top + SPACING.large}
        >
          <IsInSheet value>
            {hasOwnList ? (
              children
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
              >
                <View style={[padding, styles.content]}>{children}</View>
              </BottomSheetScrollView>
            )}
          </IsInSheet>
        </BottomSheet>
      </GestureHandlerRootView>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    backgroundColor: COLORS.sheet,
  },
  header: {
    alignItems: "center",
    flexDirection: "row",
    paddingLeft: SPACING.large,
    paddingRight: SPACING.tight,
    paddingTop: SPACING.small,
  },
  title: { flex: 1 },
  content: { gap: SPACING.large },
});
