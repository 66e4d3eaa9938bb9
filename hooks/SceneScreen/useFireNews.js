import { useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { nextNews } from "../../rules/firewood/fireNews";
import { unheardLines } from "../../rules/firewood/heardLines";
import { useAccountStore } from "../../stores/account/accountStore";
import { markLinesHeard } from "../../stores/firewood/heardLines";
import {
  markSparksTold,
  useReceivedSparks,
} from "../../stores/firewood/receivedSparks";
import { useHintStore } from "../../stores/navigation/hintStore";

/** The World's next `news`, and what it calls once that, or a live log, has been seen. */
export function useFireNews(todays, lastNight) {
  const { date: lastNightDate, footprints: lastNights } = lastNight;
  const accountId = useAccountStore((account) => account.accountId);
  const heard = useAccountStore(({ heardLines }) => heardLines);
  const sparks = useReceivedSparks((received) => received.sparks);
  // On a small phone a hint would cover the bubble.
  const isHinting = useHintStore((hints) => hints.isHinting);
  const [risen, setRisen] = useState(0);

  const footprints = useMemo(
    () => (lastNightDate ? [...todays, ...lastNights] : null),
    [todays, lastNights, lastNightDate],
  );
  const lines = useMemo(
    () => unheardLines(footprints ?? [], heard, accountId),
    [footprints, heard, accountId],
  );
  const news = useMemo(
    () =>
      isHinting ? null : nextNews({ sparks, lines, risen, lastNightDate }),
    [isHinting, sparks, lines, risen, lastNightDate],
  );

  const onNewsTold = useLatestCallback(({ kind, ids }) => {
    if (kind === "sparks") return markSparksTold(ids);
    const left = lines.filter(({ id }) => !ids.includes(id));
    if (left.length === lines.length) return;
    setRisen(left.length > 0 ? risen + 1 : 0);
    markLinesHeard(ids, footprints);
  });
  const onLogHeard = useLatestCallback(({ id, campId, userId }) => {
    if (campId && userId !== accountId) markLinesHeard([id], footprints);
  });
  return { news, onNewsTold, onLogHeard };
}
