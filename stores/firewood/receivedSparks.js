// The sparks on the member's own footprints that they haven't been told of. The
// account store's `toldSparkIds` are those shown here that the server has yet to hear of.
import { SPARKS_AT_ONCE } from "../../rules/firewood/sparks";
import { changeAccount, useAccountStore } from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { oneAtATime } from "../api/oneAtATime";

/**
 * `sparks` wait to be told, oldest first. One that came by the socket `isLive`.
 * `toldIds` are those told since launch, which a late answer mustn't bring back.
 */
export const useReceivedSparks = createPerAccountStore(() => ({
  sparks: [],
  toldIds: [],
}));

function setSparks(sparks) {
  const { blocked, toldSparkIds } = useAccountStore.getState();
  const { toldIds } = useReceivedSparks.getState();
  const told = new Set([...toldIds, ...toldSparkIds]);
  const blockedIds = new Set(blocked.map(({ userId }) => userId));
  useReceivedSparks.setState({
    sparks: sparks.filter(
      ({ id, userId }) => !told.has(id) && !blockedIds.has(userId),
    ),
  });
}

/** Drops the waiting sparks that have been told, or whose senders are now blocked. */
export function pruneSparks() {
  setSparks(useReceivedSparks.getState().sparks);
}

/** Takes a `spark:new` message. */
export function takeSpark({ spark }) {
  const { sparks } = useReceivedSparks.getState();
  if (sparks.some(({ id }) => id === spark.id)) return;
  setSparks([...sparks, { ...spark, isLive: true }]);
}

/** Fetches the sparks that wait to be told. */
export const refreshSparks = oneAtATime(async () => {
  const before = useReceivedSparks.getState().sparks;
  const { toldSparkIds } = useAccountStore.getState();
  const { sparks: fetched } = await callApi("GET /me/sparks");
  const { sparks } = useReceivedSparks.getState();
  const known = new Map(sparks.map((spark) => [spark.id, spark]));
  const arrivedMeanwhile = sparks.filter(
    (spark) =>
      !before.includes(spark) && !fetched.some(({ id }) => id === spark.id),
  );
  setSparks([
    ...fetched
      .filter(({ id }) => !toldSparkIds.includes(id))
      .map((spark) => known.get(spark.id) ?? spark),
    ...arrivedMeanwhile,
  ]);
});

/** Tells the server which sparks were shown here, so that no device shows them again. */
export const sendToldSparks = oneAtATime(async () => {
  for (;;) {
    const { toldSparkIds } = useAccountStore.getState();
    const ids = toldSparkIds.slice(0, SPARKS_AT_ONCE);
    if (ids.length === 0) return;
    await callApi("POST /me/sparks/told", { body: { ids } });
    changeAccount((account) => ({
      toldSparkIds: account.toldSparkIds.filter((id) => !ids.includes(id)),
    }));
  }
});

/** Takes sparks out of the queue for good, once the member has been shown them. */
export function markSparksTold(ids) {
  useReceivedSparks.setState(({ toldIds }) => ({
    toldIds: [...toldIds, ...ids],
  }));
  changeAccount(({ toldSparkIds }) => ({
    toldSparkIds: [...toldSparkIds, ...ids],
  }));
  pruneSparks();
}
