import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryClient } from "../../stores/api/queryClient";
import { useIsOffline } from "./useIsOffline";

/** Reads from the server while a page is open: again when `key` changes, and on coming back online. */
export function useServerData(key, read, { isWanted = true } = {}) {
  const isOffline = useIsOffline();
  return useQuery(
    {
      queryKey: key,
      queryFn: read,
      enabled: isWanted && !isOffline,
      placeholderData: keepPreviousData,
    },
    queryClient,
  );
}
