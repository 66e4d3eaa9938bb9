// The diary while it is open. It reads and fetches only as far back as the reader has come.
import { readDocuments } from "../../device/documents";
import { listLogMonths } from "../../device/logArchive";
import { anniversaries } from "../../rules/nights/diary";
import {
  campLogsDocument,
  joinedLogs,
  monthOfLog,
  soloLogsDocument,
} from "../../rules/nights/ownLogs";
import {
  CAMP_LOGS_PREFIX,
  SOLO_LOGS_PREFIX,
} from "../../rules/storage/logNames";
import { currentAccountId } from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { oneAtATime } from "../api/oneAtATime";
import { finishEarlierWrites } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { fetchCampLogs } from "./campLogs";

const LOGS_PER_STEP = 20;
const MONTHS_PER_FULL_READ = 12;

/**
 * `logs` are those of whole months, newest first, and null until read. `rememberable`
 * are from a year and a month ago. `visit` holds the work of one opening.
 */
export const useDiaryStore = createPerAccountStore(() => ({
  visit: null,
  logs: null,
  rememberable: [],
  hasEarlier: false,
  isFetching: false,
  fetchError: null,
  isUnreadable: false,
}));

const isOpen = (visit) => visit === useDiaryStore.getState().visit;

function show(visit, fields) {
  if (isOpen(visit)) useDiaryStore.setState(fields);
}

async function readMonths(visit, months) {
  const unread = months.filter((month) => !visit.months.has(month));
  if (unread.length === 0) return;
  const values = await readDocuments(
    unread.flatMap((month) => [
      soloLogsDocument(month),
      campLogsDocument(month),
    ]),
  );
  unread.forEach((month, index) => {
    const [solo, inCamps] = values.slice(2 * index);
    const own = inCamps.logs.filter(
      ({ userId }) => userId === currentAccountId(),
    );
    visit.months.set(month, joinedLogs(solo.logs, own));
  });
}

async function showStored(visit) {
  for (const month of visit.changedMonths.splice(0)) visit.months.delete(month);
  const months = await listLogMonths([SOLO_LOGS_PREFIX, CAMP_LOGS_PREFIX]);
  const past = anniversaries(readClock().today).map(monthOfLog);
  await readMonths(visit, [...months.slice(0, 2), ...past]);
  const logs = [];
  while (months.length > 0 && logs.length < visit.wanted) {
    const step = months.splice(
      0,
      visit.wanted === Infinity ? MONTHS_PER_FULL_READ : 1,
    );
    await readMonths(visit, step);
    logs.push(...step.flatMap((month) => visit.months.get(month)));
  }
  show(visit, {
    logs,
    rememberable: past.flatMap((month) => visit.months.get(month)),
    hasEarlier: months.length > 0 || Boolean(visit.page?.cursor),
  });
}

// A page may stop within a month, whose heading would then count too few nights.
function needsPage({ page, wanted }) {
  if (!page) return true;
  const partMonth = page.cursor && monthOfLog({ date: page.from });
  const { logs } = useDiaryStore.getState();
  return (
    Boolean(partMonth) &&
    logs.filter((log) => monthOfLog(log) > partMonth).length < wanted
  );
}

// Reading takes turns with itself, and never waits for the network.
const readDiary = oneAtATime(async () => {
  const { visit } = useDiaryStore.getState();
  if (!visit) return;
  await showStored(visit).then(
    () => show(visit, { isUnreadable: false }),
    (error) => {
      console.warn(error);
      show(visit, { isUnreadable: true });
    },
  );
});

const fetchDiary = oneAtATime(async () => {
  const { visit } = useDiaryStore.getState();
  if (!visit || !currentAccountId()) return;
  try {
    while (isOpen(visit) && needsPage(visit)) {
      show(visit, { isFetching: true });
      visit.page = await fetchCampLogs(visit.page);
      show(visit, { fetchError: null });
      visit.changedMonths.push(...visit.page.months);
      await readDiary();
    }
  } catch (fetchError) {
    show(visit, { fetchError });
  }
  show(visit, { isFetching: false });
});

/** Shows what the phone holds, and then brings it up to date. */
export async function fillDiary() {
  await readDiary();
  if (!useDiaryStore.getState().isUnreadable) await fetchDiary();
}

export async function openDiary() {
  const visit = {
    wanted: LOGS_PER_STEP,
    months: new Map(),
    changedMonths: [],
    page: null,
  };
  const isFetching = Boolean(currentAccountId());
  useDiaryStore.setState({
    ...useDiaryStore.getInitialState(),
    visit,
    isFetching,
  });
  // A log added a moment ago may still be on its way to storage.
  await finishEarlierWrites().catch(() => {});
  await fillDiary();
}

export function closeDiary() {
  useDiaryStore.setState(useDiaryStore.getInitialState());
}

/** Goes back by a step, or by `count` logs. */
export async function showEarlierNights(count = LOGS_PER_STEP) {
  const { visit, logs } = useDiaryStore.getState();
  if (!logs || visit.wanted >= logs.length + count) return;
  visit.wanted = logs.length + count;
  await fillDiary();
}
