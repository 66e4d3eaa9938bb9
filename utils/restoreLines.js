import { formatHoursAndMinutes } from "../rules/time/durations";
import { formatCount } from "./format";

const FIELD_WORDS = {
  displayName: "name",
  goalMinutes: "daily goal",
  subjectList: "list of subjects",
  appearMode: "when you appear",
  dayEndHour: "when your day ends",
};

const wordsFor = (name) => FIELD_WORDS[name] ?? name;
const sessions = (count) => formatCount(count, "session");

function listLine(lead, words, { settings, presets }) {
  const items = [
    ...words,
    settings > 0 && formatCount(settings, "setting"),
    presets > 0 && formatCount(presets, "preset"),
  ].filter(Boolean);
  return items.length > 0 && `${lead}: ${items.join(", ")}.`;
}

/** What a restore changed and skipped, as a title and its details. One that doesn't apply is false. */
export function restoreLines({ profile, preferences, ...result }) {
  const [goalBefore, goal] = profile.goals;
  const taken = profile.taken.filter((name) => name !== "goalMinutes");
  return [
    `Added ${sessions(result.count)}`,
    result.logCount > 0 &&
      `Added ${formatCount(result.logCount, "meadow log")}.`,
    result.updatedCount > 0 && `Updated ${sessions(result.updatedCount)}.`,
    result.unchangedCount > 0 &&
      `You already had ${sessions(result.unchangedCount)}.`,
    result.futureCount > 0 &&
      `Skipped ${sessions(result.futureCount)} dated in the future. If this phone’s date is wrong, correct it and restore again.`,
    result.otherAccountCount > 0 &&
      `Sign out to see ${sessions(result.otherAccountCount)} from another account.`,
    goal !== goalBefore &&
      `Your daily goal changed from ${formatHoursAndMinutes(goalBefore)} to ${formatHoursAndMinutes(goal)}. Days spent on this phone keep theirs.`,
    listLine(
      "Taken from the backup",
      [...taken.map(wordsFor), profile.tookPastGoals && "earlier goals"],
      preferences.taken,
    ),
    listLine(
      result.isSignedIn
        ? "Skipped, to keep your account’s or newer ones"
        : "Skipped, to keep your newer ones",
      profile.kept.map(wordsFor),
      preferences.kept,
    ),
    result.unstoredCount > 0 &&
      "Some data that the app can’t read was too large to keep here. It is still in the file.",
  ];
}
