import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** The system's small pulse for something done. */
export function pulse() {
  notificationAsync(NotificationFeedbackType.Success).catch((error) =>
    console.warn("No haptic", error),
  );
}
