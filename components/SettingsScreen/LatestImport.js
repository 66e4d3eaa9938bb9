import { undoableImport } from "../../rules/import/importNotes";
import { useAccountStore } from "../../stores/account/accountStore";
import { undoImport } from "../../stores/import/importFile";
import { useImportsStore } from "../../stores/import/importsStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Card from "../../ui/Card";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import TaskButton from "./TaskButton";

/** Offers Undo for long enough to look the sessions over in Records. */
export default function LatestImport() {
  const notes = useImportsStore();
  const accountId = useAccountStore((account) => account.accountId);
  const latest = useClockStore(({ now }) =>
    undoableImport(notes, { accountId, now }),
  );
  if (!latest) return null;
  return (
    <Card testID="latest-import">
      <Words kind="small">
        You imported {formatCount(latest.count, "session")} from {latest.source}
        .
      </Words>
      <TaskButton
        task="undoImport"
        label="Undo"
        icon="arrow-undo"
        onPress={undoImport}
      />
    </Card>
  );
}
