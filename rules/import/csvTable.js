import Papa from "papaparse";

import { BackupError } from "../backup/format.js";
import { hasSwallowedRows, withBareCellsMended } from "./bareCells.js";
import { filledWidth } from "./cells.js";
import { findHeader } from "./header.js";
import { MOST_IMPORT_ROWS, TOO_LARGE } from "./limits.js";

const DELIMITERS = [",", ";", "\t", "|"];
// Room for a title, and for Excel's "sep=" line.
const HEAD = { rows: 30, length: 20_000 };
const CHUNK_LENGTH = 250_000;

function headerOf(text) {
  const head = text.slice(0, HEAD.length);
  return findHeader(
    DELIMITERS.flatMap((delimiter) =>
      Papa.parse(head, { delimiter, newline: "\n" })
        .data.slice(0, HEAD.rows)
        .map((cells, index) => ({ cells, delimiter, number: index + 1 })),
    ),
  );
}

function parseRows(text, header, { fastMode, onProgress }) {
  const rows = [];
  let count = 0;
  let badQuoteRow = null;

  async function take({ data, errors, meta }) {
    // A chunk's last row is unfinished, and comes again in the next.
    const error = errors.find(({ row }) => row < data.length);
    if (error) badQuoteRow ??= count + error.row + 1;
    for (const cells of data) {
      if (++count > header.number && filledWidth(cells) > 0)
        rows.push({ number: count, cells });
    }
    if (rows.length > MOST_IMPORT_ROWS) throw new BackupError(TOO_LARGE);
    await onProgress?.(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter: header.delimiter,
      newline: "\n",
      fastMode,
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        // Resuming brings an empty chunk.
        if (results.data.length === 0) return;
        parser.pause();
        take(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ rows, badQuoteRow }),
    });
  });
}

async function readRows(text, header, onProgress) {
  const { rows, badQuoteRow } = await parseRows(text, header, { onProgress });
  const notesPlace = header.places.unquotedNotes;
  if (notesPlace === undefined) {
    if (!badQuoteRow) return rows;
    throw new BackupError(
      `Row ${badQuoteRow} has a quotation mark out of place, or the file is cut short there. Export it again.`,
    );
  }
  // A spreadsheet adds real quotes, but those that Goodtime wrote are part of a note.
  const hasBareQuotes = badQuoteRow || rows.some(hasSwallowedRows);
  const unquoted =
    hasBareQuotes &&
    (await parseRows(text, header, { fastMode: true, onProgress }));
  return withBareCellsMended(unquoted ? unquoted.rows : rows, header);
}

/** CSV as a table of readFile.js. Throws a BackupError. */
export async function readCsvTable(written, onProgress) {
  const text = written.replace(/\r\n?/g, "\n");
  const header = headerOf(text);
  const { format, places } = header;
  const width = filledWidth(header.cells);
  const rows = await readRows(text, header, onProgress);
  const isHeading = (cell, place) => cell === header.cells[place];
  for (const row of rows) row.isTooWide = filledWidth(row.cells) > width;
  return {
    format,
    places,
    // Exports that were joined repeat their header.
    rows: rows.filter(({ cells }) => !cells.every(isHeading)),
  };
}
