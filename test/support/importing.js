import { readFileSync } from "node:fs";

import { importedSessions } from "../../rules/import/importedSessions.js";
import { planImport } from "../../rules/import/plan.js";
import { readImportFile } from "../../rules/import/readFile.js";

export const now = Date.parse("2028-01-01");
export const BERLIN = "Europe/Berlin";
const PHONE = {
  held: [],
  subjectList: "[]",
  accountId: null,
  timeZone: BERLIN,
  now,
};
export const GOODTIME =
  "end,duration,interruptions,label,notes,is_break,is_archived";

export const fixture = (name) =>
  readFileSync(`test/fixtures/imports/${name}`, "utf8");

/** The summary of importing a text, with its `sessions`. */
export async function importing(text, phone) {
  const file = await readImportFile(text);
  const { entries, summary } = await planImport(file, { ...PHONE, ...phone });
  const sessions = await importedSessions(entries, {
    ...PHONE,
    ...phone,
    importId: "i",
  });
  return { ...summary, sessions };
}

export const utc = (...times) => times.map((time) => Date.parse(`${time}Z`));
