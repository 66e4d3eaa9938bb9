import { useEffect } from "react";

import { pause } from "../../device/pause";
import { showTimeInTab } from "../../device/tabTitle";
import { SECOND } from "../../rules/time/units";
import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useActivityStore } from "../../stores/presence/activityStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { currentDial } from "../../stores/timer/currentDial";
import {
  lookAtClock,
  resume,
  start,
  takeBreak,
} from "../../stores/timer/timerStore";
import { formatDigits } from "../../utils/format";
import { ranOutAt } from "../shared/useRanOutAt";

const PHASE_WORDS = { focus: "Focusing", break: "Break", rest: "Rest" };
const SPACE_ACTIONS = { focus: takeBreak, break: resume, breakOver: resume };
const USES_SPACE =
  "input, textarea, select, button, [role=button], [role=switch], [role=radio], [role=slider]";

function isDialInSight() {
  return (
    useClockStore.getState().isInForeground &&
    document.hasFocus() &&
    !useNavigationStore.getState().isPageOpen
  );
}

// Each new title makes the browser redraw its own window, so it counts only in the dial's stead.
function showTime() {
  const { phase, seconds } = currentDial();
  if (phase === "breakOver") return showTimeInTab("Break is over");
  const word = PHASE_WORDS[phase];
  if (!word) return showTimeInTab(null);
  showTimeInTab(isDialInSight() ? word : `${formatDigits(seconds)} ${word}`);
}

// The ticker's own timers slow to one a minute in a hidden tab.
async function tickWhileHidden(signal) {
  while (!signal.aborted) {
    await pause(currentDial().changesIn);
    if (!signal.aborted && currentDial().phase in PHASE_WORDS) lookAtClock();
  }
}

function followHiding() {
  let hiding;
  function follow({ isInForeground }, last) {
    if (isInForeground === last?.isInForeground) return;
    hiding?.abort();
    hiding = new AbortController();
    if (!isInForeground) tickWhileHidden(hiding.signal);
  }
  follow(useClockStore.getState());
  const stop = useClockStore.subscribe(follow);
  return () => {
    stop();
    hiding.abort();
  };
}

function isSceneCovered() {
  return (
    document.querySelector("[aria-modal]") ||
    selectIsSceneCovered(useNavigationStore.getState())
  );
}

// At zero Break turns into Start again by itself, and a hand on its way can't stop in time.
function hasJustRunOut() {
  const zero = ranOutAt();
  return zero !== null && Math.abs(Date.now() - zero) < SECOND;
}

// A button with the focus is pressed as Enter goes down, or as Space comes up.
function guardButtons(event) {
  const isPress = event.key === (event.type === "keyup" ? " " : "Enter");
  if (isPress && hasJustRunOut() && !isSceneCovered()) event.preventDefault();
}

function pressMainControl(event) {
  const { key, ctrlKey, metaKey, altKey, shiftKey, repeat, target } = event;
  if (key !== " " || ctrlKey || metaKey || altKey || shiftKey) return;
  if (target.closest(USES_SPACE) || isSceneCovered()) return;
  event.preventDefault();
  if (repeat || hasJustRunOut()) return;
  (SPACE_ACTIONS[currentDial().phase] ?? start)();
}

/** Keeps the time in the tab's title, and lets Space start, break and resume. */
export function useDesk() {
  useEffect(() => {
    const watching = new AbortController();
    const { signal } = watching;
    for (const store of [useClockStore, useActivityStore])
      signal.addEventListener("abort", store.subscribe(showTime));
    addEventListener("keydown", pressMainControl, { signal });
    for (const type of ["keydown", "keyup"])
      addEventListener(type, guardButtons, { signal, capture: true });
    showTime();
    return () => watching.abort();
  }, []);

  useEffect(() => followHiding(), []);
}
