import {
  openPermissionSettings,
  whyNoNotifications,
} from "../../device/notifier";
import { askForAlerts, useAlertsStore } from "../../stores/timer/alertsStore";
import { useTimerStore } from "../../stores/timer/timerStore";

const IN_THE_TAB =
  "Keep this tab open, and alerts come as a chime and in its title.";
const OBSTACLES = {
  insecure:
    "Browsers allow notifications only on an https address, and this one is plain http.",
  unsupported: "This browser has no notifications.",
};

/** Null while notifications are allowed; otherwise what is wrong and the `action` that mends it, if any. */
export function useAlertPermission() {
  const permission = useAlertsStore((alerts) => alerts.permission);
  const hasAsked = useTimerStore(({ hasAskedForAlerts }) => hasAskedForAlerts);
  if (!permission || permission === "granted") return null;
  if (whyNoNotifications)
    return { message: `${OBSTACLES[whyNoNotifications]} ${IN_THE_TAB}` };
  // Android calls a permission that it has never asked for denied.
  if (permission === "unasked" || (openPermissionSettings && !hasAsked)) {
    return {
      message:
        "Notifications aren’t allowed yet, so alerts show only in the app.",
      action: { label: "Allow notifications", onPress: askForAlerts },
    };
  }
  const refused =
    "Notifications are turned off, so alerts show only in the app.";
  if (!openPermissionSettings)
    return {
      message: `${refused} Allow them in your browser’s settings for this site.`,
    };
  return {
    message: refused,
    action: { label: "Open system settings", onPress: openPermissionSettings },
  };
}
