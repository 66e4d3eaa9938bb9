import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import * as v from "valibot";

import { SearchSchema } from "../../rules/camps/campSearch";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { queryClient } from "../../stores/api/queryClient";
import { searchCamps } from "../../stores/camps/camps";
import { useIsOffline } from "../shared/useIsOffline";
import { useSettled } from "./useSettled";

const TYPING_PAUSE = 200;

// A camp whose fire changes between two pages can be on both.
function campsIn(pages = []) {
  const camps = pages.flatMap((page) => page.camps);
  return [...new Map(camps.map((camp) => [camp.id, camp])).values()];
}

/** The `camps` that match typed text, a page at a time. `query` is react-query's, for its state. */
export function useCampSearch(typed) {
  const { output, issues } = v.safeParse(SearchSchema, {
    q: useSettled(typed, TYPING_PAUSE),
  });
  const accountId = useAccountStore((account) => account.accountId);
  const currentCampId = useAccountStore(({ camp }) => camp?.id);
  const ownedCamps = useMemberStore((member) => member.ownedCamps);
  const isOffline = useIsOffline();
  const query = useInfiniteQuery(
    {
      // Signing in, a ban and an owner's edit each change what is found.
      queryKey: [
        "camps",
        output.q,
        accountId,
        currentCampId,
        ownedCamps.map(({ inviteCode, ...shown }) => shown),
      ],
      queryFn: ({ pageParam }) => searchCamps(output.q, pageParam),
      initialPageParam: "",
      getNextPageParam: ({ nextCursor }) => nextCursor,
      enabled: !issues && !isOffline,
      placeholderData: keepPreviousData,
    },
    queryClient,
  );
  const camps = useMemo(() => campsIn(query.data?.pages), [query.data]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !isOffline)
      query.fetchNextPage();
  }

  return {
    camps: isOffline ? [] : camps,
    words: output.q,
    typingProblem: issues?.[0].message,
    query,
    loadMore,
  };
}
