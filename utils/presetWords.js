import { formatHoursAndMinutes } from "../rules/time/durations";
import { presetLengths } from "../rules/timer/timerSetup";

export function lengthsOf({ focusMinutes, breakMinutes }) {
  return `${formatHoursAndMinutes(focusMinutes)}, ${formatHoursAndMinutes(breakMinutes)} break`;
}

export function setOf(preset) {
  const { setSize, longRestMinutes } = presetLengths(preset);
  return `Sets of ${setSize}, then ${formatHoursAndMinutes(longRestMinutes)} of rest`;
}
