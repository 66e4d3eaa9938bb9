import * as v from "valibot";

import { DayEndSchema } from "../account/profile.js";
import { Refusal } from "../api/refusals.js";
import {
  DateSchema,
  IdSchema,
  InstantSchema,
  NOT_A_LIST,
  TimeZoneSchema,
} from "../input/fields.js";
import { textSchema } from "../input/text.js";
import { focusOnDate } from "../records/days.js";
import { CLOCK_TOLERANCE } from "../sessions/sessionSync.js";
import { vouchedFor } from "../sessions/unheard.js";
import { dayAt } from "../time/memberDay.js";
import { wholeMinutes } from "../time/units.js";

export const COMMENT_LIMITS = { min: 1, max: 40 };
/** How many of the caller's own dates the footprints route lists. */
export const MOST_OWN_DATES = 60;

export const CommentSchema = textSchema("Comment", COMMENT_LIMITS);

export const FirewoodSchema = v.object({
  comment: CommentSchema,
  timeZone: v.nullish(TimeZoneSchema),
  // Older apps send none, and their days end at midnight whatever the account says.
  dayEndHour: v.nullish(DayEndSchema),
  id: v.nullish(IdSchema),
  sentAt: v.nullish(InstantSchema),
  runningIds: v.nullish(
    v.pipe(
      v.array(IdSchema, NOT_A_LIST),
      v.maxLength(100, "At most 100 sessions"),
    ),
  ),
});

export const FootprintsQuerySchema = v.object({
  date: v.optional(v.union([v.literal(""), DateSchema], "Must be a date")),
  include: v.optional(v.literal("lastNight", "Must be lastNight")),
});

/** Whether the log of this date is spent. Neither travelling west nor a later day's end gives a date twice. */
export function hasAddedLog(lastLogDate, today) {
  return Boolean(lastLogDate) && lastLogDate >= today;
}

/**
 * What a member's log records, { date, minutesThatDay, goalMinutes }, or a
 * thrown refusal. Sessions without a zone are dated in `timeZone`, and
 * `runningIds` are the open ones that the member vouches for.
 */
export function decideLog({
  sessions,
  goalMinutes,
  lastLogDate,
  timeZone,
  dayEndHour,
  sentAt,
  runningIds,
  now,
}) {
  const date = dayAt(now, { timeZone, dayEndHour });
  if (hasAddedLog(lastLogDate, date)) throw new Refusal("already_added");
  const zoned = sessions.map((session) => ({
    ...session,
    timeZone: session.timeZone ?? timeZone,
  }));
  // A running session began on the phone's clock, so it is read on that clock too.
  const isPlausible = sentAt && Math.abs(sentAt - now) <= CLOCK_TOLERANCE;
  const minutesThatDay = wholeMinutes(
    focusOnDate(
      vouchedFor(zoned, runningIds),
      date,
      isPlausible ? sentAt : now,
    ),
  );
  if (minutesThatDay < goalMinutes) {
    throw new Refusal("daytime", { minutesLeft: goalMinutes - minutesThatDay });
  }
  return { date, minutesThatDay, goalMinutes };
}
