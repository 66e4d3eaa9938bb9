// The settings that stay on this phone. Storage, edit times, backups and
// restoring all follow these two objects.
import * as v from "valibot";

import { DEFAULT_SETUP, SetupSchema } from "../timer/timerSetup.js";

export const SETTINGS_ENTRIES = {
  setup: SetupSchema,
  notifications: v.object({
    sessionEnd: v.boolean(),
    fireLit: v.boolean(),
    goalReached: v.boolean(),
  }),
  keepsScreenAwake: v.boolean(),
};

export const DEFAULT_SETTINGS = {
  setup: DEFAULT_SETUP,
  notifications: { sessionEnd: true, fireLit: true, goalReached: true },
  keepsScreenAwake: true,
};
