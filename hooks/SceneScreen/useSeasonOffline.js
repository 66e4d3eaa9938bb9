import { useEffect } from "react";

import { keepSeasonOffline } from "../../device/seasonCopy";

/** Has the season's pictures kept for opening without the network. */
export function useSeasonOffline(season) {
  useEffect(() => keepSeasonOffline(season), [season]);
}
