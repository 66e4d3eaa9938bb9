import * as v from "valibot";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MINUTE, SECOND } from "../time/units.js";
import { presenceUpdate } from "./ownPresence.js";
import { presenceOfCheckIn, PresenceSchema, toCheckIn } from "./presence.js";

const start = tokyo("09:00");
const session = {
  ...sessionOf({ start }),
  mode: "remaining",
  plannedMinutes: 1,
};

test.each([true, false])(
  "whenever a phone falls silent, its countdown is seen to stop at zero on the true minute (open: %s)",
  (isInForeground) => {
    for (let elapsed = 0; elapsed < MINUTE; elapsed += 137) {
      const now = start + elapsed;
      const update = presenceUpdate({
        session,
        appearMode: "always",
        todayFocusTime: 2 * MINUTE + elapsed,
        isInForeground,
        now,
      });
      const checkIn = toCheckIn(v.parse(PresenceSchema, update), now);
      const seenAt = (at) =>
        presenceOfCheckIn(checkIn, { timeZone: "Asia/Tokyo" }, at);
      expect(seenAt(start + MINUTE - 1)).toEqual({
        state: "focus",
        todayMinutes: 2.99,
      });
      expect(seenAt(start + 119 * SECOND)).toEqual({
        state: "idle",
        todayMinutes: 3,
      });
    }
  },
);
