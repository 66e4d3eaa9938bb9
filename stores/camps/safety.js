import isEqual from "fast-deep-equal";

import { newId } from "../../device/ids";
import { setBlocked } from "../account/memberStore";
import { callApi } from "../api/callApi";
import { pruneSparks } from "../firewood/receivedSparks";

export async function blockMember(userId) {
  const { blocks } = await callApi("POST /blocks", { body: { userId } });
  setBlocked(blocks);
  pruneSparks();
}

export async function unblockMember(userId) {
  const { blocks } = await callApi("DELETE /blocks/:userId", {
    params: { userId },
  });
  setBlocked(blocks);
}

/** Gives a function that files a report once, however often it is retried unchanged. */
export function reportSender() {
  let last = null;
  return (report) => {
    if (!isEqual(report, last?.report)) last = { report, id: newId() };
    return callApi("POST /reports", { body: { ...report, id: last.id } });
  };
}
