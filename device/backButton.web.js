// While something lies over the Scene, one extra history entry catches the browser's Back.
const listeners = [];

function catchBack() {
  if (!history.state?.catchesBack) history.pushState({ catchesBack: true }, "");
}

function isDialogOpen() {
  return document.querySelector("[aria-modal]") !== null;
}

function onPopState() {
  if (history.state?.catchesBack) return;
  // With nothing left to close, the entry was stale, and Back means leaving.
  if (listeners.length === 0) return history.back();
  catchBack();
  // As on Android, Back goes to an open dialog, which may be too busy to close.
  if (isDialogOpen())
    document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }));
  else listeners.at(-1)();
}

function onKey({ key, target }) {
  // A dialog closes itself, and Escape in a field may only be ending its composition.
  const isTaken = isDialogOpen() || target.matches("input, textarea");
  if (key === "Escape" && !isTaken) listeners.at(-1)?.();
}

/** Takes over Back and Escape until the returned function is called. The newest listener hears. */
export function onBackButton(listener) {
  addEventListener("popstate", onPopState);
  addEventListener("keydown", onKey, true);
  listeners.push(listener);
  catchBack();
  return () => void listeners.splice(listeners.lastIndexOf(listener), 1);
}
