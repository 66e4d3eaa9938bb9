import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, use, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { READING_WIDTH, SPACING } from "../constants/spacing";
import { DRAG_SLOP } from "../constants/touch";
import { useTakesFocus } from "./focus";
import GlyphButton from "./GlyphButton";
import { IsInSheet } from "./IsInSheet";
import { usePagePadding } from "./Page";
import { READING_COLUMN } from "./readingColumn";
import { shieldScreen, useShieldOnArrival } from "./TapShield";
import { useDismissedKeyboard } from "./useDismissedKeyboard";
import Words from "./Words";

// Left to take every direction, the sheet would steal a slider's drag.
const UP_OR_DOWN = [-DRAG_SLOP, DRAG_SLOP];
const SIDEWAYS = [-3 * DRAG_SLOP, 3 * DRAG_SLOP];
const SLIDE = { duration: 220 };

function Backdrop(props) {
  // Close is there for screen readers.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        onPress={shieldScreen}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function ClearBackdrop(props) {
  return <Backdrop {...props} style={[props.style, styles.clear]} />;
}

// The handle takes no props of ours, and one made anew would lose its state.
const HeadingProps = createContext(null);

function Heading() {
  const { title, action, notices, onClose } = use(HeadingProps);
  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <Words kind="heading" style={styles.title}>
          {title}
        </Words>
        {action}
        <GlyphButton label="Close" icon="close" onPress={onClose} />
      </View>
      <View style={styles.notices}>{notices}</View>
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet, open while it is mounted. It fits its content and scrolls,
 * unless it `hasOwnList`: then it is tall, and its child is a SheetList.
 * `notices` stay under the heading, and an `action` beside Close.
 * A `low` sheet, { height, position }, is no higher than that and leaves what is
 * above it undimmed. It keeps the shared value `position` at its top edge.
 * Keep the state of inputs inside its children, or typing loses letters.
 */
export default function Sheet({
  title,
  action,
  notices,
  low,
  hasOwnList,
  onClose,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const padding = usePagePadding();
  const margin = low ? 0 : Math.max(0, (width - READING_WIDTH) / 2);
  const height = low?.height ?? "100%";
  const snapPoints = useMemo(() => [height], [height]);
  useShieldOnArrival();
  useDismissedKeyboard();
  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      {...useTakesFocus(true)}
    >
      <GestureHandlerRootView>
        <HeadingProps value={{ title, action, notices, onClose }}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            activeOffsetY={UP_OR_DOWN}
            failOffsetX={SIDEWAYS}
            animationConfigs={SLIDE}
            animatedPosition={low?.position}
            backdropComponent={low ? ClearBackdrop : Backdrop}
            backgroundComponent={Background}
            containerStyle={{ marginHorizontal: margin }}
            enableDynamicSizing={!hasOwnList}
            enablePanDownToClose
            handleComponent={Heading}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            maxDynamicContentSize={low?.height}
            onClose={onClose}
            snapPoints={hasOwnList ? snapPoints : undefined}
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
                  <View style={[padding, styles.column, styles.content]}>
                    {children}
                  </View>
                </BottomSheetScrollView>
              )}
            </IsInSheet>
          </BottomSheet>
        </HeadingProps>
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    backgroundColor: COLORS.sheet,
  },
  clear: { backgroundColor: COLORS.clear },
  column: READING_COLUMN,
  header: {
    alignItems: "center",
    flexDirection: "row",
    paddingLeft: SPACING.large,
    paddingRight: SPACING.tight,
    paddingTop: SPACING.small,
  },
  title: { flex: 1 },
  notices: { gap: SPACING.tight, paddingHorizontal: SPACING.large },
  content: { gap: SPACING.large },
});
