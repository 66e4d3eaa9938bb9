// Android's Intl knows only the system's zones, and older phones lack some.
import { DAY } from "../../rules/time/units";
import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

const { DateTimeFormat } = Intl;

function refuseZones(names) {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (names.includes(options?.timeZone))
      throw new RangeError("Invalid timezone name!");
    return new DateTimeFormat(locale, options);
  });
}

/** An account whose camp and session are Kyiv's, signed in on an older phone. */
async function olderPhone(unknownNames) {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("18:00"),
    timeZone: "Europe/Kyiv",
  });
  await openCamp(app);
  const session = {
    ...sessionOf({ start: tokyo("16:00"), end: tokyo("17:00") }),
    timeZone: "Europe/Kyiv",
  };
  await app.saveSessions([session]);
  expect(await app.addFirewood("Done")).toBe(true);
  refuseZones(unknownNames);
  const older = phone.anotherPhone({ timeZone: "Europe/Helsinki" });
  await (await older.open()).signInAs("fern@example.com");
  return { older, session };
}

afterEach(() => jest.restoreAllMocks());

describe.each([[["Europe/Kyiv"]], [["Europe/Kyiv", "Europe/Kiev"]]])(
  "a phone that lacks %j",
  (names) => {
    test("keeps a session synced from there", async () => {
      const { older, session } = await olderPhone(names);
      const app = await older.open();
      expect(await app.storedSessions()).toMatchObject([
        { id: session.id, timeZone: "Europe/Kyiv" },
      ]);
      expect(app.today().minutes).toBe(60);
    });

    test("shows the fire offline in a camp there, and lets it go out", async () => {
      const { older } = await olderPhone(names);
      older.network.setUp(false);
      const app = await older.open();
      await letSync();
      expect(app.useAccountStore.getState().camp.timeZone).toBe("Europe/Kyiv");
      const { act, renderHook } = require("@testing-library/react-native/pure");
      const { result, unmount } = renderHook(
        require("../../hooks/shared/useFire").useFire,
      );
      expect(result.current.fire.logCount).toBe(1);
      older.jumpTo(tokyo("18:00") + DAY);
      act(() => app.lookAtClock());
      expect(result.current.fire.logCount).toBe(0);
      unmount();
    });
  },
);
