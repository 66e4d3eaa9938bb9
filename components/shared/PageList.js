import { FlashList } from "@shopify/flash-list";

import { ListCell } from "../../ui/ListCell";
import ListGap from "../../ui/ListGap";
import { usePageScrolling } from "../../ui/Page";

/** The list of a page that `hasOwnList`. */
export default function PageList(props) {
  return (
    <FlashList
      {...usePageScrolling()}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ListGap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
