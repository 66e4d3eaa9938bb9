// Sets the notifications anew after each change, and asks for leave to show them.
import { vibrate } from "../../device/vibration";
import { useAccountStore } from "../account/accountStore";
import { useMeadowStore } from "../nights/meadowStore";
import { useHistoryStore } from "../sessions/historyStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";
import {
  askForAlerts,
  checkAlertPermission,
  hasAlertComeDue,
  refreshAlerts,
  useAlertsStore,
} from "../timer/alertsStore";
import { useClockStore } from "../timer/clockStore";
import { useTimerStore } from "../timer/timerStore";

function askAtFirstEnd() {
  const { lastEnded, hasAskedForAlerts } = useTimerStore.getState();
  const { permission } = useAlertsStore.getState();
  const canAsk =
    permission &&
    permission !== "granted" &&
    useClockStore.getState().isInForeground;
  if (lastEnded && !hasAskedForAlerts && canAsk) askForAlerts();
}

function vibrateInsteadOfAlert({ now }, last) {
  if (useAlertsStore.getState().permission === "granted") return;
  if (hasAlertComeDue(last.now, now)) vibrate();
}

export function followAlerts() {
  for (const store of [
    useHistoryStore,
    useTimerStore,
    usePreferencesStore,
    useProfileStore,
    useMeadowStore,
  ]) {
    store.subscribe(() => refreshAlerts());
  }
  useAccountStore.subscribe(({ accountId, lastLogDate }, last) => {
    if (accountId !== last.accountId || lastLogDate !== last.lastLogDate)
      refreshAlerts();
  });
  useTimerStore.subscribe(askAtFirstEnd);
  useAlertsStore.subscribe(askAtFirstEnd);
  useClockStore.subscribe(vibrateInsteadOfAlert);
  useClockStore.subscribe(({ isInForeground }, last) => {
    if (isInForeground && !last.isInForeground) checkAlertPermission();
  });
  checkAlertPermission();
}
