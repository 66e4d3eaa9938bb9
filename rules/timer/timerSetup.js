import isEqual from "fast-deep-equal";
import * as v from "valibot";

import { IdSchema, wholeNumberSchema } from "../input/fields.js";
import { textSchema } from "../input/text.js";
import { BREAK_LIMITS, FOCUS_LIMITS, MODES } from "../sessions/session.js";
import { LongRestSchema, SetSizeSchema } from "./sets.js";

export const MOST_PRESETS = 30;
export const DEFAULT_SETUP = {
  mode: "remaining",
  focusMinutes: 25,
  breakMinutes: 5,
  setSize: 4,
  longRestMinutes: 15,
  startsRests: false,
  startsSessions: false,
};
export const SUPPLIED_PRESETS = [
  { focusMinutes: 25, breakMinutes: 5, setSize: 4, longRestMinutes: 15 },
  { focusMinutes: 50, breakMinutes: 10, setSize: 3, longRestMinutes: 30 },
  { focusMinutes: 90, breakMinutes: 20, setSize: 2, longRestMinutes: 45 },
].map((lengths) => ({
  id: `supplied-${lengths.focusMinutes}`,
  label: `${lengths.focusMinutes}/${lengths.breakMinutes}`,
  ...lengths,
}));

const FocusMinutesSchema = wholeNumberSchema("Focus", FOCUS_LIMITS);
const BreakMinutesSchema = wholeNumberSchema("Break", BREAK_LIMITS);
export const PresetLabelSchema = textSchema("Preset name", { min: 1, max: 40 });

const fold = (label) => label.normalize("NFKC").toLowerCase();

/** A name for a preset, which none of the `others` may have, in capitals or not. */
export function freeLabelSchema(others) {
  return v.pipe(
    PresetLabelSchema,
    v.check(
      (label) => others.every((other) => fold(other.label) !== fold(label)),
      "Another preset has this name",
    ),
  );
}

export const SetupSchema = v.object({
  mode: v.picklist(MODES),
  focusMinutes: FocusMinutesSchema,
  breakMinutes: BreakMinutesSchema,
  setSize: SetSizeSchema,
  longRestMinutes: LongRestSchema,
  startsRests: v.boolean(),
  startsSessions: v.boolean(),
});

export const PresetSchema = v.object({
  id: IdSchema,
  label: PresetLabelSchema,
  focusMinutes: FocusMinutesSchema,
  breakMinutes: BreakMinutesSchema,
  setSize: v.nullish(SetSizeSchema),
  longRestMinutes: v.nullish(LongRestSchema),
});

/** What a preset keeps of a setup. One saved without a set has the default one. */
export function presetLengths({
  focusMinutes,
  breakMinutes,
  setSize,
  longRestMinutes,
}) {
  return {
    focusMinutes,
    breakMinutes,
    setSize: setSize ?? DEFAULT_SETUP.setSize,
    longRestMinutes: longRestMinutes ?? DEFAULT_SETUP.longRestMinutes,
  };
}

/** Whether two presets have the same name and lengths. */
export function isSamePreset(one, other) {
  return (
    fold(one.label) === fold(other.label) &&
    isEqual(presetLengths(one), presetLengths(other))
  );
}
