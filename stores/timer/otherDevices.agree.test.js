import fc from "fast-check";

import { startOf } from "../../rules/sessions/session";
import { DAY, MINUTE, SECOND } from "../../rules/time/units";
import { devicesOfOneAccount, onAllAt } from "../../test/support/devices";
import { letSync } from "../../test/support/onlinePhone";
import { holds } from "../../test/support/properties";
import { tokyo } from "../../test/support/sessions";

const MOVES = {
  start: ({ app }) => app.start(),
  break: ({ app }) => app.takeBreak(),
  resume: ({ app }) => app.resume(),
  finish: ({ app }) => app.finish(),
  addMinutes: ({ app }) => app.addMinutes(),
  goOffline: ({ phone }) => phone.network.setUp(false),
  goOnline: ({ phone }) => phone.network.setUp(true),
  loseReply: ({ phone }) => phone.network.loseReply("POST /sessions/sync"),
};

const anyStep = fc.record({
  device: fc.nat(2),
  move: fc.constantFrom("start", "break", "goOffline", ...Object.keys(MOVES)),
  minutesLater: fc.constantFrom(1, 3, 11, 26),
});

async function viewOf({ app }, since) {
  const sessions = (await app.storedSessions())
    .filter((session) => startOf(session) >= since && !session.deletedAt)
    .map(({ id, plannedMinutes, events }) => [
      id,
      { plannedMinutes, events: events.map(({ kind, at }) => [kind, at]) },
    ]);
  return {
    sessions: Object.fromEntries(sessions),
    onDial: app.currentSession()?.id,
    minutes: app.today().minutes,
  };
}

test(
  "however taps, zeros and syncs interleave, all devices end the same",
  async () => {
    const devices = await devicesOfOneAccount(3);
    let morning = tokyo("09:00");

    async function syncAll() {
      devices.forEach(MOVES.goOnline);
      for (let round = 0; round < 3; round++) {
        for (const { app } of devices) await app.syncSessions().catch(() => {});
        await letSync();
      }
      devices.forEach(({ app }) => app.lookAtClock());
    }

    async function clearDials() {
      const [{ app }] = devices;
      while (app.currentSession()) {
        app.finish();
        await syncAll();
      }
      devices.forEach((device) => device.app.stopRest());
    }

    await holds(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(anyStep, { minLength: 8, maxLength: 14 }),
        async (isAutomatic, steps) => {
          morning += DAY;
          let now = morning;
          for (const { app } of devices)
            app.changeSetup({
              startsRests: isAutomatic,
              startsSessions: isAutomatic,
            });
          for (const { device, move, minutesLater } of steps) {
            now += minutesLater * MINUTE + 7 * SECOND;
            await onAllAt(devices, now, () => MOVES[move](devices[device]));
          }
          await syncAll();
          const [first, ...others] = await Promise.all(
            devices.map((device) => viewOf(device, morning)),
          );
          await clearDials();
          expect(others).toEqual([first, first]);
        },
      ),
      30,
    );
  },
  120 * SECOND,
);
