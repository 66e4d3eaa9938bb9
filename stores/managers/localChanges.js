// Sends the server what changes on this phone: sessions, the profile and sparks.
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { sendProfile } from "../account/memberStore";
import { ignoreApiError } from "../api/ignoreApiError";
import { sendToldSparks } from "../firewood/receivedSparks";
import { sendSparks } from "../firewood/sparkStore";
import { checkIn } from "../presence/presenceStore";
import { useHistoryStore } from "../sessions/historyStore";
import { syncChanges } from "../sessions/syncStore";
import { useProfileStore } from "../settings/profileStore";
import { retryLater } from "./retry";

const GATHER_CHANGES = 300;

function gathered(job) {
  let timeout = null;
  return function soon() {
    if (!currentAccountId()) return;
    timeout ??= setTimeout(() => {
      timeout = null;
      job().catch(retryLater);
    }, GATHER_CHANGES);
  };
}

export function followLocalChanges() {
  const syncSoon = gathered(syncChanges);
  const sendProfileSoon = gathered(sendProfile);
  const sendSparksSoon = gathered(() =>
    Promise.all([sendSparks(), sendToldSparks()]),
  );
  return [
    useAccountStore.subscribe(({ unsentSparks, toldSparkIds }) => {
      if (Object.keys(unsentSparks).length + toldSparkIds.length > 0)
        sendSparksSoon();
    }),
    useHistoryStore.subscribe(({ localChanges }, last) => {
      if (localChanges !== last.localChanges) syncSoon();
    }),
    useProfileStore.subscribe(({ unsentFields, goalsUnsentFrom }) => {
      if (unsentFields.length > 0 || goalsUnsentFrom !== null)
        sendProfileSoon();
    }),
  ];
}

/** Tells of a change made from a notification, when the app may have no socket and no screen. */
export function tellServer() {
  return Promise.all([checkIn(), syncChanges()]).catch(ignoreApiError);
}
