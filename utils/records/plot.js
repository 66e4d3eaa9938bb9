import { clamp } from "../../rules/input/clamp";

// The geometry of the bar and line charts: a column for each value, over minutes.
export const PLOT_HEIGHT = 150;
const MARGIN = { top: 8, bottom: 20, left: 30 };
const TICK_STEPS = [5, 10, 15, 20, 30, 60, 90, 120, 180, 240, 360, 480, 720];
const MOST_STEPS = 4;
const WIDEST_BAR = 28;
const LETTER_WIDTH = 6.4;

/** Round numbers of minutes from zero to at least `most`. */
function ticksUpTo(most) {
  const step =
    TICK_STEPS.find((minutes) => minutes * MOST_STEPS >= most) ?? most;
  const count = Math.max(1, Math.ceil(most / step));
  return Array.from({ length: count + 1 }, (_, index) => index * step);
}

/** Where `count` columns of up to `most` minutes go, in a chart of some width. */
export function plotFor({ width, count, most, labelScale = 1 }) {
  const ticks = ticksUpTo(most);
  const [left, top] = [MARGIN.left * labelScale, MARGIN.top * labelScale];
  const bottom = PLOT_HEIGHT - MARGIN.bottom * labelScale;
  const column = (width - left) / count;
  return {
    ticks,
    left,
    right: width,
    top,
    bottom,
    column,
    letterWidth: LETTER_WIDTH * labelScale,
    barWidth: Math.min(WIDEST_BAR, column * 0.68),
    x: (index) => left + (index + 0.5) * column,
    y: (minutes) => bottom - (minutes / ticks.at(-1)) * (bottom - top),
    indexAt: (x) => clamp(Math.floor((x - left) / column), 0, count - 1),
  };
}

/** The { index, center } of each column's label, leaving out any that would touch the one before. */
export function placeLabels(plot, labels) {
  let freeFrom = -Infinity;
  return labels.flatMap((label, index) => {
    if (!label) return [];
    const letters = label.replace(/\p{Cf}/gu, "").length;
    const half = (letters * plot.letterWidth) / 2;
    const center = Math.min(plot.x(index), plot.right - half);
    if (center - half < freeFrom) return [];
    freeFrom = center + half + plot.letterWidth / 2;
    return [{ index, center }];
  });
}

/** A line through the middle of each column. */
export function linePath(plot, values) {
  return `M${values.map((minutes, index) => `${plot.x(index)} ${plot.y(minutes)}`).join("L")}`;
}

/** The area under that line. */
export function areaPath(plot, values) {
  return `${linePath(plot, values)}V${plot.bottom}H${plot.x(0)}Z`;
}

/** A line that is level across each column, and steps between them. */
export function stepPath(plot, values) {
  const steps = values.map(
    (minutes, index) =>
      `V${plot.y(minutes)}H${plot.x(index) + plot.column / 2}`,
  );
  return `M${plot.left} ${plot.y(values[0])}${steps.join("")}`;
}

/** A bar with a rounded top. One minute is still tall enough to see. */
export function barPath(plot, index, minutes) {
  if (minutes <= 0) return "";
  const { barWidth: width, bottom } = plot;
  const height = Math.max(2, bottom - plot.y(minutes));
  const corner = Math.min(4, width / 3, height);
  const left = plot.x(index) - width / 2;
  return `M${left} ${bottom}v${corner - height}q0 ${-corner} ${corner} ${-corner}h${width - 2 * corner}q${corner} 0 ${corner} ${corner}V${bottom}Z`;
}
