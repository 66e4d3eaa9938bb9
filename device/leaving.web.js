/** Has the browser ask before the page is closed or reloaded. Returns a function that stops it. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}
