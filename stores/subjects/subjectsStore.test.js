import { MINUTE, DAY } from "../../rules/time/units";
import {
  createOnlinePhone,
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { settle } from "../../test/support/phone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

const EMAIL = "fox@example.com";
const at = tokyo("09:00");

// The stores of the app that was opened last.
function withSubjects(app) {
  return {
    ...app,
    ...require("./subjectsStore"),
    ...require("./presentSubject"),
  };
}

async function open(phone) {
  return withSubjects(await phone.open());
}

async function signedUp() {
  const { phone, app } = await signedUpPhone(EMAIL, {
    at,
    createBase: createRecordsPhone,
  });
  return { phone, app: withSubjects(app) };
}

async function secondDevice(phone) {
  const tablet = phone.anotherPhone();
  const other = await open(tablet);
  await other.signInAs(EMAIL);
  return { tablet, other };
}

async function subjectsOn(app) {
  await settle();
  return (await app.storedSessions()).map(({ subject }) => subject ?? null);
}

function monthly(count, subject) {
  return Array.from({ length: count }, (_, index) => {
    const start = at - (index + 1) * 31 * DAY;
    const end = start + 25 * MINUTE;
    return sessionOf({ start, end, subject, subjectEditedAt: start });
  });
}

test("the subject is remembered through a kill, and changes on the running session", async () => {
  const phone = createRecordsPhone({ at });
  let app = await open(phone);
  await app.chooseSubject("Maths");
  app = await open(phone);
  app.start();
  expect(await subjectsOn(app)).toEqual(["Maths"]);
  await app.chooseSubject("Art");
  app = await open(phone);
  expect(app.dial().phase).toBe("focus");
  expect(await subjectsOn(app)).toEqual(["Art"]);
});

test("a session that begins by itself inherits the subject, or takes one chosen in the rest", async () => {
  const phone = createRecordsPhone({ at });
  let app = await open(phone);
  await app.changeSetup({ startsRests: true, startsSessions: true });
  await app.chooseSubject("Maths");
  app.start();
  await settle();
  phone.kill();
  phone.jumpTo(tokyo("09:57"));
  app = await open(phone);
  await app.chooseSubject("Art");
  phone.kill();
  phone.jumpTo(tokyo("10:05"));
  app = await open(phone);
  expect((await subjectsOn(app)).sort()).toEqual(["Art", "Maths", "Maths"]);
});

test("a renaming that is killed after any write happens whole or not at all", async () => {
  const phone = createOnlinePhone({ at });
  let app = await open(phone);
  await app.saveSessions(monthly(8, "Maths"));
  await app.chooseSubject("Maths");
  const before = new Map(phone.disk);
  for (let writes = 0, isCut = true; isCut; writes++) {
    phone.disk = new Map(before);
    app = await open(phone);
    phone.writesLeft = writes;
    app.renameSubject("Maths", "Algebra");
    await settle();
    isCut = phone.writesLeft < 0;
    app = await open(phone);
    const name = writes === 0 ? "Maths" : "Algebra";
    expect(await subjectsOn(app)).toEqual(Array(8).fill(name));
    expect(app.presentSubject()).toBe(name);
  }
}, 60_000);

test("a new device has the account's subjects, unused and put away ones too", async () => {
  const { phone, app } = await signedUp();
  app.addSubjects(["Maths", "Latin"]);
  app.putSubjectAway("latin");
  await letSync();
  const { other } = await secondDevice(phone);
  expect(other.listedSubjects()).toEqual([
    { name: "Maths" },
    { name: "Latin", isPutAway: true },
  ]);
});

test("a renaming reaches another device's history, its chip, and what it recorded offline", async () => {
  const { phone, app } = await signedUp();
  await app.saveSessions(monthly(2, "Maths"));
  await letSync();
  const { tablet, other } = await secondDevice(phone);
  tablet.network.setUp(false);
  await other.chooseSubject("Maths");
  other.start();
  await phone.runUntil(Date.now() + MINUTE);
  other.finish();
  app.renameSubject("Maths", "Algebra");
  await letSync();
  tablet.network.setUp(true);
  await phone.runUntil(Date.now() + 5000);
  for (const device of [app, other])
    expect(await subjectsOn(device)).toEqual(Array(3).fill("Algebra"));
  expect(other.presentSubject()).toBe("Algebra");
});

test("putting the present subject away leaves none, and its sessions keep it", async () => {
  const app = await open(createRecordsPhone({ at }));
  await app.saveSessions(monthly(1, "Latin"));
  await app.chooseSubject("Latin");
  await app.putSubjectAway("Latin");
  app.start();
  expect(await subjectsOn(app)).toEqual([null, "Latin"]);
});

test("a restore takes the subject that was chosen later", async () => {
  const app = await open(createRecordsPhone({ at }));
  const [session] = monthly(1, "Maths");
  await app.saveSessions([session]);
  const older = await app.backUp();
  await app.changeSubjectOf(session, "Art");
  const newer = await app.backUp();
  await app.erase();
  for (const [backup, subject] of [
    [older, "Maths"],
    [newer, "Art"],
    [older, "Art"],
  ]) {
    await app.restore(backup);
    expect(await subjectsOn(app)).toEqual([subject]);
  }
});

test("in a camp, the subject is sent only with the member's own sessions and profile", async () => {
  const { phone, app } = await signedUp();
  await openCamp(app);
  app.chooseSubject(app.addSubjects(["Divorce papers"])[0]);
  app.start();
  await letSync();
  const routes = phone.network.log
    .filter((sent) => JSON.stringify(sent).includes("Divorce"))
    .map(({ route }) => route);
  expect(new Set(routes)).toEqual(
    new Set(["PATCH /me", "POST /sessions/sync"]),
  );
});

test("two devices that change the list apart keep each other's changes", async () => {
  const { phone, app } = await signedUp();
  app.addSubjects(["Maths", "Latin"]);
  await letSync();
  const { tablet, other } = await secondDevice(phone);
  tablet.network.setUp(false);
  for (const change of [
    () => app.putSubjectAway("Latin"),
    () => other.addSubjects(["Art"]),
    () => app.renameSubject("Maths", "Algebra"),
  ]) {
    change();
    await letSync();
  }
  tablet.network.setUp(true);
  await phone.runUntil(Date.now() + 5000);
  for (const device of [app, other]) {
    expect(device.listedSubjects()).toEqual([
      { name: "Latin", isPutAway: true },
      { name: "Art" },
      { name: "Algebra", formerNames: ["Maths"] },
    ]);
  }
});

test("a restore joins the backup's subjects with the phone's", async () => {
  const app = await open(createRecordsPhone({ at }));
  await app.putSubjectAway("Latin");
  const backup = await app.backUp();
  await app.erase();
  await letSync();
  app.addSubjects(["Art"]);
  const { result } = await app.restore(backup);
  expect(app.listedSubjects()).toEqual([
    { name: "Latin", isPutAway: true },
    { name: "Art" },
  ]);
  expect(result.profile.kept).not.toContain("subjectList");
});

test("a restore while signed in joins them on every device, once", async () => {
  const { phone, app } = await signedUp();
  app.addSubjects(["Art"]);
  await letSync();
  const other = await open(phone.anotherPhone());
  other.addSubjects(["Latin"]);
  const backup = await other.backUp();
  await other.erase();
  await other.signInAs(EMAIL);
  const { result } = await other.restore(backup);
  await letSync();
  expect(result.profile.taken).toEqual(["subjectList"]);
  for (const device of [app, other])
    expect(device.listedSubjects()).toEqual([
      { name: "Art" },
      { name: "Latin" },
    ]);
  expect((await other.restore(backup)).result.profile.taken).toEqual([]);
});

test("a restore keeps another account's subjects out of the one that is signed in", async () => {
  const { phone, app } = await signedUp();
  const other = await open(phone.anotherPhone());
  await other.signUpAs("moss@example.com");
  other.addSubjects(["Divorce papers"]);
  other.start();
  await letSync();
  const backup = await other.backUp();
  await other.erase();
  await other.signInAs(EMAIL);
  const { result } = await other.restore(backup);
  await letSync();
  expect(result.profile.kept).toContain("subjectList");
  for (const device of [app, other])
    expect(device.listedSubjects()).toEqual([]);
});

test("signing in keeps the subjects made on this phone, but not an earlier account's", async () => {
  const { phone, app } = await signedUp();
  app.addSubjects(["Maths"]);
  await letSync();
  const other = await open(phone.anotherPhone());
  await other.signUpAs("moss@example.com");
  other.addSubjects(["Divorce papers"]);
  await letSync();
  await other.signOut();
  await letSync();
  other.addSubjects(["Art"]);
  await other.signInAs(EMAIL);
  await letSync();
  for (const device of [app, other])
    expect(device.listedSubjects()).toEqual([
      { name: "Maths" },
      { name: "Art" },
    ]);
});
