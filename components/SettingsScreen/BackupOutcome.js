import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { dismissOutcome, useBackupStore } from "../../stores/backupStore";
import Card from "../../ui/Card";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";

const sessions = (count) => formatCount(count, "session");

const TASKS = {
  backUp: {
    doing: "Backing up",
    failure: [
      "Couldn’t back up",
      "Storage may be full. Free some space, then try again.",
    ],
    done: ({ count }) => [
      `Backup made, with ${sessions(count)}`,
      "Keep the file somewhere other than this phone.",
    ],
  },
  export: {
    doing: "Exporting",
    failure: [
      "Couldn’t export",
      "Storage may be full. Free some space, then try again.",
    ],
    done: ({ count }) => [`Exported ${sessions(count)}`],
  },
  restore: {
    doing: "Restoring",
    failure: [
      "Couldn’t restore",
      "The file couldn’t be read, or storage is full. Nothing is lost, and it is safe to try again.",
    ],
    done: ({ count, updatedCount, unchangedCount, otherAccountCount }) => [
      `Added ${sessions(count)}`,
      updatedCount > 0 && `Updated ${sessions(updatedCount)}.`,
      unchangedCount > 0 && `You already had ${sessions(unchangedCount)}.`,
      otherAccountCount > 0 &&
        `Sign out to see ${sessions(otherAccountCount)} from another account.`,
    ],
  },
  erase: {
    doing: "Erasing",
    failure: ["Couldn’t erase", "Storage didn’t answer. Try again."],
    done: () => ["Local data erased"],
  },
};

function linesOf({ task, progress, result, refusal, hasFailed }) {
  const { doing, failure, done } = TASKS[task];
  if (progress !== null) return [`${doing}… ${Math.floor(progress * 100)}%`];
  if (refusal)
    return ["Backup not recognised", refusal, "Nothing was changed."];
  return hasFailed ? failure : done(result);
}

/** How far a backup, restore, export or erase has got, and then how it ended. */
export default function BackupOutcome() {
  const state = useBackupStore();
  useEffect(() => dismissOutcome, []);
  if (!state.task) return null;
  const [title, ...details] = linesOf(state).filter(Boolean);
  const isProblem = Boolean(state.refusal || state.hasFailed);
  const tone = isProblem ? "danger" : state.result ? "goal" : "focus";
  return (
    <Card
      tone={tone}
      role={isProblem ? "alert" : "status"}
      aria-live="polite"
      testID="backup-outcome"
      style={styles.card}
    >
      <Words kind="strong" color={COLORS[tone]}>
        {title}
      </Words>
      {details.map((detail) => (
        <Words key={detail} kind="small">
          {detail}
        </Words>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.hair } });
