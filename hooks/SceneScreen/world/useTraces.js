import { useMemo } from "react";

import { keyed } from "../../../utils/world/keyed";

/** The traces of those who aren't here, each with the key that its member has when they are. */
export default function useTraces(traces, members) {
  return useMemo(() => {
    const present = new Set(members.map(({ userId }) => userId));
    return (traces ?? [])
      .filter(({ userId }) => !present.has(userId))
      .map(keyed);
  }, [traces, members]);
}
