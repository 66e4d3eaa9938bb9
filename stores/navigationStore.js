// What lies over the Scene: a stack of pages, and one sheet.
import { create } from "zustand";

export const useNavigationStore = create(() => ({
  hasUsedPages: false,
  requestedPage: null,
  isPageOpen: false,
  sheet: null,
}));

export function openPage(name, params) {
  useNavigationStore.setState({
    hasUsedPages: true,
    requestedPage: { name, params },
    sheet: null,
  });
}

export function notePagesChanged(isPageOpen) {
  useNavigationStore.setState({ isPageOpen });
}

export function noteRequestHandled() {
  useNavigationStore.setState({ requestedPage: null });
}

/** Opens a sheet. One that is already open comes back when this closes. */
export function openSheet(name, params) {
  useNavigationStore.setState(({ sheet }) => ({
    sheet: { name, params, below: sheet?.name === name ? sheet.below : sheet },
  }));
}

export function closeSheet() {
  useNavigationStore.setState(({ sheet }) => ({ sheet: sheet?.below ?? null }));
}
