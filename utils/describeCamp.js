import { nextFireStep } from "../rules/firewood/fire";
import { formatCount } from "./format";

const MOST_LINES = 4;

export const FIRE_NAMES = [
  "Cold stones",
  "A small flame",
  "A steady fire",
  "A bonfire",
];

/** How each presence state is shown. */
export const ACTIVITIES = {
  focus: { word: "Working", tone: "focus" },
  break: { word: "On a break", tone: "fire" },
  idle: { word: "Around camp", tone: "night" },
  gone: { word: "Was here today", tone: "night" },
};

/** What it takes to raise the fire. */
export function describeNextStep(fire) {
  const step = nextFireStep(fire);
  if (!step) return "The fire is at its highest.";
  if (fire.logCount === 0) return "The first log lights it.";
  const logs = formatCount(step.logs, "more log");
  return `${logs} ${step.logs === 1 ? "raises" : "raise"} it to level ${step.level}.`;
}

/** Many short lines run on as a paragraph, so every word shows in little room. */
export function compactDescription(description) {
  const lines = description.split("\n").filter((line) => line.trim());
  return lines.join(lines.length > MOST_LINES ? " " : "\n");
}
