// Writes new names into the sessions. It is noted as done only at the end, so
// after a kill the next launch finishes it.
import { listMonths, readShelves } from "../../device/sessionArchive";
import { countsFor, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { withRenamedSubject } from "../../rules/subjects/subject";
import { renamingsOf, subjectFinder } from "../../rules/subjects/subjectList";
import { useAccountStore } from "../account/accountStore";
import { oneAtATime } from "../api/oneAtATime";
import { saveSessions } from "../sessions/historyStore";
import { changeStoredProfile, useProfileStore } from "../settings/profileStore";
import { whenStored } from "../storage/storageStore";
import { changeTimer } from "../timer/timerStore";
import { listedSubjects } from "./subjectsStore";

// Few enough that the screen stays alive between steps.
const SHELVES_PER_STEP = 6;

// It changes when another account signs in, and on erasing.
function ownerOfRecords() {
  return useAccountStore.getState().accountId ?? useProfileStore.getState().id;
}

function renamedAmong(sessions, find) {
  const { accountId } = useAccountStore.getState();
  return sessions
    .filter((session) => countsFor(session, accountId))
    .filter(({ subject }) => find(subject).formerNames)
    .filter(({ subject }) => find(subject).name !== subject)
    .map((session) => withRenamedSubject(session, find(session.subject).name));
}

/** Applies the renamings, made here or on another device, that this phone's sessions haven't had. */
export const applyRenamings = oneAtATime(async () => {
  const entries = listedSubjects();
  const appliedRenamings = renamingsOf(entries);
  if (appliedRenamings === useProfileStore.getState().appliedRenamings) return;
  const owner = ownerOfRecords();
  const find = subjectFinder(entries);
  changeTimer(({ upNext }) => ({
    upNext: upNext && (renamedAmong([upNext], find)[0] ?? upNext),
  }));
  await whenStored();
  const names = [OPEN_SHELF, ...(await listMonths()).reverse()];
  while (names.length > 0) {
    const shelves = await readShelves(names.splice(0, SHELVES_PER_STEP));
    if (owner !== ownerOfRecords()) return;
    const renamed = renamedAmong(Object.values(shelves).flat(), find);
    if (renamed.length > 0) await saveSessions(renamed);
  }
  await changeStoredProfile(() => ({ appliedRenamings }));
});
