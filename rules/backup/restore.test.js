import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { restoredSessions } from "./restore.js";

test("a session that was running in the backup doesn't count as an update", () => {
  const running = sessionOf({ start: tokyo("09:00") });
  const backup = { sessions: [running], exportedAt: tokyo("09:10") };
  expect(restoredSessions([running], backup, { now: tokyo("09:20") })).toEqual({
    added: [],
    updated: [],
    future: [],
  });
});
