import * as v from "valibot";

import { fieldsDocument } from "./fieldsDocument.js";

const Numbers = v.record(v.string(), v.number());

/**
 * What the meadow remembers: the days of rules/growth/meadowDays.js, the goals
 * and account that they were `countedUnder`, and their counts. `seenNights`
 * says, for the meadow and each camp, up to when its arrivals have been seen.
 */
export const GROWTH = fieldsDocument(
  "growth",
  {
    // The nights that version 1.1.0 counted, without their goals.
    goalDays: Numbers,
    nightsByGoal: v.record(v.string(), Numbers),
    focusDays: Numbers,
    countedUnder: v.string(),
    nights: v.number(),
    mossDays: v.number(),
    seenNights: Numbers,
  },
  {
    goalDays: {},
    nightsByGoal: {},
    focusDays: {},
    countedUnder: "",
    nights: 0,
    mossDays: 0,
    seenNights: {},
  },
);
