// The geometry of the moss chart. Its year folds into two bands, so that a day is big enough to tap.
import { clamp } from "../../rules/input/clamp";
import { MOSS_WEEKS, WEEK_DAYS } from "../../rules/records/periods";

const BAND_WEEKS = MOSS_WEEKS / 2;
const BAND_DAYS = BAND_WEEKS * WEEK_DAYS;
const LEFT = 16;
const MONTH_ROW = 20;
const GAP = 2;

function within(value, count) {
  return clamp(Math.floor(value), 0, count - 1);
}

/** Where each day goes in a chart of some width. Day 0 is a Monday. */
export function mossGridFor(width) {
  const pitch = (width - LEFT) / BAND_WEEKS;
  const bandHeight = MONTH_ROW + WEEK_DAYS * pitch;
  return {
    size: pitch - GAP,
    height: 2 * bandHeight,
    bandStarts: [0, BAND_DAYS],
    cornerOf: (index) => ({
      x: LEFT + Math.floor((index % BAND_DAYS) / WEEK_DAYS) * pitch,
      y:
        Math.floor(index / BAND_DAYS) * bandHeight +
        MONTH_ROW +
        (index % WEEK_DAYS) * pitch,
    }),
    indexAt(x, y) {
      const band = within(y / bandHeight, 2);
      const row = (y - band * bandHeight - MONTH_ROW) / pitch;
      const week = within((x - LEFT) / pitch, BAND_WEEKS);
      return band * BAND_DAYS + week * WEEK_DAYS + within(row, WEEK_DAYS);
    },
  };
}

/** One path for each depth of green, from bare ground up, which is far quicker to draw than 364 shapes. */
export function mossPaths(grid, days, steps) {
  const paths = Array(steps.length + 1).fill("");
  const { size } = grid;
  days.forEach(({ focusMinutes, isAhead }, index) => {
    if (isAhead) return;
    const { x, y } = grid.cornerOf(index);
    const depth = steps.filter((step) => focusMinutes >= step).length;
    paths[depth] +=
      `M${x.toFixed(1)} ${y.toFixed(1)}h${size.toFixed(1)}v${size.toFixed(1)}h-${size.toFixed(1)}z`;
  });
  return paths;
}

/** The indexes of the Mondays to label with their month: the first of each, where there is room. */
export function monthStarts(days) {
  return days.flatMap(({ date }, index) => {
    const hasRoom = index % BAND_DAYS < BAND_DAYS - 2 * WEEK_DAYS;
    const dayOfMonth = Number(date.slice(8));
    const isFirst = dayOfMonth <= (index % BAND_DAYS ? 7 : 14);
    return index % WEEK_DAYS === 0 && isFirst && hasRoom ? [index] : [];
  });
}
