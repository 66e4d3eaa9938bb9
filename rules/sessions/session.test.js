import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { endOf, settledAtZero, withEnd } from "./session.js";
import { mergeVersions } from "./sessionMerge.js";

const countdown = sessionOf({ start: tokyo("09:00"), plannedMinutes: 25 });
const at = (time) => ({ now: tokyo(time), newId: () => `made-at-${time}` });

test("a countdown's own finish is dated at zero, so an edit made since on another phone wins", () => {
  const edited = withEnd(countdown, tokyo("09:10"), at("10:00"));
  const foundLater = settledAtZero(countdown, at("15:00"));
  expect(foundLater.updatedAt).toBe(tokyo("09:25"));
  expect(endOf(mergeVersions(foundLater, edited))).toBe(tokyo("09:10"));
});
