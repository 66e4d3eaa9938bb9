// A file's text as records: what its format reads in each row. It comes by way of
// a table, { format, places, rows }, whose rows are
// { number, cells, isTooWide, hasDoubtfulLabel }.
import { BackupError, UNDECODABLE } from "../backup/format.js";
import { readCsvTable } from "./csvTable.js";
import { settleDateOrder } from "./dateOrder.js";
import { readJsonTable } from "./jsonTable.js";
import { stampReader } from "./stamps.js";
import { inSteps, progressBetween } from "./steps.js";

const SAVE_AS_UTF8 =
  "Save it as “CSV UTF-8” in your spreadsheet, or export it again as CSV.";
const NOT_TEXT = `The file isn’t text in UTF-8. ${SAVE_AS_UTF8}`;
const JSON_OPENING = /^\s*(\{|\[\s*[{\]])/;

function readRow(row, { format, places }, readStamp) {
  const { number, cells, isTooWide, hasDoubtfulLabel } = row;
  if (isTooWide) return { number, reason: "tooWide" };
  let fault = null;
  const text = (name) => cells[places[name]]?.trim() ?? "";

  function checked(value, reason, texts) {
    if (value === null) fault ??= { reason, text: texts.join(" ").trim() };
    return value;
  }

  const record = format.read({
    text,
    value: (name, read) => checked(read(text(name)), "badValue", [text(name)]),
    stamp(...names) {
      const texts = names.filter((name) => name in places).map(text);
      return checked(readStamp(...texts), "badTime", texts);
    },
  });
  if (record.label?.includes(UNDECODABLE)) {
    throw new BackupError(
      `Some letters in row ${number} can’t be read, as the file isn’t in UTF-8. ${SAVE_AS_UTF8}`,
    );
  }
  return { number, hasDoubtfulLabel, ...(fault ?? record) };
}

function readTable(text, onProgress) {
  if (!/\S/.test(text)) throw new BackupError("The file is empty.");
  // As in a workbook, a database, or UTF-16 with no byte order mark.
  if (text.includes("\0")) throw new BackupError(NOT_TEXT);
  return JSON_OPENING.test(text)
    ? readJsonTable(text)
    : readCsvTable(text, onProgress);
}

/**
 * Gives { format, records, lacksLabels, lacksSeconds } with the `order` of its
 * dates or a `question` about it, or throws a BackupError that names the cause.
 * `onProgress(fraction)` is awaited now and then.
 */
export async function readImportFile(text, onProgress) {
  const table = await readTable(text, progressBetween(0, 0.3, onProgress));
  const { format, places, rows } = table;
  if (rows.length === 0)
    throw new BackupError("The file has headings, but no rows.");
  const readStamp = stampReader();
  const records = [];
  await inSteps(rows, progressBetween(0.3, 1, onProgress), (row) =>
    records.push(readRow(row, table, readStamp)),
  );
  const timed = records.filter(({ end }) => end);
  return {
    format,
    records,
    lacksLabels: places.label === undefined,
    lacksSeconds:
      Boolean(format.writesSeconds) && !timed.some(({ end }) => end.hasSeconds),
    ...settleDateOrder(records),
  };
}
