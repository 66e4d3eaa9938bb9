// Sessions whose account has been deleted get none, for the next account to adopt.
import { listMonths, readShelves } from "../../device/sessionArchive";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { rewriteSessions } from "../sessions/historyStore";
import { currentAccountId } from "./accountStore";

export function releaseSessions(accountId) {
  return rewriteSessions((session) =>
    session.userId === accountId
      ? { ...session, userId: null, syncedAt: null }
      : session,
  );
}

async function findOtherAccounts() {
  const accountIds = new Set();
  for (const name of [OPEN_SHELF, ...(await listMonths())]) {
    for (const { userId } of (await readShelves([name]))[name])
      accountIds.add(userId);
  }
  return [...accountIds].filter((id) => id && id !== currentAccountId());
}

/** For accounts that were deleted elsewhere, which a phone can't tell from being signed out. Gives their ids. */
export async function adoptFromDeletedAccounts() {
  const deletedIds = [];
  if (!currentAccountId()) return deletedIds;
  try {
    for (const userId of await findOtherAccounts()) {
      const { exists } = await callApi("GET /accounts/:userId", {
        params: { userId },
      });
      if (exists) continue;
      await releaseSessions(userId);
      deletedIds.push(userId);
    }
  } catch (error) {
    ignoreApiError(error);
  }
  return deletedIds;
}
