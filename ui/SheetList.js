import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";

import ListGap from "./ListGap";
import { usePagePadding } from "./Page";

/** A FlashList that scrolls within a Sheet. */
export default function SheetList(props) {
  return (
    <FlashList
      renderScrollComponent={useBottomSheetScrollableCreator()}
      contentContainerStyle={usePagePadding()}
      ItemSeparatorComponent={ListGap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
