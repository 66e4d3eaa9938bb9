// A dated document's `editedAt` says, by path, when each field last changed, so
// that a restore keeps newer edits.
import isEqual from "fast-deep-equal";

import { nearestInstant } from "../input/nearestInstant.js";
import { toIsoTime } from "../time/units.js";
import { valueAt, withValueAt } from "./fieldPaths.js";

/** When a field last changed, or 0. Older data has one time for a whole group. */
export function editTimeOf({ editedAt }, path) {
  const [group] = path.split(".");
  return Math.max(editedAt[path] ?? 0, editedAt[group] ?? 0);
}

/** The edit times that a document has at some paths, as they travel. */
export function isoEditTimes(document, paths) {
  return Object.fromEntries(
    paths
      .filter((path) => editTimeOf(document, path))
      .map((path) => [
        path,
        toIsoTime(nearestInstant(editTimeOf(document, path))),
      ]),
  );
}

/** Changed `fields` of a held value, with `now` as the time of each of `paths` that they change, unless their own `editedAt` has one. */
export function withEditTimes(held, fields, { paths, now }) {
  if (paths.length === 0) return fields;
  const edited = { ...held, ...fields };
  const editedAt = { ...held.editedAt };
  for (const path of paths) {
    if (!isEqual(valueAt(edited, path), valueAt(held, path)))
      editedAt[path] = now;
  }
  return { ...fields, editedAt: { ...editedAt, ...fields.editedAt } };
}

/** `held` with the values and edit times that `saved` has at some paths. */
export function withFieldsFrom(held, saved, paths) {
  let merged = { ...held, editedAt: { ...held.editedAt } };
  for (const path of paths) {
    const [value, time] = [valueAt(saved, path), editTimeOf(saved, path)];
    if (value === undefined) continue;
    merged = withValueAt(merged, path, value);
    if (time > editTimeOf(held, path)) merged.editedAt[path] = time;
  }
  return merged;
}
