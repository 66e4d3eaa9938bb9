import { useState } from "react";

import { cardOf } from "../../rules/account/profile";
import { useAccountStore } from "../../stores/account/accountStore";
import { callApi } from "../../stores/api/callApi";
import {
  useIsCampLive,
  useMe,
  useOthers,
  useTraces,
} from "../shared/useCampers";
import { useFire } from "../shared/useFire";
import { useServerData } from "../shared/useServerData";

async function fetchCard(campId, userId) {
  try {
    return await callApi("GET /camps/:id/members/:userId", {
      params: { id: campId, userId },
    });
  } catch (error) {
    if (error.code === "member_not_found") return { member: null };
    throw error;
  }
}

/**
 * A member: live while they are in the scene, and otherwise the newest card known of
 * them, with the `state` "gone" if they left a trace, "away", or "unknown" while the
 * camp can't be heard. Null once the camp no longer knows them.
 */
export function useMember(userId, footprint) {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const [openedInCampId] = useState(campId);
  const isCampLive = useIsCampLive();
  const present = [useMe(), ...useOthers()].find(
    (member) => member.userId === userId,
  );
  const trace = useTraces().find((member) => member.userId === userId);
  const [lastSeen, setLastSeen] = useState(present);
  if (present && present !== lastSeen) setLastSeen(present);

  // Someone who is away is banned or deleted with no word but a change in these counts.
  const { fire, footprints } = useFire();
  const { data } = useServerData(
    ["member", campId, userId, fire?.memberCount, footprints?.length],
    async () => ({
      ...(await fetchCard(campId, userId)),
      receivedAt: Date.now(),
    }),
    { isWanted: !present && Boolean(campId) },
  );
  // A query that fails gives no data, so its last answer is kept here.
  const [fetched, setFetched] = useState(data);
  if (data && data !== fetched) setFetched(data);

  if (present) return present;
  const isFetchedNewest = fetched?.receivedAt >= (lastSeen?.receivedAt ?? 0);
  const known = isFetchedNewest ? fetched.member : (lastSeen ?? footprint);
  if (trace) return { bio: known?.bio, ...trace };
  if (!known || campId !== openedInCampId) return null;
  return { userId, ...cardOf(known), state: isCampLive ? "away" : "unknown" };
}
