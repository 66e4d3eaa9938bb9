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

export function sendReport(body) {
  return callApi("POST /reports", { body });
}
