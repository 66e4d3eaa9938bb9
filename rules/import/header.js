// Recognises a format by its header's names, whatever their order, case or spacing.
import { BackupError } from "../backup/format.js";
import { fieldsWhere, mapFields } from "../input/fieldTables.js";
import { FORMATS } from "./formats.js";

const NOT_KNOWN =
  "This isn’t an export that Focus Camp knows. It reads those of Forest, Goodtime, Toggl Track, Clockify and Simple Time Tracker, and its own CSV, with their headings in English. From Toggl Track or Clockify, export the detailed report.";

function keyOf(heading) {
  return heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function placeOf(names, keys) {
  return names.map((name) => keys.indexOf(keyOf(name))).find((at) => at >= 0);
}

function matchesOf(candidate) {
  const keys = candidate.cells.map(keyOf);
  return FORMATS.map((format) => {
    const wanted = Object.values(format.columns);
    const missing = wanted.filter(
      (names) => placeOf(names, keys) === undefined,
    );
    const foundCount = wanted.length - missing.length;
    return { candidate, keys, format, missing, foundCount };
  });
}

function refusal(matches) {
  const [nearest] = matches
    .filter(({ foundCount, missing }) => foundCount > missing.length)
    .sort(
      (a, b) =>
        a.missing.length - b.missing.length || b.foundCount - a.foundCount,
    );
  if (!nearest) return new BackupError(NOT_KNOWN);
  const names = nearest.missing.map(([name]) => `“${name}”`).join(" or ");
  return new BackupError(
    `It looks like a file from ${nearest.format.name}, but has no ${names} column.`,
  );
}

/**
 * The first of the `candidates`, each with its `cells`, that is a header, with
 * its `format` and the `places` of that format's columns. Throws a BackupError if none is.
 */
export function findHeader(candidates) {
  const matches = candidates.flatMap(matchesOf);
  const match = matches.find(({ missing }) => missing.length === 0);
  if (!match) throw refusal(matches);
  const { candidate, keys, format } = match;
  const places = fieldsWhere(
    mapFields({ ...format.columns, ...format.optional }, (names) =>
      placeOf(names, keys),
    ),
    (place) => place !== undefined,
  );
  for (const place of Object.values(places)) {
    if (keys.lastIndexOf(keys[place]) === place) continue;
    throw new BackupError(
      `It has two columns named “${candidate.cells[place].trim()}”. Remove one.`,
    );
  }
  return { ...candidate, format, places };
}
