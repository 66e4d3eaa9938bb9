import { createPerAccountStore } from "./perAccountStores";

/** A word about the account for the Scene to show: { message, asksForSignIn?, newCampId? }. */
export const useNoticeStore = createPerAccountStore(() => ({
  notice: null,
  isSuspended: false,
}));

export function showNotice(notice) {
  useNoticeStore.setState({ notice });
}

export function dismissNotice() {
  showNotice(null);
}

/** Tells once of a suspension, however often the server repeats it. Null ends it. */
export function noteSuspension(message) {
  const isSuspended = message !== null;
  if (isSuspended === useNoticeStore.getState().isSuspended) return;
  useNoticeStore.setState({
    isSuspended,
    notice: isSuspended ? { message } : null,
  });
}
