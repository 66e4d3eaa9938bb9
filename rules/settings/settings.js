// The settings that stay on this phone. Storage, edit times, backups and
// restoring all follow these two objects.
import * as v from "valibot";

import { SubjectSchema } from "../subjects/subject.js";
import {
  DEFAULT_SETUP,
  PresetSchema,
  SetupSchema,
  SUPPLIED_PRESETS,
} from "../timer/timerSetup.js";

export const SETTINGS_ENTRIES = {
  setup: SetupSchema,
  // Apart from the member's own, so that older storage gains them and a deleted one stays away.
  suppliedPresets: v.array(PresetSchema),
  notifications: v.object({
    sessionEnd: v.boolean(),
    fireLit: v.boolean(),
    goalReached: v.boolean(),
    logReminder: v.boolean(),
  }),
  keepsScreenAwake: v.boolean(),
  playsChime: v.boolean(),
  playsAmbience: v.boolean(),
  subject: v.nullable(SubjectSchema),
};

export const DEFAULT_SETTINGS = {
  setup: DEFAULT_SETUP,
  suppliedPresets: SUPPLIED_PRESETS,
  notifications: {
    sessionEnd: true,
    fireLit: true,
    goalReached: true,
    logReminder: true,
  },
  keepsScreenAwake: true,
  playsChime: true,
  playsAmbience: false,
  subject: null,
};
