import { useEffect } from "react";

import {
  forgetDeletions,
  undoDeletion,
  useRecordsStore,
} from "../../stores/sessions/recordsStore";
import Strip from "../../ui/Strip";

/** Offers to take deletions back, one by one, for as long as Records is open. */
export default function UndoNotice() {
  const count = useRecordsStore(({ deleted }) => deleted.length);
  useEffect(() => forgetDeletions, []);
  if (count === 0) return null;
  return (
    <Strip icon="trash" action={{ label: "Undo", onPress: undoDeletion }}>
      {count === 1 ? "Session deleted" : `${count} sessions deleted`}
    </Strip>
  );
}
