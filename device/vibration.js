import { Platform, Vibration } from "react-native";

// Android starts with a wait and a browser with a pulse. iOS takes only the waits between its own pulses.
const TWO_PULSES = {
  android: [0, 300, 150, 300],
  ios: [0, 600],
  web: [300, 150, 300],
};

/** Two short pulses, for an ending that no notification announces. */
export function vibrate() {
  Vibration.vibrate(TWO_PULSES[Platform.OS]);
}
