// The phone's copy of the logs that the account added in camps.
import { updateDocuments } from "../../device/documents";
import { listLogMonths } from "../../device/logArchive";
import { withFetchedLogs } from "../../rules/nights/diary";
import {
  asCampLog,
  campLogsDocument,
  monthOfLog,
} from "../../rules/nights/ownLogs";
import { CAMP_LOGS_PREFIX } from "../../rules/storage/logNames";
import { currentAccountId } from "../account/accountStore";
import { callApi } from "../api/callApi";

/**
 * Fetches the page after `last` ({ cursor, from }, or null for the first), and stores
 * it in place of what was held for its dates. Gives its { cursor, from, months }.
 */
export async function fetchCampLogs(last) {
  const accountId = currentAccountId();
  const { footprints, nextCursor } = await callApi("GET /me/footprints", {
    query: { cursor: last?.cursor },
  });
  const logs = footprints.map(asCampLog);
  const from = nextCursor ? logs.at(-1).date : null;
  const before = last?.from ?? null;
  const isInPage = (month) =>
    (!from || month >= monthOfLog({ date: from })) &&
    (!before || month <= before);
  const held = (await listLogMonths([CAMP_LOGS_PREFIX])).filter(isInPage);
  const months = [...new Set([...held, ...logs.map(monthOfLog)])];
  await updateDocuments(months.map(campLogsDocument), (values) => {
    if (accountId !== currentAccountId()) return [];
    return months.map((month, index) => ({
      logs: withFetchedLogs(
        values[index].logs,
        logs.filter((log) => monthOfLog(log) === month),
        { from, before },
      ),
    }));
  });
  return { cursor: nextCursor, from, months };
}
