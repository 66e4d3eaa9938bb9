// What lies over the Scene: a stack of pages, and above it a stack of sheets.
import { create } from "zustand";

const NOTHING_OPEN = {
  hasUsedPages: false,
  requestedPage: null,
  pageStack: undefined,
  isPageOpen: false,
  openSheets: [],
};

export const useNavigationStore = create(() => NOTHING_OPEN);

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

/**
 * Keeps the navigator's state for the next one to begin with. Android mounts
 * the app anew when the font size or language changes, and this store lives on.
 */
export function notePagesChanged(pageStack) {
  useNavigationStore.setState({ pageStack, isPageOpen: pageStack.index > 0 });
}

export function closePagesAndSheets() {
  useNavigationStore.setState(NOTHING_OPEN);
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
