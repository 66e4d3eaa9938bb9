// Looks at the clock each time the digits change, and on leaving and returning.
import { onForegroundChange } from "../../device/appState";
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

  onForegroundChange((isInForeground) => {
    updateClock({ rereadZone: true });
    useClockStore.setState({ isInForeground });
    tick({ mustMark: !isInForeground });
  });
  useHistoryStore.subscribe(planTick);
  useTimerStore.subscribe(planTick);
  tick();
}
