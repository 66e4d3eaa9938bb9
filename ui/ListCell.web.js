// FlashList reuses rows without moving them in the document, whose order Tab and screen readers follow.
import { useLayoutEffect } from "react";
import { View } from "react-native";

// Scrolling isn't slowed, since rows are put in order once it pauses.
const SETTLED_AFTER = 100;

const reused = new Set();
let timeout;

const indexOf = (row) => Number(row.dataset.index);
const byIndex = (one, other) => indexOf(one) - indexOf(other);

function putInOrder() {
  for (const row of [...reused].sort(byIndex).reverse()) {
    // Moving it would end its focus or its press.
    if (!row.isConnected || row.matches(":focus-within, :active")) continue;
    const rows = [...row.parentNode.children].sort(byIndex);
    const next = rows[rows.indexOf(row) + 1] ?? null;
    if (row.nextSibling !== next) row.parentNode.insertBefore(row, next);
  }
  reused.clear();
}

/** The `CellRendererComponent` of every FlashList. */
export function ListCell({ index, ref, ...props }) {
  useLayoutEffect(() => {
    reused.add(ref.current);
    clearTimeout(timeout);
    timeout = setTimeout(putInOrder, SETTLED_AFTER);
  }, [index, ref]);
  return <View {...props} ref={ref} dataSet={{ index }} />;
}
