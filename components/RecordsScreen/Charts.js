import { trendSpan } from "../../rules/records/periods";
import {
  dailyTotals,
  focusByHour,
  rollingAverages,
} from "../../rules/records/records";
import AverageLine from "./AverageLine";
import DayBars from "./DayBars";
import HourBars from "./HourBars";
import MossChart from "./MossChart";
import Summary from "./Summary";

/** The period's figures and its bars. */
export function PeriodCharts({ period, records, onShowDay }) {
  const { ledger, listed, now } = records;
  const days = dailyTotals(period, ledger);
  const sessions = listed.map(({ session }) => session);
  return (
    <>
      <Summary range={period.range} days={days} sessionCount={listed.length} />
      {period.range === "day" ? (
        <HourBars hours={focusByHour(sessions, period.firstDate, now)} />
      ) : (
        <DayBars days={days} today={ledger.today} onShowDay={onShowDay} />
      )}
    </>
  );
}

/** The longer view around the period: its trend and its year. */
export function LongCharts({ period, records, onShowDay }) {
  const { ledger, moss, isEmpty } = records;
  return (
    <>
      {!isEmpty && (
        <AverageLine
          days={rollingAverages(trendSpan(period), ledger)}
          today={ledger.today}
        />
      )}
      <MossChart
        days={dailyTotals(moss, ledger)}
        today={ledger.today}
        goalMinutes={ledger.profile.goalMinutes}
        firstChoice={period.lastDate}
        onShowDay={isEmpty ? undefined : onShowDay}
      />
    </>
  );
}
