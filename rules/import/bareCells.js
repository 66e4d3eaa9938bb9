// Goodtime 3 quotes nothing, so a line break in a note cuts its row in two, and
// a comma in a label or a note adds a cell.
import { filledWidth } from "./cells.js";

const LINE_WITH_A_STAMP = /\n\d{4}-\d\d-\d\dT/;
const FLAG = /^\s*(true|false)\s*$/i;
const MOST_LABEL_PIECES = 30;

const beginsWithStamp = ({ cells }) => LINE_WITH_A_STAMP.test(`\n${cells[0]}`);

/** Whether a bare quotation mark has made one cell of several rows. */
export function hasSwallowedRows({ cells }) {
  return cells.some((cell) => LINE_WITH_A_STAMP.test(cell));
}

function stopsInNote(row, place) {
  return (
    beginsWithStamp(row) &&
    row.cells.length > place &&
    row.cells.every((cell) => !FLAG.test(cell))
  );
}

function withLinesJoined(rows, place) {
  const whole = [];
  for (const row of rows) {
    const last = whole.at(-1);
    if (!last || !stopsInNote(last, place) || beginsWithStamp(row)) {
      whole.push(row);
      continue;
    }
    // A spreadsheet pads a short line with empty cells.
    const width = Math.max(place + 1, filledWidth(last.cells));
    const [first, ...rest] = row.cells;
    last.cells = [
      ...last.cells.slice(0, width - 1),
      `${last.cells[width - 1]}\n${first}`,
      ...rest,
    ];
  }
  return whole;
}

// People type a space after a comma, and Goodtime writes none.
function possibleLabels(pieces) {
  if (pieces[0] === "") return [""];
  const labelBefore = (index) => pieces.slice(0, index).join(",");
  if (pieces.at(-1) === "") return [labelBefore(-1)];
  const cuts = [...pieces.keys()].slice(1, 1 + MOST_LABEL_PIECES);
  const bareCuts = cuts.filter((index) => !pieces[index].startsWith(" "));
  return (bareCuts.length > 0 ? bareCuts : cuts).map(labelBefore);
}

/**
 * The rows with a cell for each heading. One `hasDoubtfulLabel` if neither it
 * nor the other rows show where its label ends, and then has the shortest.
 */
export function withBareCellsMended(rows, { places, cells: headings }) {
  const { label, unquotedNotes, isBreak } = places;
  if (unquotedNotes !== label + 1 || isBreak !== label + 2) return rows;
  const width = filledWidth(headings);
  const whole = withLinesJoined(rows, unquotedNotes);
  const choices = whole.map(({ cells }) => {
    const extra = filledWidth(cells) - width;
    if (extra <= 0) return [cells[label] ?? ""];
    return possibleLabels(cells.splice(label, extra + 2, "", ""));
  });
  const sure = new Set(choices.filter(({ length }) => length === 1).flat());
  whole.forEach((row, index) => {
    const known = choices[index].filter((choice) => sure.has(choice));
    row.cells[label] = known[0] ?? choices[index][0];
    row.hasDoubtfulLabel = known.length !== 1;
  });
  return whole;
}
