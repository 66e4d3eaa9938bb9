import Svg, { Path, Rect } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useChartWidth } from "../../hooks/RecordsScreen/useChartWidth";
import { useChosenIndex } from "../../hooks/RecordsScreen/useChosenIndex";
import { lastLivedIndex, mossSteps } from "../../rules/records/records";
import { formatDate } from "../../rules/time/dateWords";
import { nameOfDay } from "../../utils/dayNames";
import {
  monthStarts,
  mossGridFor,
  mossPaths,
} from "../../utils/records/mossGrid";
import { describeDay, describeDays } from "../../utils/records/words";
import AxisLabel from "./AxisLabel";
import ChartCard from "./ChartCard";
import Legend from "./Legend";

const DEPTHS = [
  { fill: COLORS.text, fillOpacity: 0.07 },
  ...[0.25, 0.45, 0.7, 1].map((fillOpacity) => ({
    fill: COLORS.goal,
    fillOpacity,
  })),
];
const LABELLED_ROWS = [0, 2, 4, 6];

function Labels({ grid, days }) {
  const months = monthStarts(days).map((index) => {
    const { x, y } = grid.cornerOf(index);
    return (
      <AxisLabel key={index} x={x} y={y - 5}>
        {formatDate(days[index].date, "month")}
      </AxisLabel>
    );
  });
  const weekdays = grid.bandStarts.flatMap((start) =>
    LABELLED_ROWS.map((row) => (
      <AxisLabel
        key={`${start} ${row}`}
        x={7}
        y={grid.cornerOf(start + row).y + grid.size / 2 + 4}
        textAnchor="middle"
      >
        {formatDate(days[row].date, "weekdayLetter")}
      </AxisLabel>
    )),
  );
  return [...months, ...weekdays];
}

/** `days` are 52 weeks from a Monday. The reading starts on `firstChoice`, a date. */
export default function MossChart({
  days,
  today,
  goalMinutes,
  firstChoice,
  onShowDay,
}) {
  const width = useChartWidth();
  const { index, choose, step } = useChosenIndex(
    lastLivedIndex(days),
    days.findLastIndex(({ date }) => date <= firstChoice),
  );
  const grid = mossGridFor(width);
  const steps = mossSteps(goalMinutes);
  const labels = ["0", ...steps.map((minutes) => `${minutes}+`)];
  labels[steps.length] += " min";
  const chosen = grid.cornerOf(index);
  const { date } = days[index];
  return (
    <ChartCard
      title="A year of moss"
      testID="moss-chart"
      summary={describeDays(days, today)}
      reading={describeDay(days[index], today)}
      action={
        onShowDay && {
          label: `Open ${nameOfDay(date, today)} from the moss`,
          onPress: () => onShowDay(date),
        }
      }
      legend={
        <Legend
          keys={labels.map((label, depth) => ({ label, ...DEPTHS[depth] }))}
        />
      }
      onPoint={(x, y) => choose(grid.indexAt(x, y))}
      onStep={step}
    >
      <Svg width={width} height={grid.height}>
        <Labels grid={grid} days={days} />
        {mossPaths(grid, days, steps).map((path, depth) => (
          <Path key={depth} d={path} {...DEPTHS[depth]} />
        ))}
        <Rect
          x={chosen.x - 1}
          y={chosen.y - 1}
          width={grid.size + 2}
          height={grid.size + 2}
          fill="none"
          stroke={COLORS.text}
          strokeWidth={1.5}
        />
      </Svg>
    </ChartCard>
  );
}
