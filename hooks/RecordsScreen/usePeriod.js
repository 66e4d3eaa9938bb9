import { useMemo, useState } from "react";

import { periodAround } from "../../rules/records/periods";
import { addDays } from "../../rules/time/calendar";
import { useClockStore } from "../../stores/timer/clockStore";

/** The period on show, and the ways to change it. The latest one moves on at midnight. */
export function usePeriod() {
  const today = useClockStore((clock) => clock.today);
  const [range, setRange] = useState("week");
  const [pastDate, setPastDate] = useState(null);
  const date = pastDate && pastDate < today ? pastDate : today;
  const period = useMemo(
    () => periodAround(range, date, today),
    [range, date, today],
  );

  function showAround(otherDate) {
    const { lastDate } = periodAround(range, otherDate, today);
    setPastDate(lastDate < today ? lastDate : null);
  }

  return {
    period,
    today,
    setRange,
    showEarlier: () => showAround(addDays(period.firstDate, -1)),
    showLater: () => showAround(addDays(period.lastDate, 1)),
    showToday: () => setPastDate(null),
    showAround,
    show(otherRange, day) {
      setRange(otherRange);
      setPastDate(day < today ? day : null);
    },
  };
}
