import { QueryClient } from "@tanstack/react-query";

/**
 * For lists that a page reads from the server. Nothing outlives its page, so
 * nothing is stale on return, and the connection store alone decides what is offline.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, retry: false, networkMode: "always" },
  },
});
