// What lies over the Scene: a stack of pages, and above it a stack of sheets.
import { create } from "zustand";

export const useNavigationStore = create(() => ({
  hasUsedPages: false,
  requestedPage: null,
  isPageOpen: false,
  openSheets: [],
}));

export function selectIsSceneCovered({ isPageOpen, openSheets }) {
  return isPageOpen || openSheets.length > 0;
}

export function openPage(name, params) {
  useNavigationStore.setState({
    hasUsedPages: true,
    requestedPage: { name, params },
    openSheets: [],
  });
}

export function notePagesChanged(isPageOpen) {
  useNavigationStore.setState({ isPageOpen });
}

export function noteRequestHandled() {
  useNavigationStore.setState({ requestedPage: null });
}

export function openSheet(name, params) {
  useNavigationStore.setState(({ openSheets }) => ({
    openSheets: [
      ...openSheets.filter((sheet) => sheet.name !== name),
      { name, params },
    ],
  }));
}

/** Closes the top sheet. */
export function closeSheet() {
  useNavigationStore.setState(({ openSheets }) => ({
    openSheets: openSheets.slice(0, -1),
  }));
}
