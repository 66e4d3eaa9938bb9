import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "focus-session";

let lastChange = Promise.resolve();

async function change(isAwake) {
  // Android can't let go while it replaces the activity, and would then think the new one awake already.
  await deactivateKeepAwake(TAG).catch(() => {});
  if (isAwake) await activateKeepAwakeAsync(TAG).catch(() => {});
}

/** Keeps the screen on, or lets it sleep. A refusal, as in battery saver, is harmless. */
export function setScreenAwake(isAwake) {
  lastChange = lastChange.then(() => change(isAwake));
  return lastChange;
}
