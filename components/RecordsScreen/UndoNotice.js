import { useEffect } from "react";

import {
  forgetChanges,
  undoChange,
  useRecordsStore,
} from "../../stores/sessions/recordsStore";
import Strip from "../../ui/Strip";

const KINDS = {
  addition: { icon: "add", one: "Session added", many: "sessions added" },
  deletion: { icon: "trash", one: "Session deleted", many: "sessions deleted" },
  edit: { icon: "pencil", one: "Session edited", many: "edits saved" },
};

/** Offers to take changes back, one by one, for as long as Records is open. */
export default function UndoNotice() {
  const changes = useRecordsStore((records) => records.changes);
  useEffect(() => forgetChanges, []);
  if (changes.length === 0) return null;
  const { kind } = changes.at(-1);
  const { icon, one, many } = KINDS[kind];
  const lastOther = changes.findLastIndex((change) => change.kind !== kind);
  const count = changes.length - 1 - lastOther;
  return (
    <Strip icon={icon} action={{ label: "Undo", onPress: undoChange }}>
      {count === 1 ? one : `${count} ${many}`}
    </Strip>
  );
}
