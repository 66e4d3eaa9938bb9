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
import SubjectTotals from "./SubjectTotals";
import Summary, { SubjectSummary } from "./Summary";

function daysWithoutGoals(period, ledger) {
  return dailyTotals(period, ledger).map((day) => ({
    ...day,
    goalMinutes: null,
    reached: false,
  }));
}

/** The period's figures, its subjects and its bars. Narrowed to a subject, they leave the goal out. */
export function PeriodCharts({ period, records, subjects, onShowDay }) {
  const { ledger, listed, now } = records;
  const { only, isShown } = subjects;
  const days = only
    ? daysWithoutGoals(period, { ...ledger, totals: only.totals })
    : dailyTotals(period, ledger);
  const sessions = listed.map(({ session }) => session);
  return (
    <>
      {only ? (
        <SubjectSummary days={days} subjects={subjects} />
      ) : (
        <Summary
          range={period.range}
          days={days}
          sessionCount={listed.length}
        />
      )}
      <SubjectTotals subjects={subjects} />
      {period.range === "day" ? (
        <HourBars
          hours={focusByHour(sessions, period.firstDate, now, isShown)}
        />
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
