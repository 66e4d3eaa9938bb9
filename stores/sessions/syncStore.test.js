import { MINUTE, SECOND } from "../../rules/time/units";
import { letSync, signedUpPhone } from "../../test/support/onlinePhone";
import { settle } from "../../test/support/phone";
import { longHistory, sessionOf, tokyo } from "../../test/support/sessions";

const SYNC = "POST /sessions/sync";
const TIMEOUT = 15 * SECOND;
const FERN = "fern@example.com";
const MOSS = "moss@example.com";

const fernsPhone = () => signedUpPhone(FERN, { at: tokyo("12:00") });
const idsOf = (sessions) => sessions.map(({ id }) => id).sort();

function sessionOn(date, fields) {
  const [start, end] = ["09:00", "09:25"].map((at) => tokyo(`${date}T${at}`));
  return sessionOf({ start, end, ...fields });
}

async function record(app, ...sessions) {
  await app.saveSessions(sessions);
  await letSync();
}

test("a session is sent once, and an idle phone sends no more", async () => {
  const { phone, app } = await fernsPhone();
  const session = sessionOn("2027-01-12");
  phone.network.log.length = 0;
  await record(app, session);
  await phone.runUntil(Date.now() + MINUTE);
  expect(phone.network.sentTo(SYNC)).toHaveLength(1);
  expect(phone.uploadedIds()).toEqual([session.id]);
});

test("a session that the server refuses isn't sent again and again", async () => {
  const { phone, app } = await fernsPhone();
  const [ahead, good] = ["2027-01-13", "2027-01-12"].map((date) =>
    sessionOn(date),
  );
  await record(app, ahead, good);
  await phone.runUntil(Date.now() + MINUTE);
  expect(
    phone.network.sentTo(SYNC).filter(({ body }) => body.sessions.length > 0)
      .length,
  ).toBeLessThanOrEqual(2);
  expect(phone.server.sessionIdsOf(FERN)).toEqual([good.id]);
  expect(app.useSyncStore.getState().rejected).toMatchObject([
    { id: ahead.id, error: "in_future" },
  ]);
});

test("another account's sessions are never sent, and those of no account are adopted", async () => {
  const { phone, app } = await fernsPhone();
  const ferns = sessionOn("2027-01-12", { userId: app.currentAccountId() });
  const nobodys = sessionOn("2027-01-11");
  phone.network.setUp(false);
  await record(app, ferns);
  await app.signOut();
  await record(app, nobodys);
  phone.network.setUp(true);
  await app.signUpAs(MOSS);
  expect(phone.uploadedIds()).toEqual([nobodys.id]);

  await app.signOut();
  await app.signInAs(FERN);
  expect(phone.server.sessionIdsOf(FERN)).toEqual([ferns.id]);
});

test("a session whose reply was lost stays with the account that it was sent to", async () => {
  const { phone, app } = await fernsPhone();
  const session = sessionOn("2027-01-12");
  phone.network.loseReply(SYNC);
  await app.saveSessions([session]);
  await expect(app.syncChanges()).rejects.toMatchObject({ code: "offline" });
  phone.network.setUp(false);
  await app.signOut();
  phone.network.setUp(true);
  await app.signUpAs(MOSS);
  expect(phone.uploadedIds()).toEqual([session.id]);
});

test("a failed upload is tried again unasked, and shown once it keeps failing", async () => {
  const { phone, app } = await fernsPhone();
  const keepsFailing = () =>
    app.selectKeepsFailing(app.useSyncStore.getState());
  const session = sessionOn("2027-01-12");
  phone.network.setReachable(false);
  await record(app, session);
  expect(keepsFailing()).toBe(false);
  await phone.runUntil(Date.now() + MINUTE);
  expect(keepsFailing()).toBe(true);
  expect(app.useSyncStore.getState().waitingCount).toBe(1);
  phone.network.setReachable(true);
  await phone.runUntil(Date.now() + MINUTE);
  expect(phone.uploadedIds()).toEqual([session.id]);
  expect(keepsFailing()).toBe(false);
});

