// Android stops timers as the app leaves, and iOS suspends it soon after, so no time passes in these.
import { toIsoTime, MINUTE } from "../../rules/time/units";
import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

describe.each(["android", "ios"])("on %s", (os) => {
  let phone;
  let app;

  beforeEach(async () => {
    ({ phone, app } = await signedUpPhone("fern@example.com", {
      at: tokyo("12:00"),
      os,
    }));
    await openCamp(app);
  });

  async function lock() {
    phone.network.log.length = 0;
    if (os === "ios") await phone.setAppState("inactive");
    await phone.setAppState("background");
    return phone.network.log.filter(({ route }) => route.includes("presence"));
  }

  function startSession() {
    app.start();
    return { state: "focus", until: toIsoTime(Date.now() + 25 * MINUTE) };
  }

  test("locking right after Start tells the camp until when the session runs", async () => {
    const body = startSession();
    expect(await lock()).toMatchObject([{ route: "presence:update", body }]);
  });

  test("an idle member leaves", async () => {
    expect(await lock()).toMatchObject([{ body: { isLeaving: true } }]);
  });

  test("with the socket down, the last check-in goes as a request", async () => {
    const body = startSession();
    phone.network.setReachable(false);
    phone.network.setReachable(true);
    expect(await lock()).toMatchObject([{ route: "PUT /presence", body }]);
  });

  test("it isn't lost on a socket that Wi-Fi took with it", async () => {
    const body = startSession();
    await letSync();
    phone.network.switchTo("cellular");
    expect((await lock()).at(-1)).toMatchObject({ body });
  });
});
