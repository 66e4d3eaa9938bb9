import { Circle, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useChosenIndex } from "../../hooks/RecordsScreen/useChosenIndex";
import { usePlot } from "../../hooks/RecordsScreen/usePlot";
import { lastLivedIndex } from "../../rules/records/records";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { nameOfDay } from "../../utils/dayNames";
import { areaPath, linePath } from "../../utils/records/plot";
import { dayLabels, describeDay } from "../../utils/records/words";
import ChartCard from "./ChartCard";
import Legend from "./Legend";
import Plot, { GOAL_LINE } from "./Plot";

const LINE = { stroke: COLORS.focus, strokeWidth: 2.5 };
const KEYS = [
  { label: "Minutes a day", ...LINE },
  { label: "Goal", ...GOAL_LINE },
];

/** `days` are those of `rollingAverages`. */
export default function AverageLine({ days, today }) {
  const lastIndex = lastLivedIndex(days);
  const { index, choose, step } = useChosenIndex(lastIndex);
  const goals = days.map(({ goalMinutes }) => goalMinutes);
  const averages = days.slice(0, lastIndex + 1).map((day) => day.focusMinutes);
  const plot = usePlot({
    count: days.length,
    most: Math.max(...goals, ...averages),
  });
  const point = (place) =>
    `${formatHoursAndMinutes(averages[place])} (${nameOfDay(days[place].date, today)})`;
  return (
    <ChartCard
      title="7-day average"
      testID="line-chart"
      summary={`From ${point(0)} to ${point(lastIndex)}, against a goal of ${formatHoursAndMinutes(goals[lastIndex])}.`}
      reading={describeDay(days[index], today)}
      legend={<Legend keys={KEYS} />}
      onPoint={(x) => choose(plot.indexAt(x))}
      onStep={step}
    >
      <Plot
        plot={plot}
        labels={dayLabels(days)}
        goals={goals}
        chosenIndex={index}
      >
        <Path
          d={areaPath(plot, averages)}
          fill={COLORS.focus}
          fillOpacity={0.12}
        />
        <Path
          d={linePath(plot, averages)}
          fill="none"
          strokeLinejoin="round"
          strokeLinecap="round"
          {...LINE}
        />
        <Circle
          cx={plot.x(index)}
          cy={plot.y(averages[index])}
          r={4}
          fill={days[index].reached ? COLORS.goal : COLORS.text}
        />
      </Plot>
    </ChartCard>
  );
}
