import { useEffect } from "react";

import { pause } from "../../device/pause";
import { showTimeInTab } from "../../device/tabTitle";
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

const PHASE_WORDS = { focus: "Focusing", break: "Break", rest: "Rest" };
const SPACE_ACTIONS = { focus: takeBreak, break: resume, breakOver: resume };
const USES_SPACE =
  "input, textarea, select, button, [role=button], [role=switch], [role=radio], [role=slider]";

function showTime() {
  const { phase, seconds } = currentDial();
  if (phase === "breakOver") return showTimeInTab("Break is over");
  const word = PHASE_WORDS[phase];
  showTimeInTab(word ? `${formatDigits(seconds)} ${word}` : null);
}

// The ticker's own timers slow to one a minute in a hidden tab.
async function tickWhileHidden(signal) {
  const isHidden = () => !useClockStore.getState().isInForeground;
  while (!signal.aborted) {
    await pause(currentDial().changesIn);
    if (isHidden() && currentDial().phase in PHASE_WORDS) lookAtClock();
  }
}

function pressMainControl(event) {
  const { key, ctrlKey, metaKey, altKey, shiftKey, repeat, target } = event;
  if (key !== " " || ctrlKey || metaKey || altKey || shiftKey) return;
  const isTaken =
    target.closest(USES_SPACE) ||
    document.querySelector("[aria-modal]") ||
    selectIsSceneCovered(useNavigationStore.getState());
  if (isTaken) return;
  event.preventDefault();
  if (!repeat) (SPACE_ACTIONS[currentDial().phase] ?? start)();
}

/** Keeps the time in the tab's title, and lets Space start, break and resume. */
export function useDesk() {
  useEffect(() => {
    const watching = new AbortController();
    const { signal } = watching;
    for (const store of [useClockStore, useActivityStore])
      signal.addEventListener("abort", store.subscribe(showTime));
    addEventListener("keydown", pressMainControl, { signal });
    showTime();
    tickWhileHidden(signal);
    return () => watching.abort();
  }, []);
}
