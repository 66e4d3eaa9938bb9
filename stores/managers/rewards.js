// Marks the timer's running out with a chime and a haptic, and a finished session with a cheer.
import { pulse } from "../../device/haptics";
import { canPlaySound, playSound, prepareSound } from "../../device/sound";
import { SECOND } from "../../rules/time/units";
import {
  earnsCheer,
  ENDING_IS_FRESH_FOR,
  nextEnding,
} from "../../rules/timer/endings";
import { useActivityStore } from "../presence/activityStore";
import { cheer } from "../presence/cheerStore";
import { sessionsNearToday } from "../sessions/todayStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import {
  hasAlertComeDue,
  refreshAlerts,
  useAlertsStore,
} from "../timer/alertsStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession, useTimerStore } from "../timer/timerStore";

// The alert keeps its own sound until the last moments, in case the app dies.
// In the very last it is left alone, as setting it anew would race with it.
const HUSH = { from: 4 * SECOND, until: SECOND };

function currentEnding() {
  const { restEndsAt } = useTimerStore.getState();
  return nextEnding({ session: currentSession(), restEndsAt });
}

function canChime({ isInForeground }) {
  const { playsChime } = usePreferencesStore.getState();
  return playsChime && canPlaySound({ isSeen: isInForeground });
}

function setQuietAt(quietAt) {
  if (quietAt === useAlertsStore.getState().quietAt) return;
  useAlertsStore.setState({ quietAt });
  refreshAlerts();
}

function hushComingAlert(clock) {
  if (!canChime(clock)) return setQuietAt(null);
  const { at } = currentEnding();
  const left = at - clock.now;
  if (left <= HUSH.from && left >= HUSH.until) setQuietAt(at);
}

// The clock is read before the timer moves on, so what has run out is still the current ending.
function markEnding(clock, last) {
  if (!canChime(clock)) return;
  const { permission, quietAt } = useAlertsStore.getState();
  const isAlertDue = hasAlertComeDue(last.now, clock.now);
  const isAlertRefused = isAlertDue && permission !== "granted";
  const { at, isFocus } = currentEnding();
  const hasRunOut =
    at > last.now && at <= clock.now && clock.now - at < ENDING_IS_FRESH_FOR;
  const sound = hasRunOut && !isFocus ? "restOver" : "chime";

  // A refused alert has its own, stronger vibration.
  if (isAlertRefused) return playSound(sound);
  if (!hasRunOut || (isAlertDue && quietAt !== at)) return;
  playSound(sound);
  pulse();
}

function cheerAtFinish({ hasSession }, last) {
  if (hasSession || !last.hasSession) return;
  const { lastEnded } = useTimerStore.getState();
  const ended = sessionsNearToday().find(
    ({ id }) => id === lastEnded?.sessionId,
  );
  if (ended && earnsCheer(ended, Date.now())) cheer();
}

function prepareChimes({ hasSession }) {
  if (hasSession) ["chime", "restOver"].forEach(prepareSound);
}

/** Returns a function that stops it. */
export function followRewards() {
  prepareChimes(useActivityStore.getState());
  const stops = [
    useClockStore.subscribe(markEnding),
    useClockStore.subscribe(hushComingAlert),
    useActivityStore.subscribe(cheerAtFinish),
    useActivityStore.subscribe(prepareChimes),
  ];
  return () => stops.forEach((stop) => stop());
}
