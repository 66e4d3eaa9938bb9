import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useChosenIndex } from "../../hooks/RecordsScreen/useChosenIndex";
import { usePlot } from "../../hooks/RecordsScreen/usePlot";
import { lastLivedIndex } from "../../rules/records/records";
import { formatDate } from "../../rules/time/dateWords";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { barPath } from "../../utils/records/plot";
import ChartCard from "./ChartCard";
import Plot from "./Plot";

const nameOf = ({ date }) => formatDate(date, "monthWithYear");
const describe = (month) =>
  `${nameOf(month)}: ${formatHoursAndMinutes(month.focusMinutes)}`;

/** `months` are those of `monthlyTotals`. */
export default function MonthBars({ months, onShowMonth }) {
  const { index, choose, step } = useChosenIndex(lastLivedIndex(months));
  const hours = months.map(({ focusMinutes }) => focusMinutes / 60);
  const most = Math.max(...hours);
  const plot = usePlot({ count: months.length, most });
  return (
    <ChartCard
      title="Hours per month"
      testID="bar-chart"
      summary={
        most
          ? `The busiest was ${describe(months[hours.indexOf(most)])}.`
          : "No focus."
      }
      reading={describe(months[index])}
      action={{
        label: `Open ${nameOf(months[index])}`,
        onPress: () => onShowMonth(months[index].date),
      }}
      onPoint={(x) => choose(plot.indexAt(x))}
      onStep={step}
    >
      <Plot
        plot={plot}
        labels={months.map(
          ({ date }, place) => place % 2 === 0 && formatDate(date, "month"),
        )}
        chosenIndex={index}
      >
        <Path
          d={hours.map((value, place) => barPath(plot, place, value)).join("")}
          fill={COLORS.focus}
        />
      </Plot>
    </ChartCard>
  );
}
