import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAccountStore } from "../../stores/accountStore";
import { fetchFootprints, useFireStore } from "../../stores/online/fireStore";
import { serverCache } from "../../stores/online/serverCache";
import { useFire, useUnblocked } from "../shared/useFire";
import { describeFailure } from "../shared/useRequest";

/** One day of the camp's footprints: today's are live, and earlier ones are fetched. */
export function useFootprintDay() {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const { fire, footprints: liveFootprints } = useFire();
  const { earlierDate, myDates } = useFireStore();
  const [chosenDate, setChosenDate] = useState(null);
  const today = fire?.fireDate;
  const date = chosenDate ?? today;
  const isLive = date === today && liveFootprints !== null;
  const { data, error, refetch } = useQuery(
    {
      queryKey: ["footprints", campId, date],
      queryFn: () => fetchFootprints(campId, date),
      enabled: !isLive,
    },
    serverCache,
  );
  const fetched = useUnblocked(data?.footprints);
  return {
    date,
    today,
    myDates,
    footprints: isLive ? liveFootprints : fetched,
    earlierDate: isLive ? earlierDate : data?.earlierDate,
    laterDate: date === today ? null : (data?.laterDate ?? today),
    problem: error && describeFailure(error),
    retry: () => refetch(),
    onChoose: (next) => setChosenDate(next === today ? null : next),
  };
}
