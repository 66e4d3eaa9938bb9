import { AppState } from "react-native";

/** Whether the app can be seen. iOS's passing "inactive" counts as seen. */
export function isInForeground() {
  return AppState.currentState !== "background";
}

/** Calls `listener(isInForeground)` when that changes; returns a function that stops it. */
export function onForegroundChange(listener) {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener("change", (state) => {
    if (wasInForeground === (state !== "background")) return;
    wasInForeground = !wasInForeground;
    listener(wasInForeground);
  });
  return () => subscription.remove();
}
