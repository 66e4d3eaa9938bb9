import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useChosenIndex } from "../../hooks/RecordsScreen/useChosenIndex";
import { usePlot } from "../../hooks/RecordsScreen/usePlot";
import { lastLivedIndex } from "../../rules/records/records";
import { nameOfDay } from "../../utils/dayNames";
import { barPath } from "../../utils/records/plot";
import {
  dayLabels,
  describeDay,
  describeDays,
} from "../../utils/records/words";
import ChartCard from "./ChartCard";
import Legend from "./Legend";
import Plot, { GOAL_LINE } from "./Plot";

const SHORTEST_AXIS = 10;
const UNDER_GOAL = { fill: COLORS.focus, fillOpacity: 0.5 };
const KEYS = [
  { label: "Goal met", fill: COLORS.goal },
  { label: "Under goal", ...UNDER_GOAL },
  { label: "Goal", ...GOAL_LINE },
];

export default function DayBars({ days, today, onShowDay }) {
  const { index, choose, step } = useChosenIndex(lastLivedIndex(days));
  const goals = days.map(({ goalMinutes }) => goalMinutes);
  const hasGoals = goals.every(Boolean);
  const plot = usePlot({
    count: days.length,
    most: Math.max(
      SHORTEST_AXIS,
      ...goals,
      ...days.map(({ focusMinutes }) => focusMinutes),
    ),
  });
  const bars = (areReached) =>
    days
      .map(({ reached, focusMinutes }, place) =>
        reached === areReached ? barPath(plot, place, focusMinutes) : "",
      )
      .join("");
  const { date } = days[index];
  return (
    <ChartCard
      title="Minutes per day"
      testID="bar-chart"
      summary={describeDays(days, today)}
      reading={describeDay(days[index], today)}
      action={{
        label: `Open ${nameOfDay(date, today)}`,
        onPress: () => onShowDay(date),
      }}
      legend={hasGoals && <Legend keys={KEYS} />}
      onPoint={(x) => choose(plot.indexAt(x))}
      onStep={step}
    >
      <Plot
        plot={plot}
        labels={dayLabels(days)}
        goals={hasGoals && goals}
        chosenIndex={index}
      >
        <Path d={bars(true)} fill={COLORS.goal} />
        <Path
          d={bars(false)}
          {...(hasGoals ? UNDER_GOAL : { fill: COLORS.focus })}
        />
      </Plot>
    </ChartCard>
  );
}
