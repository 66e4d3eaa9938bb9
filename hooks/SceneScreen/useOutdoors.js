import { outdoorsOn } from "../../rules/outdoors/outdoors";
import { useAccountStore } from "../../stores/account/accountStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { usePlaceDate, useSeason } from "./useSeason";

/** The `season`, `weather` and `visitor` of the camp, or else of your own meadow. */
export function useOutdoors() {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const ownId = useProfileStore(({ id }) => id);
  const [date, season] = [usePlaceDate(), useSeason()];
  return {
    season,
    ...outdoorsOn({ placeId: campId ?? ownId, date, season }),
    // Browser tests, benchmarks and screenshots choose theirs, so as not to depend on the day.
    ...globalThis.chosenOutdoors,
  };
}
