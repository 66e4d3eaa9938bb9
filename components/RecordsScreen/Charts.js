import { trendSpan } from "../../rules/records/periods";
import {
  dailyTotals,
  focusByHour,
  monthlyTotals,
  rollingAverages,
} from "../../rules/records/records";
import AverageLine from "./AverageLine";
import DayBars from "./DayBars";
import HourBars from "./HourBars";
import Lifetime from "./Lifetime";
import MonthBars from "./MonthBars";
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

function Bars({ period, days, records, subjects, onShow }) {
  const { ledger, listed, now } = records;
  if (period.range === "day") {
    const sessions = listed.map(({ session }) => session);
    return (
      <HourBars
        hours={focusByHour(sessions, period.firstDate, now, subjects.isShown)}
      />
    );
  }
  if (period.range === "year")
    return (
      <MonthBars
        months={monthlyTotals(days)}
        onShowMonth={(date) => onShow("month", date)}
      />
    );
  return (
    <DayBars
      days={days}
      today={ledger.today}
      onShowDay={(date) => onShow("day", date)}
    />
  );
}

/** The period's figures, its subjects and its bars. Narrowed to a subject, they leave the goal out. */
export function PeriodCharts({ period, records, subjects, onShow }) {
  const { ledger, listed, began, now } = records;
  const { only } = subjects;
  const days = only
    ? daysWithoutGoals(period, { ...ledger, totals: only.totals })
    : dailyTotals(period, ledger);
  return (
    <>
      {only ? (
        <SubjectSummary days={days} began={began} subjects={subjects} />
      ) : (
        <Summary
          range={period.range}
          days={days}
          began={began}
          sessionCount={listed.length}
        />
      )}
      {period.range === "year" && !only && <Lifetime now={now} />}
      <SubjectTotals subjects={subjects} />
      <Bars
        period={period}
        days={days}
        records={records}
        subjects={subjects}
        onShow={onShow}
      />
    </>
  );
}

/** The longer view around the period: its trend and its year. */
export function LongCharts({ period, records, onShow }) {
  const { ledger, moss, isEmpty } = records;
  return (
    <>
      {!isEmpty && period.range !== "year" && (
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
        onShowDay={isEmpty ? undefined : (date) => onShow("day", date)}
      />
    </>
  );
}
