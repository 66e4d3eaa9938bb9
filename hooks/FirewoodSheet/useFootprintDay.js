import { useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { fetchFootprints, useFireStore } from "../../stores/firewood/fireStore";
import { useFire, useUnblocked } from "../shared/useFire";
import { useServerData } from "../shared/useServerData";

/** One day of the camp's footprints: today's are live, and earlier ones are fetched. */
export function useFootprintDay(firstDate = null) {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const { fire, footprints: liveFootprints } = useFire();
  const earlierDate = useFireStore((live) => live.earlierDate);
  const [chosenDate, setChosenDate] = useState(firstDate);
  const today = fire?.fireDate;
  const date = chosenDate ?? today;
  const isLive = date === today && liveFootprints !== null;
  const query = useServerData(
    ["footprints", campId, date],
    () => fetchFootprints(campId, date),
    { isWanted: !isLive },
  );
  const data = query.isPlaceholderData ? undefined : query.data;
  const fetched = useUnblocked(data?.footprints);
  return {
    date,
    today,
    footprints: isLive ? liveFootprints : fetched,
    earlierDate: isLive ? earlierDate : data?.earlierDate,
    laterDate: date === today ? null : (data?.laterDate ?? today),
    query,
    onChoose: (next) => setChosenDate(next === today ? null : next),
  };
}
