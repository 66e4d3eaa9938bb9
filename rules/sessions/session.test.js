import { sessionOf, tokyo } from "../../test/support/sessions.js";
import {
  endOf,
  MOST_EVENTS,
  settledAtZero,
  withEnd,
  withEvent,
} from "./session.js";
import { mergeVersions } from "./sessionMerge.js";

const countdown = sessionOf({ start: tokyo("09:00"), plannedMinutes: 25 });
const at = (time) => ({ now: tokyo(time), newId: () => `made-at-${time}` });

test("a countdown's own finish is dated at zero, so an edit made since on another phone wins", () => {
  const edited = withEnd(countdown, tokyo("09:10"), at("10:00"));
  const foundLater = settledAtZero(countdown, at("15:00"));
  expect(foundLater.updatedAt).toBe(tokyo("09:25"));
  expect(endOf(mergeVersions(foundLater, edited))).toBe(tokyo("09:10"));
});

test("an edit made on a clock that is behind still outranks what it edits", () => {
  const first = withEnd(countdown, tokyo("09:20"), at("12:00"));
  const second = withEnd(first, tokyo("09:10"), at("11:00"));
  expect(endOf(mergeVersions(first, second))).toBe(tokyo("09:10"));
});

test("breaks stop in time for the finish to fit what the server accepts", () => {
  let session = countdown;
  for (let round = 0; round < MOST_EVENTS; round++) {
    for (const kind of ["breakStart", "breakEnd"])
      session = withEvent(session, kind, at("09:05"));
  }
  expect(withEvent(session, "finish", at("09:06")).events).toHaveLength(
    MOST_EVENTS,
  );
});
