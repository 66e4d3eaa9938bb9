// Looks at the clock each time the digits change, and on leaving and returning.
import { onForegroundChange } from "../device/appState";
import { steadyNow } from "../device/clock";
import { readDial } from "../rules/dial";
import { settledAtZero } from "../rules/session";
import { afterClockCheck } from "../rules/sessionClock";
import { readClock, useClockStore } from "./clockStore";
import { useHistoryStore } from "./historyStore";
import { usePreferencesStore } from "./preferencesStore";
import { editOpenSession, openSession, useTimerStore } from "./timerStore";

/** The dial as of the clock's last reading. */
export function currentDial() {
  return readDial({
    session: openSession(),
    restEndsAt: useTimerStore.getState().restEndsAt,
    setup: usePreferencesStore.getState().setup,
    now: useClockStore.getState().now,
  });
}

/** Starts ticking; returns a function that stops it. */
export function startTicker() {
  let timeout;
  let lastLook = null;

  function tick({ isLeaving = false } = {}) {
    const look = {
      wall: Date.now(),
      steady: steadyNow(),
      sessionId: openSession()?.id,
    };
    const wasWatching = lastLook && lastLook.sessionId === look.sessionId;
    const lag = wasWatching
      ? look.steady - lastLook.steady - (look.wall - lastLook.wall)
      : 0;
    // The steady clock may pause in the background, so it vouches only for time in front.
    lastLook = useClockStore.getState().isInForeground ? look : null;

    if (look.sessionId) {
      editOpenSession((session, moment) =>
        settledAtZero(
          afterClockCheck(session, {
            now: moment.now,
            lag,
            mustMark: isLeaving,
          }),
          moment,
        ),
      );
    } else {
      readClock();
    }
    planTick();
  }

  function planTick() {
    clearTimeout(timeout);
    timeout = setTimeout(() => tick(), currentDial().changesIn);
  }

  const stops = [
    onForegroundChange((isInForeground) => {
      readClock({ rereadZone: true });
      useClockStore.setState({ isInForeground });
      tick({ isLeaving: !isInForeground });
    }),
    useHistoryStore.subscribe(planTick),
    useTimerStore.subscribe(planTick),
    () => clearTimeout(timeout),
  ];
  tick();
  return () => stops.forEach((stop) => stop());
}
