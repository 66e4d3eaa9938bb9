import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";

/** The camp with this id, if the member owns it or is in it. After a launch offline, only the second is known. */
export function useKnownCamp(campId) {
  const owned = useMemberStore(({ ownedCamps }) =>
    ownedCamps.find(({ id }) => id === campId),
  );
  const current = useAccountStore(({ camp }) =>
    camp?.id === campId ? camp : null,
  );
  return owned ?? current;
}
