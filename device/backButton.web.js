/** Takes over the Escape key until the returned function is called. */
export function onBackButton(listener) {
  function onKey({ key }) {
    // A dialog on top closes itself on Escape.
    if (key === "Escape" && !document.querySelector("[aria-modal]")) listener();
  }
  document.addEventListener("keydown", onKey);
  return () => document.removeEventListener("keydown", onKey);
}
