import { useFireStore } from "../../stores/firewood/fireStore";

/** A camp with its fire and member count as they are now, if it is the member's own. */
export function useLiveCamp(camp) {
  const fire = useFireStore(({ campId, fire }) =>
    campId === camp.id ? fire : null,
  );
  return { ...camp, ...fire };
}
