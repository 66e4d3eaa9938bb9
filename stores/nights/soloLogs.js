// Logs added in the solo meadow. They are on this phone and in its backups, and nowhere else.
import { create } from "zustand";

import { readDocuments, updateDocuments } from "../../device/documents";
import { newId } from "../../device/ids";
import { listLogMonths } from "../../device/logArchive";
import {
  joinedLogs,
  monthOfLog,
  nearbyLogs,
  soloLogsDocument,
} from "../../rules/nights/ownLogs";
import { SOLO_LOGS_PREFIX } from "../../rules/storage/logNames";
import { toIsoTime } from "../../rules/time/units";
import { useTodayStore } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";
import { persist } from "../storage/storageStore";
import { readClock, updateClock } from "../timer/clockStore";
import { hasSoloLog, storedMeadow, useMeadowStore } from "./meadowStore";

/** The id of the log that was added since the app opened. Only that one has a ceremony. */
export const useNewSoloLogStore = create(() => ({ id: null }));

function withRecent(meadow, logs) {
  const all = joinedLogs(meadow.recentLogs, logs);
  return { ...meadow, recentLogs: nearbyLogs(all, readClock().today) };
}

/** The [document, edit] pairs that merge logs into storage. `onAdded(count)` hears how many were new to each month. */
export function soloLogEdits(logs, onAdded) {
  if (logs.length === 0) return [];
  const months = [...new Set(logs.map(monthOfLog))].map((month) => [
    soloLogsDocument(month),
    (held) => {
      const more = logs.filter((log) => monthOfLog(log) === month);
      const joined = joinedLogs(held.logs, more);
      onAdded?.(joined.length - held.logs.length);
      return { logs: joined };
    },
  ]);
  return [[storedMeadow.document, (held) => withRecent(held, logs)], ...months];
}

/** Merges logs into storage, all or none. */
export async function storeSoloLogs(logs) {
  const edits = soloLogEdits(logs);
  if (edits.length === 0) return;
  const [meadow] = await updateDocuments(
    edits.map(([document]) => document),
    (values) => edits.map(([, edit], index) => edit(values[index])),
  );
  storedMeadow.take(meadow);
}

/** Adds tonight's log with a valid comment. Gives false by day, and if tonight has its log. */
export function addSoloLog(comment) {
  const { now, today } = updateClock({ rereadZone: true });
  const { isNight, minutes } = useTodayStore.getState();
  if (!isNight || hasSoloLog(useMeadowStore.getState(), today)) return false;
  const log = {
    id: newId(),
    date: today,
    comment,
    minutesThatDay: minutes,
    goalMinutes: useProfileStore.getState().goalMinutes,
    createdAt: toIsoTime(now),
  };
  persist(() => storeSoloLogs([log]));
  useNewSoloLogStore.setState({ id: log.id });
  useMeadowStore.setState((meadow) => withRecent(meadow, [log]));
  return true;
}

/** Every solo log, newest first, with one that storage has yet to take. */
export async function readSoloLogs() {
  const months = await listLogMonths([SOLO_LOGS_PREFIX]);
  const stored = await readDocuments(months.map(soloLogsDocument));
  return joinedLogs(
    stored.flatMap(({ logs }) => logs),
    useMeadowStore.getState().recentLogs,
  );
}
