import * as v from "valibot";

import { BACKUP_FORMAT, BackupError } from "../backup/format.js";
import { findHeader } from "./header.js";
import { MOST_IMPORT_ROWS, TOO_LARGE } from "./limits.js";

const JsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

function parseList(text) {
  const { success, output } = v.safeParse(JsonSchema, text);
  if (!success)
    throw new BackupError(
      "The file is cut short, or isn’t valid JSON. Export it again.",
    );
  if (output.format === BACKUP_FORMAT)
    throw new BackupError("This is a Focus Camp backup. Open it with Restore.");
  if (output.length === 0) throw new BackupError("The file is empty.");
  if (output.length > MOST_IMPORT_ROWS) throw new BackupError(TOO_LARGE);
  return [output].flat();
}

/** A JSON list of objects as a table of readFile.js, whose headings are their keys. Throws a BackupError. */
export function readJsonTable(text) {
  const list = parseList(text);
  const keys = [...new Set(list.flatMap((item) => Object.keys(item ?? {})))];
  const { format, places } = findHeader([{ cells: keys }]);
  const rows = list.map((item, index) => {
    const cells = [];
    for (const place of Object.values(places)) {
      const value = item?.[keys[place]] ?? "";
      cells[place] = typeof value === "string" ? value : JSON.stringify(value);
    }
    return { number: index + 1, cells };
  });
  return { format, places, rows };
}
