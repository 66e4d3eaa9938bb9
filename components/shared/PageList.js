import { FlashList } from "@shopify/flash-list";

import ListGap from "../../ui/ListGap";
import { usePagePadding } from "../../ui/Page";

/** The list of a page that `hasOwnList`. */
export default function PageList(props) {
  return (
    <FlashList
      contentContainerStyle={usePagePadding()}
      ItemSeparatorComponent={ListGap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
