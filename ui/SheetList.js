import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ListCell } from "./ListCell";
import ListGap from "./ListGap";
import { usePagePadding } from "./Page";
import { READING_COLUMN } from "./readingColumn";

/** A FlashList that scrolls within a Sheet. */
export default function SheetList(props) {
  // The sheet has no height until it has measured itself, and an unbounded list mounts every row.
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.bounds, { maxHeight: height }]}>
      <FlashList
        renderScrollComponent={useBottomSheetScrollableCreator()}
        contentContainerStyle={usePagePadding()}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ListGap}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bounds: { ...READING_COLUMN, flex: 1 } });
