import * as v from "valibot";

import { IdSchema, wholeNumberSchema } from "../input/fields.js";
import { textSchema } from "../input/text.js";
import { BREAK_LIMITS, FOCUS_LIMITS, MODES } from "../sessions/session.js";

export const MOST_PRESETS = 30;
export const DEFAULT_SETUP = {
  mode: "remaining",
  focusMinutes: 25,
  breakMinutes: 5,
};

export const FocusMinutesSchema = wholeNumberSchema("Focus", FOCUS_LIMITS);
export const BreakMinutesSchema = wholeNumberSchema("Break", BREAK_LIMITS);
export const PresetLabelSchema = textSchema("Preset name", { min: 1, max: 40 });

/** A name for a preset, which none of the `others` may have, in capitals or not. */
export function freeLabelSchema(others) {
  const fold = (label) => label.normalize("NFKC").toLowerCase();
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
});

export const PresetSchema = v.object({
  id: IdSchema,
  label: PresetLabelSchema,
  focusMinutes: FocusMinutesSchema,
  breakMinutes: BreakMinutesSchema,
});
