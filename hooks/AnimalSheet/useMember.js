import { useState } from "react";

import { cardOf } from "../../rules/account/profile";
import { useAccountStore } from "../../stores/account/accountStore";
import { callApi } from "../../stores/api/callApi";
import { useMe, useOthers } from "../shared/useCampers";
import { useServerData } from "../shared/useServerData";

/**
 * A member: live while they are in the scene, and otherwise just their card.
 * Until that has been fetched, what was seen of them or their footprint stands in.
 */
export function useMember(userId, footprint) {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const present = [useMe(), ...useOthers()].find(
    (member) => member.userId === userId,
  );
  const [firstSeen] = useState(present ?? footprint);
  const { data } = useServerData(
    ["member", campId, userId],
    () =>
      callApi("GET /camps/:id/members/:userId", {
        params: { id: campId, userId },
      }),
    { isWanted: !present && Boolean(campId) },
  );
  const known = data?.member ?? firstSeen;
  if (present || !known) return present;
  return { userId, ...cardOf(known) };
}
