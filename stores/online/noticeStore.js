import { create } from "zustand";

/** A word about the account for the Scene to show: { message, asksForSignIn? }. */
export const useNoticeStore = create(() => ({ notice: null }));

export function showNotice(notice) {
  useNoticeStore.setState({ notice });
}

export function dismissNotice() {
  showNotice(null);
}
