import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { nightlyLogs } from "../../test/support/ownLogs";
import { sessionOf, tokyo } from "../../test/support/sessions";

const ROUTE = "GET /me/footprints";

/** A member with a camp log for each of `count` nights up to today. */
async function memberWith(count) {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  await openCamp(app);
  await app.saveSessions([
    sessionOf({ start: tokyo("09:00"), end: tokyo("10:00") }),
  ]);
  await app.addFirewood("Tonight");
  const { footprints } = phone.server.tables;
  const [tonight] = footprints;
  for (const { id, date } of nightlyLogs(count - 1, "2027-01-11"))
    footprints.push({ ...tonight, id, date, campDate: date, comment: date });
  return { phone, app };
}

async function finish(work) {
  await letSync();
  await work;
  return require("./diaryStore").useDiaryStore.getState();
}

const open = () => finish(require("./diaryStore").openDiary());
const goBack = (count) =>
  finish(require("./diaryStore").showEarlierNights(count));
const campKeys = (phone) =>
  [...phone.disk.keys()].filter((key) => key.includes("camp-logs"));

test("camps and the meadow join, in whole months, fetched only as far as they are read", async () => {
  const { phone } = await memberWith(200);
  await require("./soloLogs").storeSoloLogs(
    nightlyLogs(1, "2027-01-11", { id: "solo", comment: "Alone" }),
  );
  const { logs, hasEarlier } = await open();
  expect(logs.slice(0, 3).map(({ comment }) => comment)).toEqual([
    "Tonight",
    "2027-01-11",
    "Alone",
  ]);
  expect([logs.at(-1).date, hasEarlier]).toEqual(["2026-12-01", true]);
  expect(phone.network.sentTo(ROUTE)).toHaveLength(3);
  expect((await goBack()).logs.at(-1).date).toBe("2026-11-01");
  const all = await goBack(Infinity);
  expect([all.logs.length, all.hasEarlier]).toEqual([201, false]);
});

test("what was loaded is read offline, and a line that the server lost goes", async () => {
  const { phone } = await memberWith(13);
  await open();
  phone.network.setReachable(false);
  await phone.open();
  const offline = await open();
  expect([offline.logs.length, offline.fetchError.code]).toEqual([
    13,
    "offline",
  ]);
  phone.server.tables.footprints.pop();
  phone.network.setReachable(true);
  expect((await open()).logs).toHaveLength(12);
});

test("the account's part leaves with it, and the meadow's stays", async () => {
  const { phone, app } = await memberWith(3);
  await require("./soloLogs").storeSoloLogs(nightlyLogs(1, "2026-05-01"));
  await open();
  const copy = campKeys(phone).map((key) => [key, phone.disk.get(key)]);
  expect(copy).toHaveLength(1);
  await finish(app.signOut());
  expect(campKeys(phone)).toEqual([]);
  expect((await open()).logs).toMatchObject([{ date: "2026-05-01" }]);

  // As a kill just after signing out leaves it.
  phone.disk.set(...copy[0]);
  await phone.open();
  expect(campKeys(phone)).toEqual([]);
});
