import * as v from "valibot";

import { Refusal } from "../api/refusals.js";
import { IdSchema } from "../input/fields.js";
import { textSchema } from "../input/text.js";

export const REPORT_REASONS = ["spam", "abuse", "other"];
export const NOTE_LIMITS = { max: 200, isMultiline: true };
const MOST_REPORTS_A_DAY = 20;

const TEXT_FIELDS = {
  profile: ["displayName", "bio", "earlierNames"],
  firewood: ["comment"],
  camp: ["name", "purpose", "description"],
};

/** Reads a report. `targetId` comes out as the id of the profile, footprint or camp. */
export const ReportSchema = v.pipe(
  v.object({
    id: v.nullish(IdSchema),
    targetUserId: v.nullish(IdSchema),
    targetType: v.picklist(
      Object.keys(TEXT_FIELDS),
      "Must be profile, firewood or camp",
    ),
    targetId: v.nullish(IdSchema),
    reason: v.picklist(REPORT_REASONS, "Must be spam, abuse or other"),
    note: v.nullish(textSchema("Note", NOTE_LIMITS), ""),
  }),
  v.transform(({ targetUserId, ...report }) => ({
    ...report,
    targetId:
      (report.targetType === "profile" && targetUserId) || report.targetId,
  })),
  v.forward(
    v.check(({ targetId }) => Boolean(targetId), "Is missing"),
    ["targetId"],
  ),
);

/** Refuses once the reports of the member's own day are spent. */
export function requireMayReport(reportsToday) {
  if (reportsToday >= MOST_REPORTS_A_DAY) throw new Refusal("too_many_reports");
}

/** The copy that a report keeps of a profile, footprint or camp. */
export function reportedText(targetType, target) {
  const texts = TEXT_FIELDS[targetType].map((field) => target[field]);
  return texts.filter(Boolean).join("\n");
}