test("a server restored from an older backup is sent its lost sessions again", async () => {
  const { phone, app } = await fernsPhone();
  const backup = phone.server.backUp();
  const session = sessionOn("2027-01-12");
  await record(app, session);
  phone.kill();
  phone.server.restore(backup);
  await phone.open();
  await letSync();
  expect(phone.uploadedIds()).toEqual([session.id, session.id]);
  expect(phone.server.sessionIdsOf(FERN)).toEqual([session.id]);
});

test("a second device gets every page of the history and each later change, and sends none back", async () => {
  const { phone, app } = await fernsPhone();
  await record(app, ...longHistory(520, tokyo("00:00")));
  const tablet = phone.anotherPhone();
  const onTablet = await tablet.open();
  await onTablet.signInAs(FERN);
  expect(await onTablet.storedSessions()).toHaveLength(520);

  await record(app, sessionOn("2027-01-12"));
  expect(onTablet.today().minutes).toBe(25);
  expect(tablet.uploadedIds()).toEqual([]);
});

test("a kill at any write of a sync loses nothing, and the next sync completes it", async () => {
  const { phone: laptop, app: onLaptop } = await fernsPhone();
  const phone = laptop.anotherPhone();
  const first = await phone.open();
  await first.signInAs(FERN);
  phone.network.setUp(false);
  const own = sessionOn("2027-01-12");
  const elsewhere = ["2026-11-03", "2026-12-03", "2027-01-03"].map((date) =>
    sessionOn(date),
  );
  await record(first, own);
  await record(onLaptop, ...elsewhere);
  laptop.kill();
  const [disk, backup] = [new Map(phone.disk), phone.server.backUp()];

  let writes = 0;
  for (let wasCutShort = true; wasCutShort; writes++) {
    phone.kill();
    phone.network.setUp(false);
    phone.disk = new Map(disk);
    phone.server.restore(backup);
    await phone.open();
    phone.writesLeft = writes;
    phone.network.setUp(true);
    await settle();
    wasCutShort = phone.writesLeft < 0;

    const again = await phone.open();
    await letSync();
    const stored = await again.storedSessions();
    expect(idsOf(stored)).toEqual(idsOf([own, ...elsewhere]));
    expect(phone.server.sessionIdsOf(FERN).sort()).toEqual(idsOf(stored));
    for (const { syncedAt, userId } of stored) {
      expect(syncedAt).not.toBeNull();
      expect(userId).toBe(again.currentAccountId());
    }
    expect(again.useStorageStore.getState().hasSetAsideData).toBe(false);
  }
  expect(writes).toBeGreaterThan(10);
});

// Makes each sync take as long as its bytes need, and time out as httpTransport does.
function slowDown(server, bytesPerSecond) {
  const { send } = server;
  const timeFor = (value) =>
    (JSON.stringify(value).length / bytesPerSecond) * SECOND;
  const wait = (time) => new Promise((resolve) => setTimeout(resolve, time));
  server.send = async (route, request) => {
    if (route !== SYNC) return send(route, request);
    const up = timeFor(request.body);
    const reply = up < TIMEOUT ? await send(route, request) : {};
    const took = up + timeFor(reply);
    await wait(Math.min(took, TIMEOUT));
    if (took >= TIMEOUT) throw new Error("timeout");
    return reply;
  };
}

test.each([128, 24])(
  "at %i kbit/s a long history goes up, and comes down on another phone",
  async (kilobits) => {
    const { phone, app } = await fernsPhone();
    slowDown(phone.server, (kilobits * 1000) / 8);
    await record(app, ...longHistory(600, tokyo("00:00")));
    await jest.advanceTimersByTimeAsync(8 * MINUTE);
    expect(phone.server.sessionIdsOf(FERN)).toHaveLength(600);

    const onTablet = await phone.anotherPhone().open();
    await onTablet.signInAs(FERN);
    await jest.advanceTimersByTimeAsync(4 * MINUTE);
    expect(await onTablet.storedSessions()).toHaveLength(600);
  },
  30 * SECOND,
);

test("today's sessions are sent while old history is still on its way", async () => {
  const { phone, app } = await fernsPhone();
  phone.network.holdReply(SYNC);
  await record(app, ...longHistory(200, tokyo("2026-12-01T00:00")));
  const todays = sessionOn("2027-01-12");
  await record(app, todays);
  phone.network.log.length = 0;
  await app.syncToday();
  expect(phone.uploadedIds()).toEqual([todays.id]);
});
