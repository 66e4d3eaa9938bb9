import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { READING_WIDTH, SPACING } from "../constants/spacing";
import { useTakesFocus } from "./focus";
import GlyphButton from "./GlyphButton";
import Words from "./Words";

/** The padding of a page's content, for a list that scrolls by itself. */
export function usePagePadding() {
  const { bottom } = useSafeAreaInsets();
  return {
    padding: SPACING.large,
    paddingTop: SPACING.small,
    paddingBottom: bottom + SPACING.section,
  };
}

/** The props of what scrolls in a page. It reaches past the column, so a wheel or a finger works beside it too. */
export function usePageScrolling(contentStyle) {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const aside = Math.max(0, (width - left - right - READING_WIDTH) / 2);
  return {
    style: { marginHorizontal: -aside },
    contentContainerStyle: {
      ...usePagePadding(),
      ...contentStyle,
      paddingHorizontal: aside + SPACING.large,
    },
  };
}

/** A page under its header. It scrolls, unless it `hasOwnList`. `notices` stay under the header, and a `link` ends it. */
export default function Page({
  title,
  link,
  notices,
  hasOwnList,
  isInFront,
  onBack,
  children,
}) {
  const { top, left, right } = useSafeAreaInsets();
  const scrolling = usePageScrolling(styles.content);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        role="region"
        aria-label={title}
        style={styles.column}
        {...useTakesFocus(isInFront)}
      >
        <View style={styles.header}>
          <GlyphButton label="Go back" icon="arrow-back" onPress={onBack} />
          <Words kind="title" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Words>
          {link}
        </View>
        <View style={styles.notices}>{notices}</View>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            {...scrolling}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", backgroundColor: COLORS.page, flex: 1 },
  column: { flex: 1, maxWidth: READING_WIDTH, width: "100%" },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.tight,
    padding: SPACING.tight,
  },
  title: { flex: 1 },
  notices: { gap: SPACING.tight, paddingHorizontal: SPACING.large },
  content: { gap: SPACING.section },
});
