import { create } from "zustand";

const stores = [];

/** A store whose state belongs to the signed-in account, and starts again when that changes. */
export function createPerAccountStore(initialState) {
  const store = create(initialState);
  stores.push(store);
  return store;
}

export function resetPerAccountStores() {
  for (const store of stores) store.setState(store.getInitialState());
}
