import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { formatDate } from "../../rules/time/dateWords";
import {
  dismissOutcome,
  selectPreview,
  useBackupStore,
} from "../../stores/backup/backupStore";
import { chooseDateOrder, confirmImport } from "../../stores/import/importFile";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Dialog from "../../ui/Dialog";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import {
  countLeftOut,
  foundLines,
  leftOutLines,
  noteLines,
} from "../../utils/importLines";

const ORDER_WORDS = {
  dayFirst: "Day first",
  monthFirst: "Month first",
  yearFirst: "Year first",
};

function Findings({ tone, testID, lines }) {
  const [title, ...details] = lines.filter(Boolean);
  return (
    <Card tone={tone} testID={testID} style={styles.findings}>
      <Words kind="strong">{title}</Words>
      {details.map((detail) => (
        <Words key={detail} kind="small">
          {detail}
        </Words>
      ))}
    </Card>
  );
}

function DateQuestion({ file }) {
  const { written, readings } = file.question;
  return (
    <Dialog
      icon="calendar"
      title="Day or month first?"
      message={`The file doesn’t show which. What date is ${written}?`}
      buttons={[
        <Button
          key="cancel"
          label="Cancel"
          look="link"
          onPress={dismissOutcome}
        />,
      ]}
      onClose={dismissOutcome}
    >
      <View style={styles.stack}>
        {readings.map(({ order, date }) => (
          <Button
            key={order}
            label={`${ORDER_WORDS[order]}: ${formatDate(date, "dateWithYear")}`}
            onPress={() => chooseDateOrder(file, order)}
          />
        ))}
      </View>
    </Dialog>
  );
}

function Preview({ file, summary }) {
  const leftOutCount = countLeftOut(summary);
  const hasNew = summary.count > 0;
  return (
    <ConfirmDialog
      icon="download"
      title={`Import from ${summary.source}?`}
      message={
        hasNew
          ? "You can undo this for a day."
          : "This file has no sessions to add."
      }
      label="Import"
      onConfirm={() => confirmImport(file)}
      onClose={dismissOutcome}
    >
      <View style={styles.stack}>
        {hasNew && (
          <Findings
            tone="goal"
            testID="import-found"
            lines={[...foundLines(summary), ...noteLines(summary)]}
          />
        )}
        {leftOutCount > 0 && (
          <Findings
            testID="import-left-out"
            lines={[
              `${formatCount(leftOutCount, "row")} left out`,
              ...leftOutLines(summary),
            ]}
          />
        )}
      </View>
    </ConfirmDialog>
  );
}

/** What a chosen file holds, once any doubt about its dates is settled. */
export default function ImportDialog() {
  const preview = useBackupStore(selectPreview);
  if (!preview) return null;
  return preview.summary ? (
    <Preview {...preview} />
  ) : (
    <DateQuestion {...preview} />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  findings: { gap: SPACING.tight },
});
