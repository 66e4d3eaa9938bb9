// Looks at the clock each time the digits change, and on leaving and returning.
import { isInForeground, onForegroundChange } from "../../device/appState";
import { useHistoryStore } from "../sessions/historyStore";
import { updateClock, useClockStore } from "../timer/clockStore";
import { currentDial } from "../timer/currentDial";
import { lookAtClock, useTimerStore } from "../timer/timerStore";

export function startTicker() {
  let timeout;

  function tick(options) {
    lookAtClock(options);
    planTick();
  }

  function planTick() {
    clearTimeout(timeout);
    timeout = setTimeout(() => tick(), currentDial().changesIn);
  }

  // The app's code may have loaded before it came forward, with nothing listening yet.
  useClockStore.setState({ isInForeground: isInForeground() });
  onForegroundChange((isSeen) => {
    updateClock({ rereadZone: true });
    useClockStore.setState({ isInForeground: isSeen });
    tick({ mustMark: !isSeen });
  });
  useHistoryStore.subscribe(planTick);
  useTimerStore.subscribe(planTick);
  tick();
}
