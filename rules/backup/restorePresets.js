// Joins a backup's presets with the phone's, one by one, so that each keeps a name of its own.
import isEqual from "fast-deep-equal";
import * as v from "valibot";

import {
  freeLabelSchema,
  isSamePreset,
  PresetLabelSchema,
  SUPPLIED_PRESETS,
} from "../timer/timerSetup.js";

const withId = (presets, id) => presets.find((preset) => preset.id === id);

function joinedOwn(held, saved, prefersSaved) {
  const byId = new Map(held.map((preset) => [preset.id, preset]));
  for (const preset of saved) {
    if (prefersSaved || !byId.has(preset.id)) byId.set(preset.id, preset);
  }
  return [...byId.values()];
}

// One that is still as it was supplied gives way to the other side's renaming or deletion.
function joinedSupplied(held, saved = held, prefersSaved) {
  const [preferred, other] = prefersSaved ? [saved, held] : [held, saved];
  return preferred.flatMap((preset) =>
    isEqual(preset, withId(SUPPLIED_PRESETS, preset.id))
      ? (withId(other, preset.id) ?? [])
      : preset,
  );
}

function numbered(label, number) {
  const letters = [...label];
  const whole = () => `${letters.join("").trimEnd()} ${number}`;
  while (!v.is(PresetLabelSchema, whole())) letters.pop();
  return whole();
}

function freeLabel(label, others) {
  const schema = freeLabelSchema(others);
  let free = label;
  for (let number = 2; !v.is(schema, free); number++)
    free = numbered(label, number);
  return free;
}

/**
 * The { presets, suppliedPresets } of both. `prefersSaved(path)` says whose edit
 * of a list is the later. A newcomer whose name is taken gets a number, unless it is a mere copy.
 */
export function joinedPresets(held, saved, prefersSaved) {
  const join = (path, joiner) =>
    joiner(held[path], saved[path], prefersSaved(path));
  const own = join("presets", joinedOwn);
  const supplied = join("suppliedPresets", joinedSupplied);
  const before = [...held.presets, ...held.suppliedPresets];
  const named = [...own, ...supplied].filter(
    ({ id, label }) => withId(before, id)?.label === label,
  );

  function settle(preset) {
    if (named.includes(preset)) return preset;
    const isCopy = named.some((other) => isSamePreset(other, preset));
    if (isCopy && !withId(before, preset.id)) return [];
    named.push({ ...preset, label: freeLabel(preset.label, named) });
    return named.at(-1);
  }

  return {
    presets: own.flatMap(settle),
    suppliedPresets: supplied.flatMap(settle),
  };
}
