import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useChosenIndex } from "../../hooks/RecordsScreen/useChosenIndex";
import { usePlot } from "../../hooks/RecordsScreen/usePlot";
import { useTimeOfDay } from "../../hooks/shared/useTimeOfDay";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { HOUR, MINUTE, wholeMinutes } from "../../rules/time/units";
import { barPath } from "../../utils/records/plot";
import ChartCard from "./ChartCard";
import Plot from "./Plot";

const HOURS_PER_LABEL = 6;

// A day that ends late begins late, unless its end was changed and it has focus before then.
function firstHourOf(sinceMidnight) {
  const endHour = sinceMidnight.length - 24;
  return sinceMidnight.findIndex((time, hour) => time > 0 || hour === endHour);
}

/** `hours` holds the milliseconds of focus in each hour from a date's midnight to its day's end. */
export default function HourBars({ hours: sinceMidnight }) {
  const timeOfDay = useTimeOfDay();
  const firstHour = firstHourOf(sinceMidnight);
  const hours = sinceMidnight.slice(firstHour);
  const most = Math.max(...hours);
  const busiest = hours.indexOf(most);
  const { index, choose, step } = useChosenIndex(hours.length - 1, busiest);
  const plot = usePlot({
    count: hours.length,
    most: Math.max(60, wholeMinutes(most)),
  });
  const clock = (hour) =>
    timeOfDay((firstHour + hour) * HOUR, "UTC").replace(":00 ", " ");
  const describe = (hour) =>
    `${clock(hour)} – ${clock(hour + 1)}: ${formatHoursAndMinutes(wholeMinutes(hours[hour]))}`;
  return (
    <ChartCard
      title="Minutes per hour"
      testID="bar-chart"
      summary={most ? `The busiest was ${describe(busiest)}.` : "No focus."}
      reading={most ? describe(index) : "No focus on this day"}
      onPoint={(x) => choose(plot.indexAt(x))}
      onStep={step}
    >
      <Plot
        plot={plot}
        labels={hours.map(
          (_, hour) => hour % HOURS_PER_LABEL === 0 && clock(hour),
        )}
        chosenIndex={most ? index : null}
      >
        <Path
          d={hours
            .map((time, hour) => barPath(plot, hour, time / MINUTE))
            .join("")}
          fill={COLORS.focus}
        />
      </Plot>
    </ChartCard>
  );
}
