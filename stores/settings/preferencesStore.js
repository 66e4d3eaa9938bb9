import { newId } from "../../device/ids";
import { PREFERENCES } from "../../rules/storage/storedData";
import { presetLengths } from "../../rules/timer/timerSetup";
import { createStoredStore } from "../storage/createStoredStore";

export const storedPreferences = createStoredStore(PREFERENCES);
const { useStore, change, document } = storedPreferences;

export { document as preferencesDocument, useStore as usePreferencesStore };

export function changeSetup(fields) {
  return change(({ setup }) => ({ setup: { ...setup, ...fields } }));
}

export function savePreset(label) {
  const lengths = presetLengths(useStore.getState().setup);
  const preset = { id: newId(), label, ...lengths };
  return change(({ presets }) => ({
    presets: [...presets.filter(({ id }) => id !== preset.id), preset],
  }));
}

function changeAllPresets(edit) {
  return change(({ presets, suppliedPresets }) => ({
    presets: edit(presets),
    suppliedPresets: edit(suppliedPresets),
  }));
}

export function renamePreset(id, label) {
  return changeAllPresets((presets) =>
    presets.map((preset) => (preset.id === id ? { ...preset, label } : preset)),
  );
}

export function deletePreset(id) {
  return changeAllPresets((presets) =>
    presets.filter((preset) => preset.id !== id),
  );
}

export function allowNotification(kind, isAllowed) {
  return change(({ notifications }) => ({
    notifications: { ...notifications, [kind]: isAllowed },
  }));
}

export function allowChime(playsChime) {
  return change(() => ({ playsChime }));
}

export function playAmbience(playsAmbience) {
  return change(() => ({ playsAmbience }));
}

export function keepScreenAwake(keepsScreenAwake) {
  return change(() => ({ keepsScreenAwake }));
}
