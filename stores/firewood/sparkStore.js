// The sparks that the member sends. A tap is kept in the account store's
// `unsentSparks` until the server has it, so it outlasts no network and a restart.
import { changeAccount, useAccountStore } from "../account/accountStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { oneAtATime } from "../api/oneAtATime";

// Trying again won't help with these.
const FINAL_REFUSALS = [
  "footprint_not_found",
  "not_member",
  "banned",
  "yourself",
  "not_found",
];

/**
 * `confirmed` maps a footprint's id to { isSparked }, as the server last said.
 * `problem` is { footprintId, message } after a refusal.
 */
export const useSparkStore = createPerAccountStore(() => ({
  confirmed: {},
  problem: null,
}));

const unsentFor = (id) => (account) => account.unsentSparks[id];
const confirmedFor = (id) => (state) => Boolean(state.confirmed[id]?.isSparked);

/** Whether the member has sparked a footprint, as their last tap left it. */
export function isSparked(footprintId) {
  return (
    unsentFor(footprintId)(useAccountStore.getState()) ??
    confirmedFor(footprintId)(useSparkStore.getState())
  );
}

/** The same as a hook. */
export function useIsSparked(footprintId) {
  const unsent = useAccountStore(unsentFor(footprintId));
  const confirmed = useSparkStore(confirmedFor(footprintId));
  return unsent ?? confirmed;
}

function confirm(entries) {
  useSparkStore.setState(({ confirmed }) => ({
    confirmed: { ...confirmed, ...Object.fromEntries(entries) },
  }));
}

/** Call before a request about footprints. Gives a function that takes their `isSparked`, unless a tap has landed since. */
export function expectFootprints() {
  const before = useSparkStore.getState().confirmed;
  return function takeSparked(footprints) {
    const { confirmed } = useSparkStore.getState();
    confirm(
      footprints
        .filter(({ id }) => confirmed[id] === before[id])
        .map(({ id, isSparked }) => [id, { isSparked }]),
    );
  };
}

/** Takes a `spark:own` message, which may tell of a tap on another device. */
export function takeOwnSpark({ footprintId, isSparked }) {
  confirm([[footprintId, { isSparked }]]);
}

async function send(id, isSparked) {
  const method = isSparked ? "PUT" : "DELETE";
  const takeSparked = expectFootprints();
  try {
    await callApi(`${method} /firewood/:id/spark`, { params: { id } });
    takeSparked([{ id, isSparked }]);
  } catch (error) {
    if (!FINAL_REFUSALS.includes(error.code)) throw error;
    const problem = { footprintId: id, message: error.message };
    useSparkStore.setState({ problem });
  }
  changeAccount(({ unsentSparks }) => {
    const { [id]: latest, ...others } = unsentSparks;
    return { unsentSparks: latest === isSparked ? others : unsentSparks };
  });
}

/** Sends the taps that the server hasn't got, one by one, so that the last on each footprint wins. */
export const sendSparks = oneAtATime(async () => {
  for (;;) {
    const [next] = Object.entries(useAccountStore.getState().unsentSparks);
    if (!next) return;
    await send(...next);
  }
});

/** Sends a spark, or takes it back. It shows at once. */
export function toggleSpark(footprintId) {
  const tap = { [footprintId]: !isSparked(footprintId) };
  useSparkStore.setState({ problem: null });
  changeAccount(({ unsentSparks }) => ({
    unsentSparks: { ...unsentSparks, ...tap },
  }));
}
