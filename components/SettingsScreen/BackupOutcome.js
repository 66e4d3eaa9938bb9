import { useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import {
  dismissOutcome,
  selectPreview,
  useBackupStore,
} from "../../stores/backup/backupStore";
import Card from "../../ui/Card";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import { importLines } from "../../utils/importLines";
import { restoreLines } from "../../utils/restoreLines";

// It stays above the page, which a long report in large text must leave room for.
const MOST_SHARE_OF_SCREEN = 0.5;
const FREE_SOME_SPACE = "Storage may be full. Free some space, then try again.";
const SAFE_TO_RETRY =
  "The file couldn’t be read, or storage is full. Nothing is lost, and it is safe to try again.";
// The share sheet doesn't say whether it was cancelled.
const ONLY_IF_SAVED = "The file is kept only where you saved or sent it.";
const sessions = (count) => formatCount(count, "session");

const TASKS = {
  backUp: {
    doing: "Backing up",
    failure: ["Couldn’t back up", FREE_SOME_SPACE],
    done: ({ count, logCount }) => [
      `Backup ready, with ${sessions(count)}`,
      logCount > 0 && `It has your ${formatCount(logCount, "meadow log")} too.`,
      ONLY_IF_SAVED,
    ],
  },
  export: {
    doing: "Exporting",
    failure: ["Couldn’t export", FREE_SOME_SPACE],
    done: ({ count }) => [`Exported ${sessions(count)}`, ONLY_IF_SAVED],
  },
  restore: {
    doing: "Restoring",
    failure: ["Couldn’t restore", SAFE_TO_RETRY],
    done: restoreLines,
  },
  preview: {
    doing: "Reading the file",
    failure: ["Couldn’t import", SAFE_TO_RETRY],
  },
  import: {
    doing: "Importing",
    failure: ["Couldn’t import", FREE_SOME_SPACE],
    done: importLines,
  },
  undoImport: {
    doing: "Undoing",
    failure: ["Couldn’t undo", FREE_SOME_SPACE],
    done: ({ count, keptCount }) => [
      "Import undone",
      `Removed ${sessions(count)}.`,
      keptCount > 0 && `Kept ${sessions(keptCount)} that you have edited.`,
    ],
  },
  erase: {
    doing: "Erasing",
    failure: ["Couldn’t erase", FREE_SOME_SPACE],
    done: () => ["Local data erased"],
  },
};

function linesOf({ task, progress, result, refusal, hasFailed }) {
  const { doing, failure, done } = TASKS[task];
  if (progress !== null) return [`${doing}… ${Math.floor(progress * 100)}%`];
  if (refusal) {
    const title = task === "restore" ? "Backup not recognised" : failure[0];
    return [title, refusal, "Nothing was changed."];
  }
  return hasFailed ? failure : done(result);
}

/** How far a backup, restore, export or erase has got, and then how it ended. */
export default function BackupOutcome() {
  const state = useBackupStore();
  const { height } = useWindowDimensions();
  useEffect(() => dismissOutcome, []);
  if (!state.task || selectPreview(state)) return null;
  const [title, ...details] = linesOf(state).filter(Boolean);
  const isProblem = Boolean(state.refusal || state.hasFailed);
  const tone = isProblem ? "danger" : state.result ? "goal" : "focus";
  return (
    <Card
      tone={tone}
      role={isProblem ? "alert" : "status"}
      aria-live="polite"
      testID="backup-outcome"
      isLine
      style={styles.card}
    >
      <ScrollView
        tabIndex={0}
        style={{ maxHeight: height * MOST_SHARE_OF_SCREEN }}
        contentContainerStyle={styles.words}
      >
        <Words kind="strong" color={COLORS[tone]} maxFontSizeMultiplier={1.4}>
          {title}
        </Words>
        {details.map((detail) => (
          <Words key={detail} kind="small" maxFontSizeMultiplier={1.4}>
            {detail}
          </Words>
        ))}
      </ScrollView>
      {state.progress === null && (
        <GlyphButton label="Close" icon="close" onPress={dismissOutcome} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.tight, minHeight: TOUCH_TARGET },
  words: { gap: SPACING.small, padding: SPACING.small + SPACING.hair },
});
