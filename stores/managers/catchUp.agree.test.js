import fc from "fast-check";

import { PROFILE_FIELD_NAMES } from "../../rules/account/profile";
import { endOf, isFinished, startOf } from "../../rules/sessions/session";
import { DAY, HOUR, MINUTE, SECOND } from "../../rules/time/units";
import { EMAIL } from "../../test/support/devices";
import { manyEntries, togglCsv } from "../../test/support/imports";
import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { holds } from "../../test/support/properties";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

const NOON = tokyo("12:00");
const SUBJECTS = ["Maths", "Art", "Project 0", "Latin"];
const LOSABLE = [
  "POST /sessions/sync",
  "PATCH /me",
  "GET /me",
  "POST /firewood",
  "PUT /firewood/:id/spark",
  "GET /camps/:id/footprints",
];
const pick = (choices, n) => choices[n % choices.length];

async function recordsOf(app) {
  const sessions = await app.storedSessions();
  return sessions
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => startOf(a) - startOf(b) || a.id.localeCompare(b.id));
}

function onASession(act) {
  return async ({ app }, n) => {
    const session = pick((await recordsOf(app)).filter(isFinished), n);
    if (session) await act(app, session, n);
  };
}

function onASubject(act) {
  return ({ app }, n) => {
    const entry = pick(app.listedSubjects(), n);
    return entry && act(app, entry.name, n);
  };
}

async function open(phone) {
  return { ...(await phone.open()), ...require("../subjects/subjectsStore") };
}

const MOVES = {
  start: ({ app }) => app.start(),
  break: ({ app }) => app.takeBreak(),
  finish: ({ app }) => app.finish(),
  rest: ({ app }) => app.currentSession() || app.startRest(),
  goal: ({ app }, n) => app.editProfile({ goalMinutes: 10 + n }),
  bio: ({ app }, n) => app.editProfile({ bio: `Bio ${n % 2}` }),
  addSubject: ({ app }, n) =>
    app.chooseSubject(app.addSubjects([pick(SUBJECTS, n)])[0]),
  rename: onASubject((app, name, n) =>
    app.renameSubject(name, pick(SUBJECTS, n)),
  ),
  putAway: onASubject((app, name) => app.putSubjectAway(name)),
  add({ app }, n) {
    const start = NOON - (n + 1) * HOUR;
    return app.addSession({ start, end: start + 30 * MINUTE }, null);
  },
  edit: onASession((app, session, n) =>
    app.changeTimes(session, { start: startOf(session) - (n + 1) * MINUTE }),
  ),
  label: onASession((app, session, n) =>
    app.changeSubjectOf(session, app.addSubjects([pick(SUBJECTS, n)])[0]),
  ),
  delete: onASession((app, session) => app.deleteSession(session)),
  undo: ({ app }) => app.undoChange(),
  import: ({ app }, n) =>
    app.importFile(togglCsv(manyEntries(1 + (n % 3), NOON - DAY))),
  undoImport: ({ app }) =>
    app.useImportsStore.getState().latest && app.undoImport(),
  log: ({ app }, n) => void app.addFirewood(`Log ${n}`),
  spark: ({ app }, n, footprint) => app.toggleSpark(footprint.id),
  goOffline: ({ phone }) => phone.network.setUp(false),
  deadWifi: ({ phone }) => phone.network.setReachable(false),
  goOnline({ phone }) {
    phone.network.setReachable(true);
    phone.network.setUp(true);
  },
  loseReply: ({ phone }, n) => phone.network.loseReply(pick(LOSABLE, n)),
  delayReply: ({ phone }, n) =>
    void setTimeout(phone.network.holdReply(pick(LOSABLE, n)), 8 * SECOND),
  async restart(device) {
    device.app = await open(device.phone);
  },
};

const anyStep = fc.record({
  device: fc.nat(1),
  move: fc.constantFrom(
    "add",
    "goal",
    "spark",
    "delayReply",
    "deadWifi",
    "goOnline",
    ...Object.keys(MOVES),
  ),
  n: fc.nat(5),
});

async function twoDevicesAndACampmate() {
  jest.clearAllTimers();
  const moss = await signedUpPhone("moss@example.com", {
    at: NOON,
    createBase: createRecordsPhone,
  });
  const camp = await openCamp(moss.app);
  await moss.app.addSession({ start: NOON - 2 * HOUR, end: NOON }, null);
  await moss.app.addFirewood("Done");
  const devices = [];
  for (const enter of ["signUpAs", "signInAs"]) {
    const phone = moss.phone.anotherPhone();
    const app = await open(phone);
    await app[enter](EMAIL);
    devices.push({ phone, app });
  }
  await devices[0].app.joinCamp(camp.id);
  await letSync();
  return { devices, moss: moss.app };
}

const commentsOn = (app) =>
  app.useFireStore.getState().footprints.map(({ comment }) => comment);

async function viewOf({ app }, footprint) {
  const profile = app.useProfileStore.getState();
  return {
    sessions: (await recordsOf(app)).map((session) => ({
      times: [startOf(session), endOf(session)],
      subject: session.subject ?? null,
      origin: session.origin ?? null,
      isSent: Boolean(session.syncedAt),
    })),
    profile: PROFILE_FIELD_NAMES.map((name) => profile[name]),
    unsent: profile.unsentFields,
    onDial: app.currentSession()?.id,
    minutes: app.today().minutes,
    log: app.useMemberStore.getState().lastFootprint?.comment,
    comments: commentsOn(app),
    isSparked: app.isSparked(footprint.id),
  };
}

test(
  "whatever two devices do while apart, they agree by themselves once back online",
  () =>
    holds(
      fc.asyncProperty(
        fc.array(anyStep, { minLength: 15, maxLength: 25 }),
        async (steps) => {
          const { devices, moss } = await twoDevicesAndACampmate();
          const footprint = moss.useMemberStore.getState().lastFootprint;
          for (const { device, move, n } of steps) {
            await MOVES[move](devices[device], n, footprint);
            await jest.advanceTimersByTimeAsync(n % 2 ? 100 : 2 * SECOND);
          }
          devices.forEach(MOVES.goOnline);
          await jest.advanceTimersByTimeAsync(70 * SECOND);
          const [one, other] = await Promise.all(
            devices.map((device) => viewOf(device, footprint)),
          );
          expect(other).toEqual(one);
          expect(one.unsent).toEqual([]);
          expect(commentsOn(moss)).toEqual(one.comments);
          const seen =
            moss.usePresenceStore.getState().members[
              devices[0].app.currentAccountId()
            ];
          expect(seen.state === "focus").toBe(
            devices[0].app.dial().phase === "focus",
          );
        },
      ),
      10,
    ),
  120 * SECOND,
);
