// Answers that screens fetch for themselves. Pass this client to useQuery.
import { QueryClient } from "@tanstack/react-query";

import { useAccountStore } from "../accountStore";
import { selectIsOffline, useConnectionStore } from "./connectionStore";

// The connection store knows when we are offline, and says when to try again.
export const serverCache = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnWindowFocus: false,
    },
  },
});

useConnectionStore.subscribe((connection, last) => {
  if (selectIsOffline(last) && !selectIsOffline(connection))
    serverCache.invalidateQueries();
});

useAccountStore.subscribe(({ accountId }, last) => {
  if (accountId !== last.accountId) serverCache.resetQueries();
});
