import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "focus-session";

/** Keeps the screen on, or lets it sleep. A refusal, as in battery saver, is harmless. */
export async function setScreenAwake(isAwake) {
  const change = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
  await change(TAG).catch(() => {});
}
