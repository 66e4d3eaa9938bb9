import { presetLengths } from "../rules/timer/timerSetup";
import { formatHoursAndMinutes } from "./format";

export function lengthsOf({ focusMinutes, breakMinutes }) {
  return `${formatHoursAndMinutes(focusMinutes)}, ${formatHoursAndMinutes(breakMinutes)} break`;
}

export function setOf(preset) {
  const { setSize, longRestMinutes } = presetLengths(preset);
  return `Sets of ${setSize}, then ${formatHoursAndMinutes(longRestMinutes)} of rest`;
}
