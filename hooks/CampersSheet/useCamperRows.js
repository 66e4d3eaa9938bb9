import { useMemo, useState } from "react";

import {
  findCampers,
  rowsInOrder,
  withNewcomers,
} from "../../utils/camperRows";
import { useMe, useOthers, useTraces } from "../shared/useCampers";

/** The rows of those who match what was `typed`. Only typing sorts them again, so none moves under a finger. */
export function useCamperRows(typed) {
  const me = useMe();
  const others = useOthers();
  const traces = useTraces();
  const campers = useMemo(
    () => findCampers([me, ...others, ...traces], typed),
    [me, others, traces, typed],
  );
  const [kept, keep] = useState({ typed, order: [] });
  const order = withNewcomers(kept.typed === typed ? kept.order : [], campers);
  if (order !== kept.order) keep({ typed, order });
  return useMemo(() => rowsInOrder(order, campers), [order, campers]);
}
