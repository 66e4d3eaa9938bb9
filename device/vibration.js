import { Vibration } from "react-native";

/** Two short pulses, for an ending that no notification announces. */
export function vibrate() {
  Vibration.vibrate([0, 300, 150, 300]);
}
