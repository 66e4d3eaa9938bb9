import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryClient } from "../../stores/api/queryClient";
import { useIsOffline } from "./useIsOffline";

/** Reads from the server while a page is open: again when `key` changes, on coming back online, and `every` so many milliseconds. */
export function useServerData(key, read, { isWanted = true, every } = {}) {
  const isOffline = useIsOffline();
  return useQuery(
    {
      queryKey: key,
      queryFn: read,
      enabled: isWanted && !isOffline,
      refetchInterval: every,
      placeholderData: keepPreviousData,
    },
    queryClient,
  );
}
